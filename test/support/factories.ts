import { randomUUID } from 'node:crypto';
import type { Role } from '@foyer/contract/roles';
import type { CreationAttributes } from 'sequelize';
import { Membership, Organisation, User } from '../../backend/src/models/accounts';
import { Controller } from '../../backend/src/models/devices';
import { AccessGrant } from '../../backend/src/models/grants';
import { Building, Entrance, Site, Unit, UnitOccupant } from '../../backend/src/models/properties';
import { createSession } from '../../backend/src/services/auth/sessions';
import { provisionController } from '../../backend/src/services/controllers/provisioning';

// These insert rows directly. Each test creates its own organisation, so tests share no data.

export type TestProperty = Awaited<ReturnType<typeof createProperty>>;
export type TestMember = Awaited<ReturnType<typeof createMember>>;

export function createOrganisation(name = 'Test Estates') {
  return Organisation.create({ name, reportEmail: `reports-${randomUUID()}@example.com` });
}

/** A site with one building, in `orgId` or in a new organisation. */
export async function createProperty(fields: Partial<CreationAttributes<Site>> = {}) {
  const orgId = fields.orgId ?? (await createOrganisation()).id;
  const site = await Site.create({
    name: 'Riverside',
    timezone: 'Europe/London',
    ...fields,
    orgId,
  });
  const building = await Building.create({ siteId: site.id, name: 'Block A' });
  return { orgId, siteId: site.id, buildingId: building.id };
}

export function createEntrance(
  { siteId, buildingId }: TestProperty,
  fields: Partial<CreationAttributes<Entrance>> = {},
) {
  return Entrance.create({ siteId, buildingId, name: 'Front door', type: 'door', ...fields });
}

/** A provisioned controller, claimed for `siteId` unless that is null. */
export async function createController({ siteId }: { siteId: string | null }) {
  const provisioned = await provisionController(
    `FC-${randomUUID().slice(0, 8).toUpperCase()}`,
    'Foyer Connector',
  );
  const controller = await Controller.findOne({
    where: { serial: provisioned.serial },
    rejectOnEmpty: true,
  });
  await controller.update({ siteId });
  return { id: controller.id, ...provisioned };
}

type MemberFields = Partial<CreationAttributes<Membership>> & { entranceIds?: string[] };

/** A signed-in member. Operators and engineers have the property's site in scope by default. */
export async function createMember(
  { orgId, siteId }: { orgId: string; siteId?: string },
  role: Role,
  { entranceIds = [], name = 'Sam Taylor', ...fields }: MemberFields = {},
) {
  const { id: userId, email } = await User.create({
    name,
    email: `${role}-${randomUUID().slice(0, 13)}@example.com`,
  });
  const scopeSiteIds = siteId && (role === 'operator' || role === 'engineer') ? [siteId] : [];
  const { id: membershipId } = await Membership.create({
    userId,
    orgId,
    name,
    role,
    scopeSiteIds,
    ...fields,
  });
  await AccessGrant.bulkCreate(entranceIds.map((entranceId) => ({ membershipId, entranceId })));
  const token = await createSession({ userId, passkeyId: null, phoneName: 'Test phone' });
  return { userId, membershipId, name, email, token };
}

export async function createUnit(
  { siteId, buildingId }: TestProperty,
  dialCode: string,
  occupants: TestMember[] = [],
) {
  const unit = await Unit.create({ siteId, buildingId, name: `Flat ${dialCode}`, dialCode });
  await UnitOccupant.bulkCreate(
    occupants.map(({ membershipId }) => ({ unitId: unit.id, membershipId })),
  );
  return unit;
}

/** A property with one entrance on relay 1 of a claimed controller that is not yet connected. */
export async function createWiredEntrance(fields: Partial<CreationAttributes<Entrance>> = {}) {
  const property = await createProperty();
  const controller = await createController(property);
  const entrance = await createEntrance(property, {
    controllerId: controller.id,
    relay: 1,
    ...fields,
  });
  return { property, controller, entrance };
}
