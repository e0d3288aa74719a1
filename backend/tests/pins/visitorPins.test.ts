import { describe, expect, it } from 'vitest';
import { createEntrance, createMember } from '../../../test/support/factories';
import { DAY_MS, getRelativeTime } from '../../../test/support/time';
import { createDaySchedule, getSiteDate } from '../support/calendar';
import { createManagedSite, patchOrganisation, patchPerson } from '../support/people';
import { enterCode, postPin } from '../support/pins';
import { requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

async function createEnabledSite() {
  const site = await createManagedSite();
  await patchOrganisation(site, { visitorPinsEnabled: true });
  return site;
}

function postVisitorPin({ resident, entrance }, fields = {}) {
  const body = {
    kind: 'visitor',
    label: 'Mum',
    entranceIds: [entrance.id],
    validTo: getRelativeTime(DAY_MS),
  };
  return requestAs(resident)
    .post('/visitor-pins')
    .send({ ...body, ...fields });
}

async function listVisitorPins({ resident, orgId }) {
  return (await requestAs(resident).get('/visitor-pins').query({ orgId })).body.items;
}

describe('creating a visitor PIN', () => {
  it('is refused until an admin enables it', async () => {
    expect((await postVisitorPin(await createManagedSite())).status).toBe(403);
  });

  it('generates eight digits, and ignores a code in the request', async () => {
    const response = await postVisitorPin(await createEnabledSite(), { code: '1234' });

    expect(response.body.code).toMatch(/^\d{8}$/);
  });

  it.each([
    [30, 201],
    [31, 422],
  ])('for %i days returns %i', async (dayCount, status) => {
    const response = await postVisitorPin(await createEnabledSite(), {
      validTo: getRelativeTime(dayCount * DAY_MS),
    });

    expect(response.status).toBe(status);
  });

  it('is refused for an entrance that is not granted to the resident', async () => {
    const site = await createEnabledSite();
    const plantRoom = await createEntrance(site.property, { name: 'Plant room' });

    expect(
      (await postVisitorPin(site, { entranceIds: [site.entrance.id, plantRoom.id] })).status,
    ).toBe(404);
  });

  it('is refused after the resident has moved out', async () => {
    const site = await createEnabledSite();
    await patchPerson(site.admin, site.resident, { moveOutDate: getSiteDate(-1) });

    expect((await postVisitorPin(site)).body.error.details).toMatchObject([
      { field: 'entranceIds' },
    ]);
  });

  it('succeeds for ten of twelve concurrent requests', async () => {
    const site = await createEnabledSite();

    await Promise.all(Array.from({ length: 12 }, () => postVisitorPin(site)));

    expect(await listVisitorPins(site)).toHaveLength(10);
  });

  it('does not count a revoked PIN towards the limit', async () => {
    const site = await createEnabledSite();
    const [{ body: pin }] = await Promise.all(
      Array.from({ length: 10 }, () => postVisitorPin(site)),
    );

    await requestAs(site.resident).post(`/visitor-pins/${pin.id}/revoke`);

    expect((await postVisitorPin(site)).status).toBe(201);
  });
});

describe('a visitor PIN at the keypad', () => {
  it.each([
    ['delivery', ['granted', 'denied_scope']],
    ['visitor', ['granted', 'granted']],
  ])('for a %s gives %j', async (kind, expectedResults) => {
    const site = await createEnabledSite();
    const { body: pin } = await postVisitorPin(site, { kind });

    expect([await enterCode(site, pin.code), await enterCode(site, pin.code)]).toEqual(
      expectedResults,
    );
  });

  it('shows its issuer when it was used', async () => {
    const site = await createEnabledSite();
    const { body: pin } = await postVisitorPin(site, { kind: 'delivery' });

    await enterCode(site, pin.code);

    expect(await listVisitorPins(site)).toMatchObject([
      { status: 'expired', lastUsedAt: expect.any(String) },
    ]);
  });

  it.each([
    ['loses the grant', { grants: [] }],
    ['moves out', { moveOutDate: getSiteDate(-1) }],
    ['stops being a resident', { role: 'admin' }],
  ])('is denied after its issuer %s', async (_title, changes) => {
    const site = await createEnabledSite();
    const { body: pin } = await postVisitorPin(site);

    await patchPerson(site.admin, site.resident, changes);

    expect(await enterCode(site, pin.code)).toBe('denied_scope');
  });

  it("is denied outside its issuer's schedule", async () => {
    const site = await createEnabledSite();
    const { body: pin } = await postVisitorPin(site);

    await patchPerson(site.admin, site.resident, {
      grants: [{ entranceId: site.entrance.id, schedule: createDaySchedule(3) }],
    });

    expect(await enterCode(site, pin.code)).toBe('denied_scope');
  });

  it('stays denied after visitor PINs are disabled and enabled again', async () => {
    const site = await createEnabledSite();
    const { body: pin } = await postVisitorPin(site);

    await patchOrganisation(site, { visitorPinsEnabled: false });
    await patchOrganisation(site, { visitorPinsEnabled: true });

    expect(await enterCode(site, pin.code)).toBe('denied_scope');
  });
});

it('keeps a PIN from staff valid when visitor PINs are disabled', async () => {
  const site = await createEnabledSite();
  const { body: pin } = await postPin(site, { validTo: getRelativeTime(DAY_MS) });

  await patchOrganisation(site, { visitorPinsEnabled: false });

  expect(await enterCode(site, pin.code)).toBe('granted');
});

describe('a resident', () => {
  it("lists neither a neighbour's PINs nor those from staff", async () => {
    const site = await createEnabledSite();
    const neighbour = await createMember(site, 'resident', { entranceIds: [site.entrance.id] });
    await postVisitorPin({ ...site, resident: neighbour }).expect(201);
    await postPin(site).expect(201);

    expect(await listVisitorPins(site)).toEqual([]);
  });

  it("cannot revoke a neighbour's PIN", async () => {
    const site = await createEnabledSite();
    const { body: pin } = await postVisitorPin(site);
    const neighbour = await createMember(site, 'resident');

    expect((await requestAs(neighbour).post(`/visitor-pins/${pin.id}/revoke`)).status).toBe(404);
  });
});
