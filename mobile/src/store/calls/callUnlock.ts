import type { Call } from '@foyer/contract/calls';
import type { UnlockAttempt } from '@foyer/contract/unlock';
import { sendSocketRequest, waitForSocket } from '../../api/socket';
import { getServices } from '../../services';
import { logError } from '../../utils/errors';
import { requestUnlock } from '../unlockRequests';
import { handleRequestError, resolveCall, sendEndRequest } from './callActions';
import { findEndReason, finishCall } from './callLifecycle';
import { findOngoingCall, updateCall, useCallStore } from './callStore';
import { syncCall } from './callSync';

const DOOR_OPEN_NOTICE_DURATION_MS = 5_000;

type UnlockMethod = 'call' | 'watch';

function clearDoorOpenNotice(callId: string): void {
  if (findOngoingCall(callId)?.unlockStatus === 'open') {
    updateCall(callId, { unlockStatus: 'idle' });
  }
}

/** Runs for both the acknowledgement and `call:door-open`, of which either can be lost or late. */
export async function markDoorOpen(callId: string): Promise<void> {
  const trackedCall = useCallStore.getState().calls.find(({ call }) => call.id === callId);
  if (trackedCall?.unlockStatus === 'open') return;
  updateCall(callId, { unlockStatus: 'open', error: null });
  if (trackedCall) getServices().haptics.playFeedback('success');

  const phase = findOngoingCall(callId)?.phase;
  if (phase === 'answering' || phase === 'active') {
    setTimeout(() => clearDoorOpenNotice(callId), DOOR_OPEN_NOTICE_DURATION_MS);
    return;
  }
  if (findEndReason(callId)) return;
  // The unlock made this phone the answerer, but its user did not choose to talk.
  await Promise.all([sendEndRequest(callId, true), finishCall(callId, 'local')]);
}

function sendUnlock(call: Call, method: UnlockMethod, tapTime: number): Promise<void> {
  async function sendAttempt(attempt: UnlockAttempt): Promise<void> {
    // A watch message can launch the app. `attempt.sentAt` precedes the wait, and so includes it.
    if (method === 'watch') await waitForSocket();
    await sendSocketRequest('call:unlock', { ...attempt, callId: call.id, method });
  }
  // Requests are keyed by `call.id`, so that no `requestId` from Home or another call is reused.
  return requestUnlock(call, sendAttempt, method === 'watch' ? tapTime : undefined);
}

/** Needs no screen and opens no media. A failure is shown on the call screen, and also thrown. */
export async function unlockCall(
  callId: string,
  method: UnlockMethod,
  tapTime = Date.now(),
): Promise<void> {
  updateCall(callId, { unlockStatus: 'pending', error: null });
  try {
    await sendUnlock(await resolveCall(callId), method, tapTime);
  } catch (error) {
    updateCall(callId, { unlockStatus: 'idle' });
    await handleRequestError(callId, error);
    // An unconfirmed unlock has still won the answer, which turns Decline into a hang-up.
    if (findOngoingCall(callId)?.phase === 'ringing') syncCall(callId).catch(logError);
    throw error;
  }
  await markDoorOpen(callId);
}
