import type { Page } from '@foyer/contract/common';
import {
  getInviteState,
  type GuestInvite,
  type InviteValidity,
} from '@foyer/contract/guestInvites';
import type { PeopleSearchQuery } from '@foyer/contract/people';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { NotFoundError } from '../../core/errors';
import { createPage, decodeCursor, mapPage } from '../../core/pagination';
import { timeSortKeySchema } from '../../core/timeSortKey';
import type { Auth } from '../auth/sessions';
import { requireMembership } from '../authorization';
import { createSearchCondition } from '../people/search';

export interface InviteRecord
  extends InviteValidity, Pick<GuestInvite, 'id' | 'name' | 'email' | 'deliveryStatus'> {
  orgId: string;
  orgName: string;
  membershipId: string;
  userId: string;
  validFrom: Date;
  sendCount: number;
  createdAt: Date;
  entrances: { id: string; name: string; location: string; timezone: string }[];
}

const INVITES_SQL = `
  SELECT i.id, m.name, u.email, o.id AS "orgId", o.name AS "orgName", m.id AS "membershipId", u.id AS "userId",
    i.valid_from AS "validFrom", i.valid_to AS "validTo", i.accept_deadline AS "acceptDeadline",
    i.accepted_at AS "acceptedAt", i.revoked_at AS "revokedAt", i.delivery_status AS "deliveryStatus",
    i.send_count AS "sendCount", i.created_at AS "createdAt",
    ARRAY(
      SELECT json_build_object('id', e.id, 'name', e.name, 'location', s.name || ', ' || b.name, 'timezone', s.timezone)
      FROM access_grants g
      JOIN entrances e ON e.id = g.entrance_id
      JOIN buildings b ON b.id = e.building_id
      JOIN sites s ON s.id = e.site_id
      WHERE g.invite_id = i.id ORDER BY e.name, e.id
    ) AS entrances
  FROM guest_invites i
  JOIN organisations o ON o.id = i.org_id
  JOIN memberships m ON m.id = i.membership_id
  JOIN users u ON u.id = m.user_id`;

export function getInviteTimezone(invite: InviteRecord): string {
  return invite.entrances[0]?.timezone ?? 'UTC';
}

export function serializeInvite(invite: InviteRecord): GuestInvite {
  return {
    id: invite.id,
    name: invite.name,
    email: invite.email,
    entranceIds: invite.entrances.map((entrance) => entrance.id),
    entranceNames: invite.entrances.map((entrance) => entrance.name),
    timezone: getInviteTimezone(invite),
    validFrom: invite.validFrom.toISOString(),
    validTo: invite.validTo.toISOString(),
    state: getInviteState(invite, new Date()),
    deliveryStatus: invite.deliveryStatus,
  };
}

export async function findInvite(
  context: AppContext,
  inviteId: string,
  transaction?: Transaction,
): Promise<InviteRecord | undefined> {
  const sql = `${INVITES_SQL} WHERE i.id = $inviteId`;
  const [invite] = await selectRows<InviteRecord>(context, sql, { inviteId }, transaction);
  return invite;
}

/** Throws unless the requester manages the guests of the invite's organisation. */
export async function loadInvite(
  context: AppContext,
  auth: Auth,
  inviteId: string,
  transaction?: Transaction,
): Promise<InviteRecord> {
  const invite = await findInvite(context, inviteId, transaction);
  if (!invite) throw new NotFoundError('Invite');
  requireMembership(auth, invite.orgId, 'guests:manage', 'Invite');
  return invite;
}

export async function getGuestInvite(
  context: AppContext,
  auth: Auth,
  inviteId: string,
): Promise<GuestInvite> {
  return serializeInvite(await loadInvite(context, auth, inviteId));
}

export async function listGuestInvites(
  context: AppContext,
  auth: Auth,
  query: PeopleSearchQuery,
): Promise<Page<GuestInvite>> {
  const { orgId } = requireMembership(auth, query.orgId, 'guests:manage');
  const [createdAt, id] = decodeCursor(timeSortKeySchema, query.cursor) ?? [null, null];
  const search = createSearchCondition(query.search);
  const rows = await selectRows<InviteRecord>(
    context,
    `${INVITES_SQL} WHERE i.org_id = $orgId AND ${search.sql}
       AND ($id::uuid IS NULL OR (i.created_at, i.id) < ($createdAt, $id))
     ORDER BY i.created_at DESC, i.id DESC LIMIT $limit`,
    { ...search.bind, orgId, createdAt, id, limit: query.limit + 1 },
  );
  const page = createPage(rows, query.limit, (row) => [row.createdAt.toISOString(), row.id]);
  return mapPage(page, serializeInvite);
}
