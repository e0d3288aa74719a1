import { WINDOW_ORDER_ISSUE } from '@foyer/contract/accessWindow';
import type { AuditAction } from '@foyer/contract/audit';
import { MAX_NAME_LENGTH } from '@foyer/contract/common';
import type {
  GuestInvite as InviteBody,
  InviteAccess,
  NewGuestInvite,
} from '@foyer/contract/guestInvites';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { HttpError, ValidationError } from '../../core/errors';
import { Membership } from '../../models/accounts';
import { AccessGrant, GuestInvite } from '../../models/grants';
import { emitToUsers } from '../../realtime/phoneEvents';
import { listAuditChanges, recordAuditEvent, type AuditValues } from '../audit';
import type { Auth, AuthMembership } from '../auth/sessions';
import { requireMembership } from '../authorization';
import { publishAccessChange } from '../people/accessChanges';
import { assertEndsInFuture, formatWindow } from '../people/accessWindows';
import { findOrCreateUser, lockOrganisation } from '../people/memberships';
import { assertRecordsInScope, requireEntranceManager } from '../people/scope';
import { enqueueInviteMail, getAcceptDeadline, listEntranceLabels } from './inviteMail';
import { getInviteTimezone, loadInvite, serializeInvite, type InviteRecord } from './queries';

function getAuditValues(invite: InviteRecord): AuditValues {
  return {
    Entrances: listEntranceLabels(invite.entrances).join('; '),
    Valid: formatWindow({ ...invite, timezone: getInviteTimezone(invite) }),
    Revoked: invite.revokedAt && 'Yes',
  };
}

function recordInviteEvent(
  actor: AuthMembership,
  event: { action: AuditAction; invite: InviteRecord; oldInvite?: InviteRecord },
  transaction: Transaction,
): Promise<void> {
  const { action, invite, oldInvite } = event;
  return recordAuditEvent(
    actor,
    {
      action,
      subjectType: 'invite',
      subjectId: invite.id,
      subjectName: invite.email,
      oldValues: oldInvite && getAuditValues(oldInvite),
      newValues: getAuditValues(invite),
    },
    transaction,
  );
}

async function replaceInviteGrants(
  invite: Pick<InviteRecord, 'id' | 'membershipId' | 'validFrom' | 'validTo'>,
  entranceIds: string[],
  transaction: Transaction,
): Promise<void> {
  const { id: inviteId, membershipId, validFrom, validTo } = invite;
  await AccessGrant.destroy({ where: { inviteId }, transaction });
  await AccessGrant.bulkCreate(
    entranceIds.map((entranceId) => ({ entranceId, inviteId, membershipId, validFrom, validTo })),
    { transaction },
  );
}

/** An existing member keeps their name and role. */
async function findOrCreateGuest(
  orgId: string,
  body: NewGuestInvite,
  transaction: Transaction,
): Promise<Membership> {
  const { email } = body;
  const name = body.name || email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH));
  const { id: userId } = await findOrCreateUser({ name, email }, transaction);
  const membership = await Membership.findOne({ where: { userId, orgId }, transaction });
  return membership ?? Membership.create({ userId, orgId, name, role: 'guest' }, { transaction });
}

export async function createGuestInvite(
  context: AppContext,
  auth: Auth,
  body: NewGuestInvite,
): Promise<InviteBody> {
  const actor = await requireEntranceManager(auth, body.entranceIds, 'guests:manage');
  const period = { validFrom: new Date(body.validFrom), validTo: new Date(body.validTo) };
  assertEndsInFuture(period.validTo);

  const newInvite = await context.sequelize.transaction(async (transaction) => {
    const { id: orgId } = await lockOrganisation(actor.orgId, transaction);
    await assertRecordsInScope(context, actor, 'Entrance', body.entranceIds, transaction);
    const { id: membershipId } = await findOrCreateGuest(orgId, body, transaction);
    const row = await GuestInvite.create(
      { ...period, orgId, membershipId, acceptDeadline: getAcceptDeadline() },
      { transaction },
    );
    await replaceInviteGrants(row, body.entranceIds, transaction);
    await enqueueInviteMail(context, row, transaction);

    const invite = await loadInvite(context, auth, row.id, transaction);
    await recordInviteEvent(actor, { action: 'created', invite }, transaction);
    return invite;
  });
  // An open app refetches its account in response, which accepts the invite.
  emitToUsers(context, [newInvite.userId], 'access:changed', {});
  return serializeInvite(newInvite);
}

