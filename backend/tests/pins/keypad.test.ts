import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS, getRelativeTime } from '../../../test/support/time';
import { Pin } from '../../src/models/grants';
import { AccessEvent } from '../../src/models/logs';
import { createDaySchedule } from '../support/calendar';
import { createManagedSite, deletePerson } from '../support/people';
import { createSecondDoor, enterCode, listPins, postPin } from '../support/pins';
import { connectController, requestAs, setUpBackend } from '../support/testBackend';
import { listEventResults } from '../support/unlock';

setUpBackend();

describe('a valid PIN', () => {
  it("opens the door and is logged in its user's name", async () => {
    const site = await createManagedSite();
    await postPin(site, { code: '482913' });

    await enterCode(site, '482913');

    expect(await AccessEvent.findAll({ where: { entranceId: site.entrance.id } })).toMatchObject([
      { method: 'pin', result: 'granted', userName: 'Sam Taylor' },
    ]);
  });

  it('needs no location', async () => {
    const site = await createManagedSite();
    await site.entrance.update({ requireNearby: true, lat: 51.5, lng: 0 });
    const { body: pin } = await postPin(site);

    expect(await enterCode(site, pin.code)).toBe('granted');
  });

  it('opens the door within its schedule', async () => {
    const site = await createManagedSite();
    const { body: pin } = await postPin(site, { schedule: createDaySchedule(0, 1) });

    expect(await enterCode(site, pin.code)).toBe('granted');
  });
});

describe('a PIN is denied', () => {
  it.each([
    ['before validFrom', { validFrom: new Date(Date.now() + DAY_MS) }],
    ['after validTo', { validFrom: new Date('2020-01-01'), validTo: new Date('2020-01-02') }],
    ['with no uses left', { usesLeft: 0 }],
    ['outside its schedule', { schedule: createDaySchedule(3) }],
  ])('%s', async (_title, fields) => {
    const site = await createManagedSite();
    const { body: pin } = await postPin(site);
    await Pin.update(fields, { where: { id: pin.id } });

    expect(await enterCode(site, pin.code)).toBe('denied_scope');
  });

  it('at an entrance that it does not list', async () => {
    const site = await createManagedSite();
    await createSecondDoor(site);
    const { body: pin } = await postPin(site);

    expect(await enterCode(site, pin.code, { relay: 2 })).toBe('denied_scope');
  });

  it('at a relay with no entrance', async () => {
    const site = await createManagedSite();
    const { body: pin } = await postPin(site);

    expect(await enterCode(site, pin.code, { relay: 8 })).toBe('denied_scope');
  });

  it("at another organisation's keypad", async () => {
    const { body: pin } = await postPin(await createManagedSite());

    expect(await enterCode(await createManagedSite(), pin.code)).toBe('denied_scope');
  });

  it('after its user is removed from the organisation', async () => {
    const site = await createManagedSite();
    const { body: pin } = await postPin(site);

    await deletePerson(site.admin, site.resident);

    expect(await enterCode(site, pin.code)).toBe('denied_scope');
  });

  it('after it was revoked while the controller was offline', async () => {
    const site = await createManagedSite();
    const { body: pin } = await postPin(site);
    site.controller.close();
    await requestAs(site.admin).post(`/pins/${pin.id}/revoke`);

    const controller = await connectController(site.credentials);

    expect(await enterCode({ controller }, pin.code)).toBe('denied_scope');
  });

  it('when the report is older than 10 s', async () => {
    const site = await createManagedSite();
    const { body: pin } = await postPin(site);

    expect(await enterCode(site, pin.code, { sentAt: getRelativeTime(-11_000) })).toBe(
      'request_expired',
    );
  });
});

describe('the use limit', () => {
  it('lets the last use open one of two doors at once', async () => {
    const site = await createManagedSite();
    const entranceIds = [site.entrance.id, (await createSecondDoor(site)).id];
    const { body: pin } = await postPin(site, { entranceIds, usesLeft: 1 });

    const results = await Promise.all([
      enterCode(site, pin.code),
      enterCode(site, pin.code, { relay: 2 }),
    ]);

    expect(results.sort()).toEqual(['denied_scope', 'granted']);
    expect(site.controller.pulsedCommandIds.size).toBe(1);
  });

  it('is not consumed when the relay fails', async () => {
    const site = await createManagedSite();
    site.controller.commandHandlers['relay:pulse'] = () => ({ status: 'failed' });
    const { body: pin } = await postPin(site, { usesLeft: 1 });

    await enterCode(site, pin.code);

    expect(await listPins(site)).toMatchObject([{ usesLeft: 1, lastUsedAt: null }]);
  });

  it('is consumed once by a report that is sent twice at once', async () => {
    const site = await createManagedSite();
    const { body: pin } = await postPin(site, { usesLeft: 5 });
    const report = { id: randomUUID() };

    await Promise.all([enterCode(site, pin.code, report), enterCode(site, pin.code, report)]);

    expect(await listPins(site)).toMatchObject([{ usesLeft: 4 }]);
  });
});

it('returns the stored result for a resent report of a last use', async () => {
  const site = await createManagedSite();
  const { body: pin } = await postPin(site, { usesLeft: 1 });
  const report = { id: randomUUID() };
  await enterCode(site, pin.code, report);

  expect(await enterCode(site, pin.code, report)).toBe('granted');
  expect(site.controller.listEvents('relay:pulse')).toHaveLength(1);
});

it('logs an incorrect code as denied_scope', async () => {
  const site = await createManagedSite();

  await enterCode(site, '1111');

  expect(await listEventResults(site.entrance)).toEqual(['denied_scope']);
});

it('logs denied_offline when the last use fails after the code has been reissued', async () => {
  const site = await createManagedSite();
  await postPin(site, { code: '482913', usesLeft: 1 });
  site.controller.commandHandlers['relay:pulse'] = async () => {
    await postPin(site, { code: '482913' }).expect(201);
    return { status: 'failed' };
  };

  await enterCode(site, '482913');

  expect(await listEventResults(site.entrance)).toEqual(['denied_offline']);
});
