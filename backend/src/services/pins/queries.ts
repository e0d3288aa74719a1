import type { Page, PageQuery } from '@foyer/contract/common';
import type { PeopleSearchQuery } from '@foyer/contract/people';
import type { Pin } from '@foyer/contract/pins';
import { getPinStatus, type PinValidity } from '@foyer/contract/pinStatus';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { NotFoundError } from '../../core/errors';
import { createPage, decodeCursor, mapPage } from '../../core/pagination';
import { timeSortKeySchema } from '../../core/timeSortKey';
import type { Auth } from '../auth/sessions';
import { listSitesInScope, requireMembership } from '../authorization';
import { createSearchCondition, type SqlCondition } from '../people/search';

export interface PinRecord
  extends PinValidity, Omit<Pin, keyof PinValidity | 'status' | 'lastUsedAt'> {
  orgId: string;
  lastUsedAt: Date | null;
  createdAt: Date;
}

/** Joins `p`, its membership `m`, its site `s`, and `period`: its window within the move dates. */
export const PIN_TABLES_SQL = `
  pins p
  JOIN memberships m ON m.id = p.membership_id
  JOIN sites s ON s.id = p.site_id
  CROSS JOIN LATERAL (SELECT
    greatest(p.valid_from, get_tenancy_start(m.move_in_date, s.timezone)) AS starts_at,
    least(p.valid_to, get_tenancy_end(m.move_out_date, s.timezone)) AS ends_at
  ) period`;

export const PIN_VALIDITY_COLUMNS = `
  p.revoked, period.starts_at AS "validFrom", period.ends_at AS "validTo", p.uses_left AS "usesLeft"`;

const PIN_ENTRANCES_SQL = `
  FROM pin_entrances JOIN entrances e ON e.id = entrance_id WHERE pin_id = p.id ORDER BY e.name, e.id`;

const PINS_SQL = `
  SELECT p.id, m.user_id AS "userId", m.name AS "userName", p.visitor_label AS label, s.org_id AS "orgId",
    s.id AS "siteId", s.name AS "siteName", s.timezone, ${PIN_VALIDITY_COLUMNS}, p.schedule,
    ARRAY(SELECT e.id ${PIN_ENTRANCES_SQL}) AS "entranceIds",
    ARRAY(SELECT e.name ${PIN_ENTRANCES_SQL}) AS "entranceNames", p.created_at AS "createdAt",
    (SELECT max(at) FROM access_events WHERE pin_id = p.id AND result IN ('granted', 'unconfirmed')) AS "lastUsedAt"
  FROM ${PIN_TABLES_SQL}`;

export function serializePin({ orgId, createdAt, ...pin }: PinRecord): Pin {
  return {
    ...pin,
    status: getPinStatus(pin, new Date()),
    validFrom: pin.validFrom.toISOString(),
    validTo: pin.validTo?.toISOString() ?? null,
    lastUsedAt: pin.lastUsedAt?.toISOString() ?? null,
  };
}

/** The caller authorises access to the PIN. */
export async function loadPin(
  context: AppContext,
  pinId: string,
  transaction?: Transaction,
): Promise<PinRecord> {
  const sql = `${PINS_SQL} WHERE p.id = $pinId`;
  const [pin] = await selectRows<PinRecord>(context, sql, { pinId }, transaction);
  if (!pin) throw new NotFoundError('PIN');
  return pin;
}

/** Returns the active and scheduled visitor PINs of one member, or of all if `membershipId` is null. */
export async function listUnexpiredVisitorPins(
  context: AppContext,
  filter: { orgId: string; membershipId: string | null },
  transaction: Transaction,
): Promise<PinRecord[]> {
  const pins = await selectRows<PinRecord>(
    context,
    `${PINS_SQL} WHERE p.visitor_label IS NOT NULL AND p.valid_to > now()
       AND m.org_id = $orgId AND ($membershipId::uuid IS NULL OR m.id = $membershipId)`,
    filter,
    transaction,
  );
  return pins.filter((pin) => ['active', 'scheduled'].includes(getPinStatus(pin, new Date())));
}

async function listPinPage(
  context: AppContext,
  condition: SqlCondition,
  { cursor, limit }: PageQuery,
): Promise<Page<Pin>> {
  const [createdAt, id] = decodeCursor(timeSortKeySchema, cursor) ?? [null, null];
  const rows = await selectRows<PinRecord>(
    context,
    `${PINS_SQL} WHERE ${condition.sql} AND ($id::uuid IS NULL OR (p.created_at, p.id) < ($createdAt, $id))
     ORDER BY p.created_at DESC, p.id DESC LIMIT $limit`,
    { ...condition.bind, createdAt, id, limit: limit + 1 },
  );
  const page = createPage(rows, limit, (row) => [row.createdAt.toISOString(), row.id]);
  return mapPage(page, serializePin);
}

export async function listPins(
  context: AppContext,
  auth: Auth,
  query: PeopleSearchQuery,
): Promise<Page<Pin>> {
  const sites = await listSitesInScope(requireMembership(auth, query.orgId, 'pins:manage'));
  const search = createSearchCondition(query.search);
  const condition = {
    sql: `p.site_id = ANY ($siteIds) AND ${search.sql}`,
    bind: { ...search.bind, siteIds: sites.map((site) => site.id) },
  };
  return listPinPage(context, condition, query);
}

export function listVisitorPins(
  context: AppContext,
  auth: Auth,
  query: PageQuery & { orgId: string },
): Promise<Page<Pin>> {
  const issuer = requireMembership(auth, query.orgId, 'visitorPins:issue');
  const condition = {
    sql: 'p.membership_id = $membershipId AND p.visitor_label IS NOT NULL',
    bind: { membershipId: issuer.id },
  };
  return listPinPage(context, condition, query);
}
