import { describe, expect, it } from 'vitest';
import { createMember, createUnit } from '../../../test/support/factories';
import { AccessGrant } from '../../src/models/grants';
import { EntranceGroup } from '../../src/models/properties';
import {
  createManagedSite,
  createSecondSite,
  deletePerson,
  getPerson,
  listPersonNames,
  patchPerson,
  postPerson,
} from '../support/people';
import { postPin } from '../support/pins';
import { setUpBackend } from '../support/testBackend';

setUpBackend();

/** The resident also has a unit and a grant at a site outside the operator's scope. */
async function createSharedResident() {
  const site = await createManagedSite();
  const secondSite = await createSecondSite(site);
  const unit = await createUnit(secondSite.property, '7', [site.resident]);
  await AccessGrant.create({
    membershipId: site.resident.membershipId,
    entranceId: secondSite.entrance.id,
  });
  return { ...site, secondSite, unit };
}

describe('an operator', () => {
  it('lists only residents in scope and residents with no access', async () => {
    const site = await createManagedSite();
    const { entrance } = await createSecondSite(site);
    await createMember(site, 'resident', { name: 'Mill Tenant', entranceIds: [entrance.id] });
    await createMember(site, 'resident', { name: 'New Tenant' });

    expect(await listPersonNames(site.operator, site)).toEqual(['New Tenant', 'Sam Taylor']);
  });

  it('lists no people with an empty scope', async () => {
    const site = await createManagedSite();
    await createMember(site, 'resident');

    expect(
      await listPersonNames(await createMember(site, 'operator', { scopeSiteIds: [] }), site),
    ).toEqual([]);
  });

  it('adds a resident with a grant in scope', async () => {
    const site = await createManagedSite();

    const response = await postPerson(site.operator, site, {
      grants: [{ entranceId: site.entrance.id }],
    });

    expect(response.status).toBe(201);
  });

  it('removes a resident whose access is all in scope', async () => {
    const site = await createManagedSite();

    expect((await deletePerson(site.operator, site.resident)).status).toBe(204);
  });

  it.each(['admin', 'operator', 'engineer', 'guest'])('cannot add a person as %s', async (role) => {
    const site = await createManagedSite();

    expect((await postPerson(site.operator, site, { role })).status).toBe(403);
  });

  it.each([
    ['resident', 'admin', 403],
    ['resident', 'operator', 403],
    ['guest', 'resident', 404],
    ['operator', 'admin', 404],
    ['admin', 'resident', 404],
  ] as const)('cannot change a role from %s to %s', async (oldRole, role, status) => {
    const site = await createManagedSite();
    const member = await createMember(site.property, oldRole, { entranceIds: [site.entrance.id] });

    expect((await patchPerson(site.operator, member, { role })).status).toBe(status);
  });

  it.each([
    ['an entrance', ({ entrance }) => ({ grants: [{ entranceId: entrance.id }] })],
    ['a unit', async ({ property }) => ({ unitIds: [(await createUnit(property, '1')).id] })],
    [
      'a group',
      async ({ property: { siteId } }) => ({
        grants: [{ entranceGroupId: (await EntranceGroup.create({ siteId, name: 'Gates' })).id }],
      }),
    ],
  ])('cannot assign %s outside the scope', async (_name, createChanges) => {
    const site = await createManagedSite();
    const changes = await createChanges(await createSecondSite(site));

    expect((await patchPerson(site.operator, site.resident, changes)).status).toBe(404);
  });
});

describe("a resident with access outside the operator's scope", () => {
  it('is shown without that access', async () => {
    const site = await createSharedResident();

    expect(await getPerson(site.operator, site.resident)).toMatchObject({
      unitIds: [],
      unitNames: [],
      grants: [{ entranceId: site.entrance.id }],
    });
  });

  it('keeps that access when the operator replaces the lists', async () => {
    const site = await createSharedResident();

    await patchPerson(site.operator, site.resident, { grants: [], unitIds: [] }).expect(200);

    expect(await getPerson(site.admin, site.resident)).toMatchObject({
      unitIds: [site.unit.id],
      grants: [{ entranceId: site.secondSite.entrance.id }],
    });
  });

  it.each(['moveInDate', 'moveOutDate'])('cannot be given a %s by the operator', async (field) => {
    const site = await createSharedResident();

    expect(
      (await patchPerson(site.operator, site.resident, { [field]: '2030-01-01' })).status,
    ).toBe(403);
  });

  it('cannot be removed by the operator', async () => {
    const site = await createSharedResident();

    expect((await deletePerson(site.operator, site.resident)).status).toBe(403);
  });

  it('cannot be removed by the operator if that access is only a PIN', async () => {
    const site = await createManagedSite();
    await postPin(site, { entranceIds: [(await createSecondSite(site)).entrance.id] });

    expect((await deletePerson(site.operator, site.resident)).status).toBe(403);
  });
});
