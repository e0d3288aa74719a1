import { describe, expect, it } from 'vitest';
import {
  createEntrance,
  createMember,
  createProperty,
  createUnit,
} from '../../../test/support/factories';
import { AccessGrant } from '../../src/models/grants';
import { BuildingGroup } from '../../src/models/properties';
import { listAuditEventsOfSubject } from '../support/audit';
import { createAdministeredProperty, createEntranceGroup } from '../support/sites';
import { connectPhone, requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

describe.each([
  ['/building-groups', {}],
  ['/sites', { timezone: 'Europe/Paris' }],
  ['/buildings', {}],
  ['/entrances', { type: 'gate', pulseSeconds: 12 }],
  ['/entrance-groups', { entranceIds: [] }],
  ['/units', { dialCode: '7' }],
])('%s', (path, fields) => {
  async function createRecord() {
    const { property, agent } = await createAdministeredProperty();
    const response = await agent.post(path).send({ ...property, ...fields, name: ' East ' });
    return { property, agent, response, recordPath: `${path}/${response.body.id}` };
  }

  it('POST returns 201 and the record', async () => {
    const { response } = await createRecord();

    expect(response).toMatchObject({ status: 201, body: { ...fields, name: 'East' } });
  });

  it('PATCH preserves the fields that it omits', async () => {
    const { agent, response, recordPath } = await createRecord();

    const { body } = await agent.patch(recordPath).send({ name: 'West' });

    expect(body).toEqual({ ...response.body, name: 'West' });
  });

  it('PATCH by an operator returns 403', async () => {
    const { property, recordPath } = await createRecord();
    const operator = await createMember(property, 'operator');

    const response = await requestAs(operator).patch(recordPath).send({ name: 'West' });

    expect(response.status).toBe(403);
  });

  it('concurrent DELETE requests return 204 and 404', async () => {
    const { agent, recordPath } = await createRecord();

    const responses = await Promise.all([agent.delete(recordPath), agent.delete(recordPath)]);

    expect(responses.map((response) => response.status).sort()).toEqual([204, 404]);
  });

  it('records an audit event for each change', async () => {
    const { agent, response, recordPath } = await createRecord();

    await agent.patch(recordPath).send({ name: 'West' });
    await agent.delete(recordPath);

    expect(await listAuditEventsOfSubject(response.body.id)).toMatchObject([
      { action: 'created', subjectName: 'East' },
      { action: 'updated', changes: [{ field: 'Name', oldValue: 'East', newValue: 'West' }] },
      { action: 'deleted', subjectName: 'West' },
    ]);
  });
});

describe('a site', () => {
  it.each([
    ['Asia/Kolkata', 'Asia/Kolkata'],
    ['Europe/Kyiv', 'Europe/Kyiv'],
    [' america/new york ', 'America/New_York'],
    ['utc', 'UTC'],
  ])('stores the timezone %j as %s', async (timezone, expectedTimezone) => {
    const { property, agent } = await createAdministeredProperty();

    const { body } = await agent.patch(`/sites/${property.siteId}`).send({ timezone });

    expect(body.timezone).toBe(expectedTimezone);
  });

  it.each(['', 'London', 'CET', 'BST', '+01:00', 'posix/Europe/London', 'Factory'])(
    'rejects the timezone %j',
    async (timezone) => {
      const { property, agent } = await createAdministeredProperty();

      const { body } = await agent.post('/sites').send({ ...property, name: 'East', timezone });

      expect(body.error.details).toEqual([
        { field: 'timezone', message: 'Choose a timezone from the list' },
      ]);
    },
  );

  it('has a timezone list with descriptions to search', async () => {
    const { agent } = await createAdministeredProperty();

    const { body } = await agent.get('/timezones');

    expect(body.items).toContainEqual({ name: 'Asia/Kolkata', description: 'India Standard Time' });
  });

  it("cannot join another organisation's building group", async () => {
    const { property, agent } = await createAdministeredProperty();
    const group = await BuildingGroup.create({
      orgId: (await createProperty()).orgId,
      name: 'North',
    });

    const response = await agent.patch(`/sites/${property.siteId}`).send({ groupId: group.id });

    expect(response.status).toBe(404);
  });
});

describe('a dial code', () => {
  it.each([
    [' 101 ', '101'],
    ['1 01', '101'],
    ['1-01', '101'],
    ['#101', '101'],
    ['101#', '101'],
    ['１０１', '101'],
    ['12a', '12A'],
    ['007', '007'],
  ])('typed as %j is stored as %s', async (dialCode, expectedDialCode) => {
    const { property, agent } = await createAdministeredProperty();

    const { body } = await agent.post('/units').send({ ...property, name: 'Flat', dialCode });

    expect(body.dialCode).toBe(expectedDialCode);
  });

  it.each(['', '#', '1/2', '12345678901234567'])('typed as %j is rejected', async (dialCode) => {
    const { property, agent } = await createAdministeredProperty();

    const { body } = await agent.post('/units').send({ ...property, name: 'Flat', dialCode });

    expect(body.error.details).toMatchObject([{ field: 'dialCode' }]);
  });

  it('that is in use at the site is rejected with the name of its unit', async () => {
    const { property, agent } = await createAdministeredProperty();
    await createUnit(property, '101');
    const unit = await createUnit(property, '102');

    const { body } = await agent.patch(`/units/${unit.id}`).send({ dialCode: '1-01' });

    expect(body.error.message).toBe('Flat 101 in Block A already has the dial code 101');
  });

  it('does not conflict with its own unit', async () => {
    const { property, agent } = await createAdministeredProperty();
    const unit = await createUnit(property, '101');

    const response = await agent.patch(`/units/${unit.id}`).send({ name: 'Loft', dialCode: '101' });

    expect(response.status).toBe(200);
  });
});

describe('an entrance group', () => {
  it('is unchanged after an update with an entrance of another site', async () => {
    const { property, agent } = await createAdministeredProperty();
    const group = await createEntranceGroup(property);
    const entrance = await createEntrance(
      await createProperty({ orgId: property.orgId, name: 'Old Mill' }),
    );

    const { body } = await agent
      .patch(`/entrance-groups/${group.id}`)
      .send({ name: 'Staff', entranceIds: [entrance.id] });

    expect(body.error.message).toBe('That entrance is at Old Mill. Choose one at Riverside.');
    expect((await group.reload()).name).toBe('Residents');
  });

  it('emits access:changed to a person who loses its last entrance', async () => {
    const { property, agent } = await createAdministeredProperty();
    const group = await createEntranceGroup(property, [(await createEntrance(property)).id]);
    const resident = await createMember(property, 'resident');
    await AccessGrant.create({ membershipId: resident.membershipId, entranceGroupId: group.id });
    const phone = await connectPhone(resident);

    await agent.patch(`/entrance-groups/${group.id}`).send({ entranceIds: [] });

    await phone.waitForEvent('access:changed');
    expect((await requestAs(resident).get('/entrances')).body.items).toEqual([]);
  });
});

it.each([
  ['/sites', 'siteId'],
  ['/buildings', 'buildingId'],
  ['/entrances', 'id'],
])('PATCH %s emits access:changed to a resident with an entrance there', async (path, idField) => {
  const { property, agent } = await createAdministeredProperty();
  const entrance = await createEntrance(property);
  const phone = await connectPhone(
    await createMember(property, 'resident', { entranceIds: [entrance.id] }),
  );

  await agent.patch(`${path}/${entrance[idField]}`).send({ name: 'West' });

  expect(await phone.waitForEvent('access:changed')).toEqual({});
});
