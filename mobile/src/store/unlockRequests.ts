import type { Entrance } from '@foyer/contract/entrances';
import type { Location } from '@foyer/contract/location';
import { MAX_REQUEST_AGE_MS } from '@foyer/contract/timing';
import type { UnlockAttempt } from '@foyer/contract/unlock';
import { ApiError, createConnectionError } from '../api/ApiError';
import { getServices } from '../services';
import { createRequestId } from '../utils/requestId';
import { getServerTime } from '../utils/serverClock';
import { useConnectivityStore } from './connectivityStore';

const REPEATED_TAP_WINDOW_MS = 3_000;
const RETRY_WINDOW_MS = 60_000;
const MAX_LOCATION_WAIT_MS = 30_000;

export const LOCATION_PERMISSION_ERROR = 'location_permission_denied';
export const LOCATION_UNAVAILABLE_ERROR = 'location_unavailable';

export type UnlockableEntrance = Pick<Entrance, 'id' | 'requireNearby' | 'radiusM'>;

interface UnlockRequest {
  requestId: string;
  firstTapTime: number;
  isGranted: boolean;
}

const latestRequests = new Map<string, UnlockRequest>();

function getOrCreateRequest(entranceId: string, tapTime: number): UnlockRequest {
  const latestRequest = latestRequests.get(entranceId);
  const reuseWindowMs = latestRequest?.isGranted ? REPEATED_TAP_WINDOW_MS : RETRY_WINDOW_MS;
  if (latestRequest && tapTime - latestRequest.firstTapTime < reuseWindowMs) return latestRequest;
  const request = { requestId: createRequestId(), firstTapTime: tapTime, isGranted: false };
  latestRequests.set(entranceId, request);
  return request;
}

async function getUnlockLocation(
  entrance: UnlockableEntrance,
  canPrompt: boolean,
): Promise<Location> {
  const result = await getServices().location.getLocation({ canPrompt });
  if (result.status === 'permissionDenied') {
    throw new ApiError(
      LOCATION_PERMISSION_ERROR,
      'This entrance unlocks only when you are nearby. Allow Foyer to use your location in Settings.',
    );
  }
  if (result.status === 'mocked') {
    throw new ApiError(
      LOCATION_UNAVAILABLE_ERROR,
      'Turn off mock locations to unlock this entrance.',
    );
  }
  if (result.status !== 'available') {
    throw new ApiError(
      LOCATION_UNAVAILABLE_ERROR,
      'Your location is unavailable. Check that location is turned on.',
    );
  }
  if (result.location.accuracyM > entrance.radiusM) {
    throw new ApiError(
      LOCATION_UNAVAILABLE_ERROR,
      'Your location is not precise enough. Turn on precise location or step outside, then try again.',
    );
  }
  return result.location;
}

/** A negative age means that the phone's clock was set back, which leaves the real age unknown. */
export function assertTapIsRecent(tapTime: number): void {
  const ageMs = Date.now() - tapTime;
  if (ageMs < 0 || ageMs > MAX_REQUEST_AGE_MS) {
    throw new ApiError('request_expired', 'That took too long to reach the door. Try again.');
  }
}

/**
 * Prepares an attempt for the app, a call or the watch, and passes it to `sendAttempt`. Its
 * `requestId` is reused for a repeated tap, and for a retry while the result is unknown.
 *
 * With `watchTapTime` it shows no permission prompt, and dates the attempt from that tap, so that
 * the backend's age limit also covers the transfer from the watch and every wait on the phone.
 */
export async function requestUnlock(
  entrance: UnlockableEntrance,
  sendAttempt: (attempt: UnlockAttempt) => Promise<unknown>,
  watchTapTime?: number,
): Promise<void> {
  if (!useConnectivityStore.getState().isConnected) throw createConnectionError();
  const tapTime = Date.now();
  const canPrompt = watchTapTime === undefined;
  const location = entrance.requireNearby
    ? await getUnlockLocation(entrance, canPrompt)
    : undefined;
  // The OS can suspend the app while it waits for a position, and a door must never open late.
  if (Date.now() - tapTime > MAX_LOCATION_WAIT_MS) {
    throw new ApiError(
      LOCATION_UNAVAILABLE_ERROR,
      'Finding your location took too long. Try again.',
    );
  }

  const attemptTime = watchTapTime ?? Date.now();
  assertTapIsRecent(attemptTime);
  const sentAt = new Date(getServerTime() - (Date.now() - attemptTime)).toISOString();

  const request = getOrCreateRequest(entrance.id, tapTime);
  try {
    await sendAttempt({ requestId: request.requestId, location, sentAt });
    request.isGranted = true;
  } catch (error) {
    if (error instanceof ApiError && error.code.startsWith('denied_')) {
      latestRequests.delete(entrance.id);
    }
    throw error;
  }
}

export function clearUnlockRequests(): void {
  latestRequests.clear();
}
