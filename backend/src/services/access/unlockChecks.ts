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

const UNLOCK_TARGET_SQL = `
  SELECT e.name AS "entranceName", s.org_id AS "orgId", s.id AS "siteId", s.name AS "siteName", s.timezone,
    e.camera_id AS "cameraId", c.id AS "controllerId", m.name AS "userName", can_unlock(m.id, e.id) AS "hasAccess",
    CASE WHEN c.connection_id IS NOT NULL THEN json_build_object('controllerId', c.id,
      'connectionId', c.connection_id, 'relay', e.relay, 'pulseSeconds', e.pulse_seconds) END AS "relayAddress",
    CASE WHEN e.require_nearby THEN json_build_object('lat', e.lat, 'lng', e.lng, 'radiusM', e.radius_m) END AS geofence
  FROM entrances e
  JOIN sites s ON s.id = e.site_id
  LEFT JOIN controllers c ON c.id = e.controller_id
  LEFT JOIN memberships m ON m.org_id = s.org_id AND m.user_id = $userId
  WHERE e.id = $entranceId`;

export async function findUnlockTarget(
  context: AppContext,
  entranceId: string,
  userId: string | null,
): Promise<UnlockTarget | undefined> {
  const [target] = await selectRows<UnlockTarget>(context, UNLOCK_TARGET_SQL, {
    entranceId,
    userId,
  });
  return target;
}

export function assertRequestIsRecent(sentAt: string | undefined): void {
  if (sentAt && Date.now() - Date.parse(sentAt) > MAX_REQUEST_AGE_MS) {
    throw new HttpError(409, 'request_expired', 'That took too long to reach the door. Try again.');
  }
}

export function findLocationError(
  { geofence }: UnlockTarget,
  location: Location | undefined,
): UnlockError | null {
  if (!geofence) return null;
  if (!location)
    return new UnlockError('denied_location', 'This entrance needs your location to unlock.');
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
