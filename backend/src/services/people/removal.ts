import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { ForbiddenError } from '../../core/errors';
import { Membership, User } from '../../models/accounts';
import { Session } from '../../models/credentials';
import { disconnectSessions } from '../../realtime/phoneEvents';
import type { Auth, AuthMembership } from '../auth/sessions';
import { publishAccessChange } from './accessChanges';
import { assertNotLastAdmin, lockOrganisation, syncUserNames } from './memberships';
import { recordPersonEvent } from './personAudit';
import { loadPerson } from './queries';
import { requirePeopleManager } from './scope';

/** Grants, units, PINs and invites are deleted by cascade. */
async function deleteMembership(
  context: AppContext,
  membership: Membership,
  actor: AuthMembership,
  transaction: Transaction,
): Promise<void> {
  const organisation = await lockOrganisation(membership.orgId, transaction);
  const person = await loadPerson(context, actor, membership.id, transaction);
  if (!person.isFullyInScope) {
    throw new ForbiddenError(
      'Only an admin can remove this person. You can remove their access to your sites.',
    );
  }
  await assertNotLastAdmin(organisation, person, transaction);
  await recordPersonEvent(actor, { action: 'deleted', person }, transaction);
  await membership.destroy({ transaction });
}

/** Returns the ids of the sessions that were deleted with the users. */
async function deleteUsersWithoutMembership(
  userIds: string[],
  transaction: Transaction,
): Promise<string[]> {
  // The lock waits for another organisation that is adding one of the users.
  await User.findAll({ where: { id: userIds }, order: ['id'], lock: true, transaction });
  const memberships = await Membership.findAll({ where: { userId: userIds }, transaction });
  const orphanedUserIds = userIds.filter((id) => !memberships.some(({ userId }) => userId === id));
  const sessions = await Session.findAll({ where: { userId: orphanedUserIds }, transaction });
  await User.destroy({ where: { id: orphanedUserIds }, transaction });
  return sessions.map((session) => session.id);
}

/**
 * Removes all of the memberships or none, and deletes each user who has no other. Throws 409
 * `last_admin` if an organisation would have no admin. Without `actor`, members remove themselves.
 */
export async function removeMemberships(
  context: AppContext,
  membershipIds: string[],
  actor?: AuthMembership,
): Promise<void> {
  // Ordered by orgId, so that concurrent removals lock organisations in the same order.
  const memberships = await Membership.findAll({ where: { id: membershipIds }, order: ['orgId'] });
  const userIds = memberships.map((membership) => membership.userId);
  const sessionIds = await context.sequelize.transaction(async (transaction) => {
    for (const membership of memberships) {
      // No scope restricts a member's removal of their own membership.
      const remover = actor ?? { ...membership.get(), role: 'admin' };
      await deleteMembership(context, membership, remover, transaction);
    }
    const deletedSessionIds = await deleteUsersWithoutMembership(userIds, transaction);
    await syncUserNames(context, userIds, transaction);
    return deletedSessionIds;
  });
  // Rings are ended first, while the sockets can still receive call:ended.
  await publishAccessChange(context, userIds).finally(() =>
    disconnectSessions(context, sessionIds),
  );
}

export async function removePerson(
  context: AppContext,
  auth: Auth,
  personId: string,
): Promise<void> {
  await removeMemberships(context, [personId], await requirePeopleManager(auth, personId));
}
