import { idSchema, type Page, type PageQuery } from '@foyer/contract/common';
import type { Entrance } from '@foyer/contract/entrances';
import { isSiteInScope } from '@foyer/contract/roles';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { NotFoundError } from '../../core/errors';
import { createPage, decodeCursor, mapPage } from '../../core/pagination';
import type { Auth } from '../auth/sessions';
import { findMembership } from '../authorization';

interface EntranceRow extends Omit<Entrance, 'nextAccessAt' | 'accessEndedAt'> {
  /** Whether a role or a grant gives the user access at any time. */
  isGranted: boolean;
  nextAccessAt: Date | null;
  accessEndsAt: Date | null;
}

// Sorts after every favourite's position.
const NON_FAVOURITE_POSITION = 2_147_483_647;

const ENTRANCES_SQL = `
  SELECT e.id, e.name, e.type, s.org_id AS "orgId", s.id AS "siteId", s.name AS "siteName", s.timezone,
    b.id AS "buildingId", b.name AS "buildingName", c.id AS "controllerId", c.serial AS "controllerSerial",
    e.relay, e.pulse_seconds AS "pulseSeconds", e.camera_id AS "cameraId", e.lat, e.lng,
    e.require_nearby AS "requireNearby", e.radius_m AS "radiusM",
    c.connection_id IS NOT NULL AS "isOnline", f.position AS "favouritePosition",
    a.entrance_id IS NOT NULL AS "isGranted", coalesce(a.next_access_at = now(), false) AS "canUnlock",
    a.next_access_at AS "nextAccessAt", a.ends_at AS "accessEndsAt"
  FROM entrances e
  JOIN sites s ON s.id = e.site_id
  JOIN buildings b ON b.id = e.building_id
  LEFT JOIN controllers c ON c.id = e.controller_id
  LEFT JOIN (
    SELECT entrance_id, min(next_access_at) AS next_access_at, max(least(ends_at, now())) AS ends_at
    FROM entrance_access WHERE user_id = $userId GROUP BY entrance_id
  ) a ON a.entrance_id = e.id
  LEFT JOIN (
    SELECT entrance_id, position FROM favourites JOIN memberships m ON m.id = membership_id WHERE m.user_id = $userId
  ) f ON f.entrance_id = a.entrance_id`;

const sortKeySchema = z.tuple([z.coerce.number().pipe(z.int32()), z.string(), idSchema]);

function serializeEntrance({
  isGranted,
  nextAccessAt,
  accessEndsAt,
  ...entrance
}: EntranceRow): Entrance {
  return {
    ...entrance,
    nextAccessAt: nextAccessAt && !entrance.canUnlock ? nextAccessAt.toISOString() : null,
    accessEndedAt: accessEndsAt && !nextAccessAt ? accessEndsAt.toISOString() : null,
  };
}

export async function listEntrances(
  context: AppContext,
  { userId }: Auth,
  query: PageQuery,
): Promise<Page<Entrance>> {
  const [position, name, id] = decodeCursor(sortKeySchema, query.cursor) ?? [null, null, null];
  const sortKey = `coalesce(f.position, ${NON_FAVOURITE_POSITION}), e.name, e.id`;
  const rows = await selectRows<EntranceRow>(
    context,
    `${ENTRANCES_SQL}
     WHERE a.entrance_id IS NOT NULL
       AND ($id::uuid IS NULL OR (${sortKey}) > ($position, $name, $id))
     ORDER BY ${sortKey} LIMIT $limit`,
    {
      userId,
      position,
      name,
      id,
      limit: query.limit + 1,
    },
  );
  const page = createPage(rows, query.limit, (row) => [
    row.favouritePosition ?? NON_FAVOURITE_POSITION,
    row.name,
    row.id,
  ]);
  return mapPage(page, serializeEntrance);
}

export async function listFavouriteEntrances(
  context: AppContext,
  { userId }: Auth,
): Promise<Page<Entrance>> {
  const sql = `${ENTRANCES_SQL} WHERE f.position IS NOT NULL ORDER BY f.position`;
  const rows = await selectRows<EntranceRow>(context, sql, { userId });
  return { items: rows.map(serializeEntrance), nextCursor: null };
}

/** An entrance is visible to those it is granted to, and to staff with its site in scope. */
export async function getEntrance(
  context: AppContext,
  auth: Auth,
  entranceId: string,
): Promise<Entrance> {
  const [row] = await selectRows<EntranceRow>(
    context,
    `${ENTRANCES_SQL} WHERE e.id = $entranceId`,
    { userId: auth.userId, entranceId },
  );
  const membership = row && findMembership(auth, row.orgId);
  if (!row || !membership || !(row.isGranted || isSiteInScope(membership, row.siteId))) {
    throw new NotFoundError('Entrance');
  }
  return serializeEntrance(row);
}
