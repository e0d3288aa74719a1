import type {
  Organisation as OrganisationBody,
  OrganisationSettings,
} from '@foyer/contract/organisations';
import type { Sequelize } from 'sequelize';
import type { AppContext } from '../context';
import { Membership, Organisation } from '../models/accounts';
import { emitToUsers } from '../realtime/phoneEvents';
import { recordAuditEvent, type AuditValues } from './audit';
import type { Auth } from './auth/sessions';
import { requireMembership } from './authorization';
import { findOrCreateUser, lockOrganisation } from './people/memberships';
import { revokeVisitorPins } from './pins/revocation';

interface NewOrganisation {
  name: string;
  adminName: string;
  adminEmail: string;
}

export function createOrganisation(
  sequelize: Sequelize,
  { name, adminName, adminEmail }: NewOrganisation,
): Promise<Organisation> {
  return sequelize.transaction(async (transaction) => {
    const organisation = await Organisation.create(
      { name, reportEmail: adminEmail },
      { transaction },
    );
    const user = await findOrCreateUser({ name: adminName, email: adminEmail }, transaction);
    await Membership.create(
      { userId: user.id, orgId: organisation.id, name: adminName, role: 'admin' },
      { transaction },
    );
    return organisation;
  });
}

export async function getOrganisation(auth: Auth, orgId: string): Promise<OrganisationBody> {
  requireMembership(auth, orgId, 'organisation:manage');
  const organisation = await Organisation.findByPk(orgId, { rejectOnEmpty: true });
  return organisation.get();
}

function getAuditValues(organisation: Organisation): AuditValues {
  return {
    Name: organisation.name,
    'Report email': organisation.reportEmail,
    'Visitor PINs': organisation.visitorPinsEnabled ? 'On' : 'Off',
    'Days to keep images': organisation.imageRetentionDays?.toString() ?? 'No limit',
  };
}

export async function updateOrganisation(
  context: AppContext,
  auth: Auth,
  orgId: string,
  changes: Partial<OrganisationSettings>,
): Promise<OrganisationBody> {
  const actor = requireMembership(auth, orgId, 'organisation:manage');
  const isVisibleToMembers = await context.sequelize.transaction(async (transaction) => {
    const organisation = await lockOrganisation(orgId, transaction);
    const oldValues = getAuditValues(organisation);
    const { name, visitorPinsEnabled } = organisation;
    await organisation.update(changes, { transaction });
    if (visitorPinsEnabled && !organisation.visitorPinsEnabled) {
      await revokeVisitorPins(context, actor, null, transaction);
    }
    await recordAuditEvent(
      actor,
      {
        action: 'updated',
        subjectType: 'organisation',
        subjectId: orgId,
        subjectName: organisation.name,
        oldValues,
        newValues: getAuditValues(organisation),
      },
      transaction,
    );
    return organisation.name !== name || organisation.visitorPinsEnabled !== visitorPinsEnabled;
  });
  if (isVisibleToMembers) {
    const members = await Membership.findAll({
      where: { orgId },
      attributes: ['userId'],
      raw: true,
    });
    const userIds = members.map((member) => member.userId);
    emitToUsers(context, userIds, 'access:changed', {});
  }
  return getOrganisation(auth, orgId);
}
