import { watchRequestSchema, type WatchCommand, type WatchResponse } from '@foyer/contract/watch';
import { ApiError, convertToApiError } from '../../api/ApiError';
import { getEntrance, postUnlock } from '../../api/entrances';
import { endCall, resolveCall } from '../calls/callActions';
import { findOngoingCall } from '../calls/callStore';
import { unlockCall } from '../calls/callUnlock';
import { restoreSession, useSessionStore } from '../sessionStore';
import {
  assertTapIsRecent,
  LOCATION_PERMISSION_ERROR,
  LOCATION_UNAVAILABLE_ERROR,
  requestUnlock,
} from '../unlockRequests';
import { getFavouritesQuery, publishWatchState } from './watchState';

async function requireSession(): Promise<void> {
  await restoreSession();
  const { status } = useSessionStore.getState();
  if (status === 'keychainError') throw new ApiError(status, 'Unlock your phone, then try again.');
  if (status === 'signedOut') {
    publishWatchState();
    throw new ApiError(status, 'Sign in to Foyer on your phone.');
  }
}

async function refreshWatchState(): Promise<void> {
  await requireSession();
  const query = getFavouritesQuery();
  await query.loadData();
  const { data, error } = query.store.getState();
  if (data) publishWatchState();
  else if (error) throw error;
}

async function unlockEntrance(entranceId: string, tapTime: number): Promise<void> {
  // After a cold start, this response sets the server clock, from which `sentAt` is computed.
  const entrance = await getEntrance(entranceId);
  await requestUnlock(entrance, (attempt) => postUnlock(entranceId, attempt, 'watch'), tapTime);
}

/** `endCall` alone would hang up a call that was answered while the watch still showed its alert. */
async function declineCall(callId: string): Promise<void> {
  const { isAnsweredOnThisPhone } = await resolveCall(callId);
  const phase = findOngoingCall(callId)?.phase;
  const isAnswered = phase ? phase !== 'ringing' : isAnsweredOnThisPhone;
  if (isAnswered) throw new ApiError('answered', 'Answered on your phone');
  await endCall(callId);
}

/** Returns the message that reports the success. */
async function runCommand({ type, targetId, tapTime }: WatchCommand): Promise<string> {
  await requireSession();
  assertTapIsRecent(tapTime);
  switch (type) {
    case 'unlockEntrance':
      await unlockEntrance(targetId, tapTime);
      return 'Door open';
    case 'unlockCall':
      await unlockCall(targetId, 'watch', tapTime);
      return 'Door open';
    case 'declineCall':
      await declineCall(targetId);
      return 'Call declined';
  }
}

async function runRequest(requestJson: string): Promise<string> {
  const request = watchRequestSchema.parse(JSON.parse(requestJson));
  if ('targetId' in request) return runCommand(request);
  if (request.type === 'refresh') await refreshWatchState();
  return '';
}

function getErrorMessage(cause: unknown): string {
  const { code, message } = convertToApiError(cause);
  return code === LOCATION_PERMISSION_ERROR || code === LOCATION_UNAVAILABLE_ERROR
    ? 'This entrance checks your location. Use your phone to unlock it.'
    : message;
}

export async function handleWatchRequest(requestJson: string): Promise<WatchResponse> {
  try {
    const message = await runRequest(requestJson);
    return { isSuccess: true, message, phoneTime: Date.now() };
  } catch (error) {
    return { isSuccess: false, message: getErrorMessage(error), phoneTime: Date.now() };
  }
}
