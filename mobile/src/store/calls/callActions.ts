import type { Call } from '@foyer/contract/calls';
import { convertToApiError } from '../../api/ApiError';
import { getCall } from '../../api/calls';
import { sendSocketRequest, waitForSocket } from '../../api/socket';
import { getServices } from '../../services';
import type { CallEndReason } from '../../services/calling';
import { logError } from '../../utils/errors';
import { restoreSession } from '../sessionStore';
import { activateCall, finishCall, scheduleRingTimeout, storeCall } from './callLifecycle';
import { findOngoingCall, listOngoingCalls, updateCall } from './callStore';

const END_REASONS_BY_ERROR_CODE: Record<string, CallEndReason> = {
  answered_elsewhere: 'answeredElsewhere',
  call_ended: 'remote',
  not_found: 'remote',
};

/** After a cold start, an action can name a call that the app has not loaded yet. */
export async function resolveCall(callId: string): Promise<Call> {
  await restoreSession();
  return findOngoingCall(callId)?.call ?? getCall(callId);
}

/** Never rejects: `syncLiveCalls` repeats a request that did not reach the backend. */
export async function sendEndRequest(
  callId: string,
  isAnsweredOnThisPhone: boolean,
): Promise<void> {
  try {
    await waitForSocket();
    await sendSocketRequest(isAnsweredOnThisPhone ? 'call:hang-up' : 'call:decline', { callId });
  } catch (error) {
    logError(error);
  }
}

/** Declines a ringing call or hangs up an answered one. It needs no screen. */
export async function endCall(callId: string, endReason: CallEndReason = 'local'): Promise<void> {
  const isAnsweredOnThisPhone = findOngoingCall(callId)?.call.isAnsweredOnThisPhone ?? false;
  await Promise.all([
    sendEndRequest(callId, isAnsweredOnThisPhone),
    finishCall(callId, endReason).catch(logError),
  ]);
}

/** Ends the call if the backend reports that it is over, and otherwise shows the error. */
export async function handleRequestError(callId: string, cause: unknown): Promise<void> {
  const error = convertToApiError(cause);
  const endReason = END_REASONS_BY_ERROR_CODE[error.code];
  if (endReason) return finishCall(callId, endReason).catch(logError);
  getServices().haptics.playFeedback('error');
  updateCall(callId, { error });
}

/** Hangs up any other conversation only now, so that a lost answer does not end it. */
export async function switchToCall(call: Call): Promise<void> {
  const previousCall = listOngoingCalls().find(({ phase }) => phase === 'active')?.call;
  if (previousCall) void endCall(previousCall.id);
  await activateCall(call).catch(logError);
}

async function requestAnswer(callId: string): Promise<void> {
  await waitForSocket();
  // The user can hang up during either wait.
  if (!findOngoingCall(callId)) return;
  const call = await sendSocketRequest('call:answer', { callId });
  if (findOngoingCall(callId)) await switchToCall(call);
  else await sendEndRequest(callId, call.isAnsweredOnThisPhone);
}

/** Also answers a call that did not ring this phone. Never rejects. */
export async function answerCall(call: Call): Promise<void> {
  storeCall(call);
  if (findOngoingCall(call.id)?.phase !== 'ringing') return;
  updateCall(call.id, { phase: 'answering', error: null });
  try {
    await requestAnswer(call.id);
  } catch (error) {
    await handleRequestError(call.id, error);
    if (!findOngoingCall(call.id)) return;
    updateCall(call.id, { phase: 'ringing' });
    scheduleRingTimeout(call);
  }
}

export function setMuted(callId: string, isMuted: boolean): void {
  updateCall(callId, { isMuted });
  getServices().systemCallUi.setMuted(callId, isMuted);
}
