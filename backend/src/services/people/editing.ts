import type { NewPerson, Person, PersonChanges } from '@foyer/contract/people';
import { hasPermission, isScopedRole } from '@foyer/contract/roles';
import type { AppContext } from '../../context';
import { ForbiddenError, HttpError, ValidationError } from '../../core/errors';
import { enqueueJob } from '../../core/jobs';
import { Membership } from '../../models/accounts';
import { emitToUsers } from '../../realtime/phoneEvents';
import type { Auth, AuthMembership } from '../auth/sessions';
import { requireMembership } from '../authorization';
import { revokeVisitorPins } from '../pins/revocation';
import { replaceAccessInScope } from './access';
import { publishAccessChange } from './accessChanges';
import {
  assertNotLastAdmin,
  findOrCreateUser,
  lockOrganisation,
  syncUserNames,
} from './memberships';
import { recordPersonEvent } from './personAudit';
import { loadPerson, reloadPerson, serializePerson, type PersonRecord } from './queries';
import { assertRecordsInScope, requirePeopleManager } from './scope';
import { welcomeMailJob } from './welcomeMail';

type MembershipFields = Pick<
  Person,
  'name' | 'role' | 'scopeSiteIds' | 'moveInDate' | 'moveOutDate'
>;

/** A stored value that does not apply to the new role is dropped. */
function mergeFields(
  stored: Pick<Person, 'name' | 'role'> & Partial<MembershipFields>,
  changes: PersonChanges,
): MembershipFields {
  const { name = stored.name, role = stored.role } = changes;
  const storedScope = isScopedRole(role) ? stored.scopeSiteIds : undefined;
  const storedDates = role === 'resident' ? stored : undefined;
  const {
    scopeSiteIds = storedScope ?? [],
    moveInDate = storedDates?.moveInDate ?? null,
    moveOutDate = storedDates?.moveOutDate ?? null,
  } = changes;
  return { name, role, scopeSiteIds, moveInDate, moveOutDate };
}

function validateFields(actor: AuthMembership, fields: MembershipFields): void {
  const { role, scopeSiteIds, moveInDate, moveOutDate } = fields;
  if (role !== 'resident' && !hasPermission(actor.role, 'roles:manage')) {
    throw new ForbiddenError('Only an admin can give someone a role other than resident.');
  }
  if (scopeSiteIds.length > 0 && !isScopedRole(role)) {
    const message = 'Only operators and engineers are assigned to sites';
    throw new ValidationError({ field: 'scopeSiteIds', message });
  }
  if ((moveInDate || moveOutDate) && role !== 'resident') {
    const field = moveInDate ? 'moveInDate' : 'moveOutDate';
    throw new ValidationError({ field, message: 'Only residents have move dates' });
  }
  if (moveInDate && moveOutDate && moveOutDate < moveInDate) {
    const message = 'Choose a move-out date on or after the move-in date';
    throw new ValidationError({ field: 'moveOutDate', message });
  }
}

function validateUpdate(
  person: PersonRecord,
  fields: MembershipFields,
  email = person.email,
): void {
  if (email !== person.email) {
    const message = 'An email address cannot be changed. Remove this person and add them again.';
    throw new ValidationError({ field: 'email', message });
  }
  const areDatesChanged =
    fields.moveInDate !== person.moveInDate || fields.moveOutDate !== person.moveOutDate;
  if (areDatesChanged && !person.isFullyInScope) {
    throw new ForbiddenError('Only an admin can change this person’s move dates.');
  }
}

export async function createPerson(
  context: AppContext,
  auth: Auth,
  body: NewPerson,
): Promise<Person> {
  const actor = requireMembership(auth, body.orgId, 'people:manage');
  if (isScopedRole(actor.role) && actor.scopeSiteIds.length === 0) {
    throw new ForbiddenError('Ask an admin to assign you to a site first.');
  }
  const fields = mergeFields({ name: body.name, role: body.role }, body);
  validateFields(actor, fields);

  const newPerson = await context.sequelize.transaction(async (transaction) => {
    const { id: orgId } = await lockOrganisation(actor.orgId, transaction);
    await assertRecordsInScope(context, actor, 'Site', fields.scopeSiteIds, transaction);
    const { id: userId } = await findOrCreateUser(body, transaction);
    if (await Membership.findOne({ where: { userId, orgId }, transaction })) {
      const advice =
        actor.role === 'admin'
          ? 'Find them in People.'
          : 'If they are not in People, ask an admin.';
      const message = `Someone with this email has already been added. ${advice}`;
      throw new HttpError(409, 'already_member', message, [{ field: 'email', message }]);
    }
    const { id } = await Membership.create({ ...fields, userId, orgId }, { transaction });
    await replaceAccessInScope(context, actor, { id, units: [], grants: [] }, body, transaction);
    if (body.sendWelcomeEmail) {
      await enqueueJob(context, welcomeMailJob, { membershipId: id }, transaction);
    }

    const person = await loadPerson(context, actor, id, transaction);
    await recordPersonEvent(actor, { action: 'created', person }, transaction);
    return person;
  });
  emitToUsers(context, [newPerson.userId], 'access:changed', {});
  return serializePerson(newPerson);
}

export async function updatePerson(
  context: AppContext,
  auth: Auth,
  personId: string,
  changes: PersonChanges,
): Promise<Person> {
  const actor = await requirePeopleManager(auth, personId);
  const newPerson = await context.sequelize.transaction(async (transaction) => {
    const organisation = await lockOrganisation(actor.orgId, transaction);
    const oldPerson = await loadPerson(context, actor, personId, transaction);
    const fields = mergeFields(oldPerson, changes);
    validateFields(actor, fields);
    validateUpdate(oldPerson, fields, changes.email);
    await assertRecordsInScope(context, actor, 'Site', changes.scopeSiteIds ?? [], transaction);

    const membership = await Membership.findByPk(personId, { transaction, rejectOnEmpty: true });
    if (fields.role !== membership.role) {
      await assertNotLastAdmin(organisation, membership, transaction);
      await revokeVisitorPins(context, actor, personId, transaction);
    }
    await membership.update(fields, { transaction });
    await syncUserNames(context, [membership.userId], transaction);
    await replaceAccessInScope(context, actor, oldPerson, changes, transaction);

    const person = await reloadPerson(context, actor, oldPerson, transaction);
    await recordPersonEvent(actor, { action: 'updated', person, oldPerson }, transaction);
    return person;
  });
  await publishAccessChange(context, [newPerson.userId]);
  return serializePerson(newPerson);
}
