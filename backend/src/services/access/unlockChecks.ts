import { getDistanceM, type Location } from '@foyer/contract/location';
import { MAX_REQUEST_AGE_MS } from '@foyer/contract/timing';
import type { AccessResult } from '@foyer/contract/unlock';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { HttpError } from '../../core/errors';

type FailedResult = Exclude<AccessResult, 'granted'>;

const FAILURES: Record<FailedResult, { status: number; message: string }> = {
  denied_scope: { status: 403, message: 'You do not have access to this entrance right now.' },
  denied_location: { status: 403, message: 'You need to be near this entrance to unlock it.' },
  denied_offline: { status: 409, message: 'Entrance offline' },
  unconfirmed: { status: 504, message: 'The door did not confirm that it opened.' },
};

export class UnlockError extends HttpError {
  constructor(
    readonly result: FailedResult,
    message = FAILURES[result].message,
  ) {
    super(FAILURES[result].status, result, message);
  }
}

/** An entrance with its controller's connection and one user's access. */
export interface UnlockTarget {
  entranceName: string;
  orgId: string;
  siteId: string;
  siteName: string;
  timezone: string;
  cameraId: string | null;
  controllerId: string | null;
  /** Null while the entrance has no connected controller. */
  relayAddress: {
    controllerId: string;
    connectionId: string;
    relay: number;
    pulseSeconds: number;
  } | null;
  /** Null unless `requireNearby` is set. */
  geofence: { lat: number; lng: number; radiusM: number } | null;
  /** Null if the user is not a member of the entrance's organisation. */
  userName: string | null;
  hasAccess: boolean;
}

export async function findUnlockTarget(
  context: AppContext,
  entranceId: string,
  userId: string | null,
): Promise<UnlockTarget | undefined> {
  const [row] = await selectRows<{ target: UnlockTarget }>(
    context,
    'SELECT find_unlock_target($entranceId, $userId) AS target',
    { entranceId, userId },
  );
  return row?.target;
}

export function isRequestExpired(sentAt: string): boolean {
  return Date.now() - Date.parse(sentAt) > MAX_REQUEST_AGE_MS;
}

export function assertRequestIsRecent(sentAt: string | undefined): void {
  if (sentAt && isRequestExpired(sentAt)) {
    throw new HttpError(409, 'request_expired', 'That took too long to reach the door. Try again.');
  }
}

export function findLocationError(
  { geofence }: UnlockTarget,
  location: Location | undefined,
): UnlockError | null {
  if (!geofence) return null;
  if (!location) {
    return new UnlockError('denied_location', 'This entrance needs your location to unlock.');
  }
  if (location.accuracyM > geofence.radiusM) {
    return new UnlockError(
      'denied_location',
      'Your location is not precise enough. Try again in a moment.',
    );
  }
  return getDistanceM(geofence, location) > geofence.radiusM
    ? new UnlockError('denied_location')
    : null;
}
