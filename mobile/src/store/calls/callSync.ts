import type { Call } from '@foyer/contract/calls';
import { convertToApiError } from '../../api/ApiError';
import { getCall, listLiveCalls } from '../../api/calls';
import { logError } from '../../utils/errors';
import { getServerTime } from '../../utils/serverClock';
import { isSignedIn, restoreSession } from '../sessionStore';
import { sendEndRequest, switchToCall } from './callActions';
import { findEndReason, finishCall, startRinging, storeCall } from './callLifecycle';
import { getEndReason, mergeCall } from './callRules';
import { findOngoingCall, listOngoingCalls } from './callStore';

const INACCESSIBLE_CALL_CODES = ['not_found', 'forbidden', 'unauthenticated'];

/** Starts, updates or ends the call on this phone, according to the backend's state of it. */
export async function applyCallState(receivedCall: Call): Promise<void> {
  if (!isSignedIn()) return finishCall(receivedCall.id, 'remote');

  const storedCall = findOngoingCall(receivedCall.id)?.call;
  const call = storedCall ? mergeCall(storedCall, receivedCall) : receivedCall;
  const backendEndReason = getEndReason(call, getServerTime());
  const localEndReason = findEndReason(call.id);
  const isEndedByThisPhone = localEndReason === 'local' || localEndReason === 'failed';
  if (isEndedByThisPhone && !backendEndReason) {
    void sendEndRequest(call.id, call.isAnsweredOnThisPhone);
  }

  const endReason = localEndReason ?? backendEndReason;
  if (endReason) return finishCall(call.id, endReason, call.entranceName);
  if (storedCall) return storeCall(call);
  return call.isAnsweredOnThisPhone ? switchToCall(call) : startRinging(call);
}

/** Rejects if the backend is unreachable. */
export async function syncCall(callId: string): Promise<void> {
  try {
    await applyCallState(await getCall(callId));
  } catch (error) {
    if (!INACCESSIBLE_CALL_CODES.includes(convertToApiError(error).code)) throw error;
    await finishCall(callId, 'remote');
  }
}

async function applyLiveCalls(liveCalls: Call[]): Promise<void> {
  const unlistedCallIds = listOngoingCalls()
    .map(({ call }) => call.id)
    .filter((callId) => !liveCalls.some(({ id }) => id === callId));
  await Promise.all([...liveCalls.map(applyCallState), ...unlistedCallIds.map(syncCall)]);
}

/** Applies whatever happened while the app was closed, suspended or disconnected. Never rejects. */
export async function syncLiveCalls(): Promise<void> {
  await restoreSession();
  try {
    if (isSignedIn()) await applyLiveCalls(await listLiveCalls());
  } catch (error) {
    // A request that outlives its session is expected to fail.
    if (isSignedIn()) logError(error);
  }
}
