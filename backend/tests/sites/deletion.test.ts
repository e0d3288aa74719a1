import { describe, expect, it } from 'vitest';
import {
  createController,
  createEntrance,
  createMember,
  createProperty,
  createUnit,
} from '../../../test/support/factories';
import { Membership } from '../../src/models/accounts';
import { AccessGrant, GuestInvite, Pin, PinEntrance } from '../../src/models/grants';
import { AccessEvent } from '../../src/models/logs';
import { BuildingGroup } from '../../src/models/properties';
import { listAuditEventsOfSubject } from '../support/audit';
import { createAdministeredProperty, createEntranceGroup } from '../support/sites';
import { setUpBackend } from '../support/testBackend';
import { postUnlock } from '../support/unlock';

setUpBackend();

const START_TIME = new Date('2020-01-01');
const PAST_TIME = new Date('2021-01-01');
const FUTURE_TIME = new Date('2999-01-01');

async function createUnusedEntrance() {
  const { property, admin, agent } = await createAdministeredProperty();
  const entrance = await createEntrance(property);
  return { ...property, admin, agent, entrance, path: `/entrances/${entrance.id}` };
}

async function createEntranceWithPin(fields = {}) {
  const fixture = await createUnusedEntrance();
  const { admin, siteId, entrance } = fixture;
  const pin = await Pin.create({
    membershipId: admin.membershipId,
    siteId,
    codeHash: 'hash',
    validFrom: START_TIME,
    ...fields,
  });
  await PinEntrance.create({ pinId: pin.id, entranceId: entrance.id });
  return fixture;
}

async function createEntranceWithInvite(fields = {}) {
  const fixture = await createUnusedEntrance();
  const { membershipId } = await createMember(fixture, 'guest', { name: 'Gabriel' });
  const invite = await GuestInvite.create({
    orgId: fixture.orgId,
    membershipId,
    validFrom: START_TIME,
    validTo: FUTURE_TIME,
    acceptDeadline: FUTURE_TIME,
    ...fields,
  });
  await AccessGrant.create({ membershipId, inviteId: invite.id, entranceId: fixture.entrance.id });
  return fixture;
}

describe('a blocked deletion names', () => {
  it("a building group's sites", async () => {
    const {
      property: { orgId },
      agent,
    } = await createAdministeredProperty();
    const group = await BuildingGroup.create({ orgId, name: 'North' });
    await createProperty({ orgId, groupId: group.id, name: 'Old Mill' });

    const response = await agent.delete(`/building-groups/${group.id}`);

    expect(response.status).toBe(409);
    expect(response.body.error.message).toBe(
      'North cannot be deleted while it has 1 site (Old Mill).',
    );
  });

  it("a site's buildings, entrance groups and controllers", async () => {
    const { property, agent } = await createAdministeredProperty();
    await createEntranceGroup(property);
    const { serial } = await createController(property);

    const { body } = await agent.delete(`/sites/${property.siteId}`);

    expect(body.error.message).toContain(
      `1 building (Block A), 1 entrance group (Residents) and 1 controller (${serial}).`,
    );
  });

  it("a building's entrances and its first three units", async () => {
    const { property, agent } = await createAdministeredProperty();
    await createEntrance(property);
    await Promise.all(
      ['1', '2', '3', '10', '11'].map((dialCode) => createUnit(property, dialCode)),
    );

    const { body } = await agent.delete(`/buildings/${property.buildingId}`);

    expect(body.error.message).toContain(
      '1 entrance (Front door) and 5 units (Flat 1, Flat 2, Flat 3 and 2 more).',
    );
  });

  it("a unit's occupants", async () => {
    const { property, agent } = await createAdministeredProperty();
    const unit = await createUnit(property, '1', [await createMember(property, 'resident')]);

    const { body } = await agent.delete(`/units/${unit.id}`);

    expect(body.error.message).toContain('1 occupant (Sam Taylor)');
  });

  it('the people who are granted an entrance group', async () => {
    const { property, admin, agent } = await createAdministeredProperty();
    const group = await createEntranceGroup(property);
    await AccessGrant.create({ membershipId: admin.membershipId, entranceGroupId: group.id });

    const { body } = await agent.delete(`/entrance-groups/${group.id}`);

    expect(body.error.message).toContain('1 person with access (Sam Taylor)');
  });

  it("an entrance's groups and the people who are granted it", async () => {
    const fixture = await createUnusedEntrance();
    const entranceIds = [fixture.entrance.id];
    await createEntranceGroup(fixture, entranceIds);
    await createMember(fixture, 'resident', { entranceIds, name: 'Maya' });

    const { body } = await fixture.agent.delete(fixture.path);

    expect(body.error.message).toContain(
      '1 entrance group (Residents) and 1 person with access (Maya).',
    );
  });

  it("an entrance's active PINs", async () => {
    const { agent, path } = await createEntranceWithPin();

    expect((await agent.delete(path)).body.error.message).toContain('has 1 PIN (Sam Taylor).');
  });

  it("an entrance's pending invites", async () => {
    const { agent, path } = await createEntranceWithInvite();

    expect((await agent.delete(path)).body.error.message).toContain(
      'has 1 guest invite (Gabriel).',
    );
  });
});

describe('a deletion', () => {
  it.each([{ revoked: true }, { usesLeft: 0 }, { validTo: PAST_TIME }])(
    'is not blocked by a PIN with %j',
    async (fields) => {
      const { agent, path } = await createEntranceWithPin(fields);

      expect((await agent.delete(path)).status).toBe(204);
    },
  );

  it.each(['revokedAt', 'validTo', 'acceptDeadline'])(
    'is not blocked by an invite whose %s has passed',
    async (field) => {
      const { agent, path } = await createEntranceWithInvite({ [field]: PAST_TIME });

      expect((await agent.delete(path)).status).toBe(204);
    },
  );

  it("leaves a revoked PIN in the list after deleting the PIN's only entrance", async () => {
    const { agent, path, orgId } = await createEntranceWithPin({ revoked: true });
    await agent.delete(path);

    const { body } = await agent.get('/pins').query({ orgId });

    expect(body.items).toMatchObject([{ status: 'revoked' }]);
  });

  it('preserves the names in the access log', async () => {
    const { agent, admin, entrance, path, orgId, siteId, buildingId } =
      await createUnusedEntrance();
    await postUnlock(admin, entrance);

    await agent.delete(path);
    await agent.delete(`/buildings/${buildingId}`);
    await agent.delete(`/sites/${siteId}`);

    expect(await AccessEvent.findAll({ where: { orgId }, raw: true })).toMatchObject([
      { siteId, siteName: 'Riverside', entranceName: 'Front door' },
    ]);
  });

  it('of a site removes it from scopeSiteIds, with an audit event', async () => {
    const { property, agent } = await createAdministeredProperty();
    const { membershipId } = await createMember(property, 'operator');
    await agent.delete(`/buildings/${property.buildingId}`);

    await agent.delete(`/sites/${property.siteId}`);

    expect((await Membership.findByPk(membershipId)).scopeSiteIds).toEqual([]);
    expect(await listAuditEventsOfSubject(membershipId)).toMatchObject([
      { changes: [{ field: 'Site in scope', oldValue: 'Riverside', newValue: null }] },
    ]);
  });
});