/** Runs `applyChange` on the current invite under the organisation's lock, and audits the difference. */
async function changeInvite(
  context: AppContext,
  auth: Auth,
  inviteId: string,
  action: AuditAction,
  applyChange: (
    invite: InviteRecord,
    transaction: Transaction,
    actor: AuthMembership,
  ) => Promise<void>,
): Promise<InviteBody> {
  const { orgId } = await loadInvite(context, auth, inviteId);
  const actor = requireMembership(auth, orgId, 'guests:manage');
  const newInvite = await context.sequelize.transaction(async (transaction) => {
    await lockOrganisation(orgId, transaction);
    const oldInvite = await loadInvite(context, auth, inviteId, transaction);
    if (oldInvite.revokedAt && action === 'revoked') return oldInvite;
    if (oldInvite.revokedAt) {
      throw new HttpError(409, 'invite_revoked', 'This invite was revoked. Send a new one.');
    }
    await applyChange(oldInvite, transaction, actor);

    const invite = await loadInvite(context, auth, inviteId, transaction);
    await recordInviteEvent(actor, { action, invite, oldInvite }, transaction);
    return invite;
  });
  await publishAccessChange(context, [newInvite.userId]);
  return serializeInvite(newInvite);
}

export function updateGuestInvite(
  context: AppContext,
  auth: Auth,
  inviteId: string,
  changes: Partial<InviteAccess>,
): Promise<InviteBody> {
  return changeInvite(context, auth, inviteId, 'updated', async (invite, transaction, actor) => {
    const entranceIds = changes.entranceIds ?? invite.entrances.map((entrance) => entrance.id);
    const validFrom = new Date(changes.validFrom ?? invite.validFrom);
    const validTo = new Date(changes.validTo ?? invite.validTo);
    if (validTo <= validFrom) {
      throw new ValidationError({ field: 'validTo', message: WINDOW_ORDER_ISSUE.error });
    }
    await assertRecordsInScope(context, actor, 'Entrance', entranceIds, transaction);
    await GuestInvite.update({ validFrom, validTo }, { where: { id: inviteId }, transaction });
    await replaceInviteGrants({ ...invite, validFrom, validTo }, entranceIds, transaction);

    const newInvite = await loadInvite(context, auth, inviteId, transaction);
    const isChanged =
      listAuditChanges(getAuditValues(invite), getAuditValues(newInvite)).length > 0;
    if (isChanged && validTo > new Date()) await enqueueInviteMail(context, invite, transaction);
  });
}

export function resendGuestInvite(
  context: AppContext,
  auth: Auth,
  inviteId: string,
): Promise<InviteBody> {
  return changeInvite(context, auth, inviteId, 'resent', async (invite, transaction) => {
    if (invite.validTo <= new Date()) {
      throw new HttpError(409, 'invite_ended', 'This invite has ended. Choose a later end first.');
    }
    await enqueueInviteMail(context, invite, transaction);
  });
}

export function revokeGuestInvite(
  context: AppContext,
  auth: Auth,
  inviteId: string,
): Promise<InviteBody> {
  return changeInvite(context, auth, inviteId, 'revoked', async ({ id }, transaction) => {
    await GuestInvite.update({ revokedAt: new Date() }, { where: { id }, transaction });
  });
}
