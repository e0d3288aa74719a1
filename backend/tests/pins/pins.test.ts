import { describe, expect, it } from 'vitest';
import { createMember } from '../../../test/support/factories';
import { DAY_MS, getRelativeTime } from '../../../test/support/time';
import { Pin } from '../../src/models/grants';
import { listAuditEventsOfSubject } from '../support/audit';
import { createManagedSite, createSecondSite } from '../support/people';
import { enterCode, listPins, postPin } from '../support/pins';
import { requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

describe('creating a PIN', () => {
  it('accepts a code typed with spaces and a leading zero', async () => {
    const response = await postPin(await createManagedSite(), { code: ' 0482 913' });

    expect(response.body).toMatchObject({ code: '0482913', status: 'active' });
  });

  it('never stores, lists or audits the code', async () => {
    const site = await createManagedSite();

    const { body: pin } = await postPin(site, { code: '48291357' }).expect(201);

    const records = [
      await Pin.findByPk(pin.id),
      await listPins(site),
      await listAuditEventsOfSubject(pin.id),
    ];
    expect(JSON.stringify(records)).not.toContain('48291357');
  });

  it('suggests eight digits', async () => {
    const { operator, orgId } = await createManagedSite();

    const response = await requestAs(operator).post('/pins/suggestions').send({ orgId });

    expect(response.body.code).toMatch(/^\d{8}$/);
  });

  it.each([
    [{ code: '123' }, 'code', 'Enter 4 to 8 digits'],
    [{ code: '123456789' }, 'code', 'Enter 4 to 8 digits'],
    [{ code: '12a4' }, 'code', 'Enter 4 to 8 digits'],
    [{ entranceIds: [] }, 'entranceIds', 'Choose at least one entrance'],
    [{ usesLeft: 0 }, 'usesLeft', 'Enter a number from 1 to 10000'],
    [{ validTo: '2020-01-01T00:00:00Z' }, 'validTo', 'Choose an end in the future'],
    [
      { validFrom: '2090-01-01T00:00:00Z', validTo: '2090-01-01T00:00:00Z' },
      'validTo',
      'Choose an end after the start',
    ],
  ])('rejects %j', async (fields, field, message) => {
    const response = await postPin(await createManagedSite(), fields);

    expect(response.body.error.details).toEqual([{ field, message }]);
  });

  it('rejects entrances at two sites', async () => {
    const site = await createManagedSite();
    const { entrance } = await createSecondSite(site);

    const response = await postPin(site, { entranceIds: [site.entrance.id, entrance.id] });

    expect(response.body.error.message).toBe('Choose entrances at one site');
  });

  it('rejects a user of another organisation', async () => {
    const site = await createManagedSite();
    const otherSite = await createManagedSite();

    expect((await postPin(site, { userId: otherSite.resident.userId })).status).toBe(404);
  });

  it('rejects a second entrance of another organisation', async () => {
    const site = await createManagedSite();
    const otherSite = await createManagedSite();

    expect(
      (await postPin(site, { entranceIds: [site.entrance.id, otherSite.entrance.id] })).status,
    ).toBe(404);
  });
});

describe('the same code', () => {
  it('is accepted once among concurrent requests', async () => {
    const site = await createManagedSite();

    const responses = await Promise.all([postPin(site), postPin(site), postPin(site)]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409]);
  });

  it('is accepted at another site', async () => {
    const site = await createManagedSite();
    const { entrance } = await createSecondSite(site);
    await postPin(site);

    expect((await postPin(site, { entranceIds: [entrance.id] })).status).toBe(201);
  });

  it('is accepted for a window that starts when the first ends', async () => {
    const site = await createManagedSite();
    const boundary = getRelativeTime(DAY_MS);
    await postPin(site, { validTo: boundary });

    expect((await postPin(site, { validFrom: boundary })).body.status).toBe('scheduled');
  });

  it('opens the door again when it is reissued after a revocation', async () => {
    const site = await createManagedSite();
    const { body: pin } = await postPin(site);
    await requestAs(site.admin).post(`/pins/${pin.id}/revoke`);

    await postPin(site);

    expect(await enterCode(site, '482913')).toBe('granted');
  });

  it('is accepted once the first PIN is used up', async () => {
    const site = await createManagedSite();
    await postPin(site, { usesLeft: 1 });
    await enterCode(site, '482913');

    expect((await postPin(site)).status).toBe(201);
  });
});

describe('an operator', () => {
  it('lists only the PINs in scope', async () => {
    const site = await createManagedSite();
    await postPin(site);
    await postPin(site, { entranceIds: [(await createSecondSite(site)).entrance.id] });

    expect(await listPins(site, site.operator)).toMatchObject([{ siteName: 'Riverside' }]);
  });

  it('cannot revoke a PIN outside the scope', async () => {
    const site = await createManagedSite();
    const { body: pin } = await postPin(site, {
      entranceIds: [(await createSecondSite(site)).entrance.id],
    });

    expect((await requestAs(site.operator).post(`/pins/${pin.id}/revoke`)).status).toBe(404);
  });

  it("cannot create a PIN in an admin's name", async () => {
    const site = await createManagedSite();

    expect((await postPin(site, { userId: site.admin.userId }, site.operator)).status).toBe(404);
  });
});

it("searches PINs by their user's name", async () => {
  const site = await createManagedSite();
  const { userId } = await createMember(site, 'resident', { name: 'Zoë Hart' });
  await postPin(site);
  await postPin(site, { userId, code: '7777' });

  const response = await requestAs(site.admin)
    .get('/pins')
    .query({ orgId: site.orgId, search: 'zoe' });

  expect(response.body.items).toMatchObject([{ userName: 'Zoë Hart' }]);
});

it('continues the list from the cursor', async () => {
  const site = await createManagedSite();
  const { body: olderPin } = await postPin(site);
  await postPin(site, { code: '7777' });
  const query = { orgId: site.orgId, limit: 1 };
  const firstPage = await requestAs(site.admin).get('/pins').query(query);

  const secondPage = await requestAs(site.admin)
    .get('/pins')
    .query({ ...query, cursor: firstPage.body.nextCursor });

  expect(secondPage.body).toMatchObject({ items: [{ id: olderPin.id }], nextCursor: null });
});

it('audits the creation and one of two revocations', async () => {
  const site = await createManagedSite();
  const { body: pin } = await postPin(site);

  await requestAs(site.operator).post(`/pins/${pin.id}/revoke`);
  await requestAs(site.operator).post(`/pins/${pin.id}/revoke`);

  expect(await listAuditEventsOfSubject(pin.id)).toMatchObject([
    { action: 'created', actorName: 'Alex Admin' },
    { action: 'revoked', actorName: 'Olu Operator' },
  ]);
});
