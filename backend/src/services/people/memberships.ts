import { Op, type Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { HttpError } from '../../core/errors';
import { Membership, Organisation, User } from '../../models/accounts';

/** Serialises the changes to one organisation's members, PINs and invites. Take it before any other lock. */
export function lockOrganisation(orgId: string, transaction: Transaction): Promise<Organisation> {
  // NO KEY UPDATE does not block the insertion of rows that reference the organisation.
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  return Organisation.findByPk(orgId, { lock, transaction, rejectOnEmpty: true });
}

/** The upsert locks an existing user, so that another organisation's removal cannot delete them. */
export async function findOrCreateUser(
  { name, email }: { name: string; email: string },
  transaction: Transaction,
): Promise<User> {
  await User.bulkCreate([{ name, email }], {
    fields: ['id', 'name', 'email'],
    conflictAttributes: ['email'],
    updateOnDuplicate: ['email'],
    transaction,
  });
  return User.findOne({ where: { email }, transaction, rejectOnEmpty: true });
}

/** Copies `Membership.name` to `User.name` for each of `userIds` that has exactly one membership. */
export async function syncUserNames(
  context: AppContext,
  userIds: string[],
  transaction: Transaction,
): Promise<void> {
  await context.sequelize.query(
    `UPDATE users SET name = sole.name
     FROM (
       SELECT user_id, min(name) AS name FROM memberships
       WHERE user_id = ANY ($userIds) GROUP BY user_id HAVING count(*) = 1
     ) sole
     WHERE users.id = sole.user_id AND users.name <> sole.name`,
    { bind: { userIds }, transaction },
  );
}

/** `organisation` must come from `lockOrganisation`. */
export async function assertNotLastAdmin(
  organisation: Organisation,
  membership: Pick<Membership, 'id' | 'role'>,
  transaction: Transaction,
): Promise<void> {
  if (membership.role !== 'admin') return;
  const otherAdminCount = await Membership.count({
    where: { orgId: organisation.id, role: 'admin', id: { [Op.ne]: membership.id } },
    transaction,
  });
  if (otherAdminCount === 0) {
    const message = `${organisation.name} needs at least one admin. Make someone else an admin first.`;
    throw new HttpError(409, 'last_admin', message);
  }
}

export async function listAdminUserIds(
  orgId: string,
  transaction?: Transaction,
): Promise<string[]> {
  const admins = await Membership.findAll({ where: { orgId, role: 'admin' }, transaction });
  return admins.map((admin) => admin.userId);
}
