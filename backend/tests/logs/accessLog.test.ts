import { describe, expect, it } from 'vitest';
import { createEntrance, createMember, createProperty } from '../../../test/support/factories';
import { createAccessEvents } from '../../../test/support/logFactories';
import { Site } from '../../src/models/properties';
import { MAX_RANGE_SITE_COUNT } from '../../src/services/logs/logRanges';
import { createLogFixtures, listFieldValues } from '../support/logs';
import { setUpBackend } from '../support/testBackend';
import { postUnlock } from '../support/unlock';

setUpBackend();

function createEventsAt(entrance, instants: string[]) {
  return createAccessEvents(
    entrance,
    instants.map((instant) => ({ at: new Date(instant) })),
  );
}

describe('the access log', () => {
  it('lists an unlock attempt', async () => {
    const { admin, entrance, getLog } = await createLogFixtures();
    await postUnlock(admin, entrance);

    expect((await getLog('access')).body.items).toMatchObject([
      {
        entranceId: entrance.id,
        entranceName: 'Front door',
        siteName: 'Riverside',
        userId: admin.userId,
        userName: 'Sam Taylor',
        method: 'app',
        result: 'denied_offline',
        timezone: 'Europe/London',
      },
    ]);
  });

  it('orders events of different results and timezones newest first', async () => {
    const { entrance, getLog } = await createLogFixtures();
    await createAccessEvents(entrance, [
      { userName: 'Second', at: new Date('2026-01-02'), result: 'denied_scope' },
      { userName: 'Fourth', at: new Date('2026-01-04') },
      { userName: 'First', at: new Date('2026-01-01') },
      { userName: 'Third', at: new Date('2026-01-03'), timezone: 'Asia/Tokyo' },
    ]);

    expect(listFieldValues(await getLog('access'), 'userName')).toEqual([
      'Fourth',
      'Third',
      'Second',
      'First',
    ]);
  });

  it('pages through events of one millisecond while a new event arrives', async () => {
    const { entrance, getLog } = await createLogFixtures();
    const events = await createEventsAt(entrance, Array(4).fill('2026-01-01T00:00:00.123Z'));
    const firstPage = await getLog('access', { limit: 2 });
    await createAccessEvents(entrance, [{}]);

    const secondPage = await getLog('access', { limit: 2, cursor: firstPage.body.nextCursor });

    const listedIds = [...listFieldValues(firstPage, 'id'), ...listFieldValues(secondPage, 'id')];
    expect(listedIds.sort()).toEqual(events.map((event) => event.id).sort());
    expect(secondPage.body.nextCursor).toBeNull();
  });

  it('keeps the name of a deleted entrance', async () => {
    const { entrance, getLog } = await createLogFixtures();
    await createAccessEvents(entrance, [{}]);

    await entrance.destroy();

    expect((await getLog('access')).body.items).toMatchObject([
      { entranceId: entrance.id, entranceName: 'Front door' },
    ]);
  });

  it('counts only the events that match the entrance and the result', async () => {
    const { property, entrance, getLog } = await createLogFixtures();
    await createAccessEvents(entrance, [
      { result: 'denied_scope' },
      { result: 'denied_scope' },
      { result: 'granted' },
    ]);
    await createAccessEvents(await createEntrance(property, { name: 'Gate' }), [
      { result: 'denied_scope' },
    ]);

    const response = await getLog('access/count', {
      entranceId: entrance.id,
      result: 'denied_scope',
    });

    expect(response.body).toEqual({ rowCount: 2 });
  });
});

describe('the date filter', () => {
  it.each([
    ['Europe/London', '2026-01-15', '2026-01-15T00:00:00.000Z', '2026-01-15T23:59:59.999Z'],
    ['Europe/London', '2026-03-29', '2026-03-29T00:00:00.000Z', '2026-03-29T22:59:59.999Z'],
    ['Europe/London', '2026-10-25', '2026-10-24T23:00:00.000Z', '2026-10-25T23:59:59.999Z'],
    ['Asia/Kolkata', '2026-06-01', '2026-05-31T18:30:00.000Z', '2026-06-01T18:29:59.999Z'],
    ['America/Havana', '2025-03-09', '2025-03-09T05:00:00.000Z', '2025-03-10T03:59:59.999Z'],
    ['America/Havana', '2025-11-02', '2025-11-02T04:00:00.000Z', '2025-11-03T04:59:59.999Z'],
  ])('in %s takes %s to run from %s to %s', async (timezone, date, firstInstant, lastInstant) => {
    const { entrance, getLog } = await createLogFixtures({ timezone });
    await createEventsAt(entrance, [firstInstant, lastInstant]);
    await createAccessEvents(entrance, [
      { at: new Date(Date.parse(firstInstant) - 1) },
      { at: new Date(Date.parse(lastInstant) + 1) },
    ]);

    const response = await getLog('access', { from: date, to: date });

    expect(listFieldValues(response, 'at')).toEqual([lastInstant, firstInstant]);
  });

  it("uses each site's own day", async () => {
    const { entrance, getLog, createSecondSiteEntrance } = await createLogFixtures();
    await createEventsAt(entrance, ['2026-01-15T20:00:00Z']);
    await createEventsAt(await createSecondSiteEntrance({ timezone: 'Australia/Sydney' }), [
      '2026-01-15T20:00:00Z',
    ]);

    expect(listFieldValues(await getLog('access', { from: '2026-01-16' }), 'siteName')).toEqual([
      'Old Mill',
    ]);
  });

  it("keeps an event's day after its site's timezone changes", async () => {
    const { entrance, getLog } = await createLogFixtures();
    await createEventsAt(entrance, ['2026-01-15T20:00:00Z']);

    await Site.update({ timezone: 'Australia/Sydney' }, { where: { id: entrance.siteId } });

    expect((await getLog('access/count', { to: '2026-01-15' })).body.rowCount).toBe(1);
  });
});

it.each([
  [{ from: '2026-02-30' }, 'Choose a date'],
  [{ from: '0000-01-01' }, 'Choose a year from 2000 to 2999'],
  [{ from: '2026-02-02', to: '2026-02-01' }, 'Choose a date on or after the first day'],
  [{ cursor: 'invalid' }, 'Refresh the list and try again.'],
])('rejects the query %j', async (query, expectedMessage) => {
  const { getLog } = await createLogFixtures();

  expect((await getLog('access', query)).body.error.message).toBe(expectedMessage);
});

describe('scope', () => {
  it.each(['operator', 'engineer'] as const)('limits an %s to their sites', async (role) => {
    const { property, entrance, getLog, createSecondSiteEntrance } = await createLogFixtures();
    await createAccessEvents(entrance, [{}]);
    await createAccessEvents(await createSecondSiteEntrance(), [{}]);

    const response = await getLog('access', {}, await createMember(property, role));

    expect(listFieldValues(response, 'siteName')).toEqual(['Riverside']);
  });

  it('limits an operator with more than MAX_RANGE_SITE_COUNT sites to those sites', async () => {
    const { property, entrance, getLog, createSecondSiteEntrance } = await createLogFixtures();
    await createAccessEvents(entrance, [{}]);
    await createAccessEvents(await createSecondSiteEntrance(), [{}]);
    const emptySites = await Site.bulkCreate(
      Array(MAX_RANGE_SITE_COUNT).fill({ orgId: property.orgId, name: 'Empty', timezone: 'UTC' }),
    );
    const scopeSiteIds = [property.siteId, ...emptySites.map((site) => site.id)];
    const operator = await createMember(property, 'operator', { scopeSiteIds });

    const response = await getLog('access', {}, operator);

    expect(listFieldValues(response, 'siteName')).toEqual(['Riverside']);
  });

  it('shows nothing to an operator with no sites', async () => {
    const { property, entrance, getLog } = await createLogFixtures();
    await createAccessEvents(entrance, [{}]);
    const operator = await createMember(property, 'operator', { scopeSiteIds: [] });

    expect((await getLog('access', {}, operator)).body).toEqual({ items: [], nextCursor: null });
  });

  it('returns 404 for an entrance out of scope', async () => {
    const { property, getLog, createSecondSiteEntrance } = await createLogFixtures();
    const { id: entranceId } = await createSecondSiteEntrance();

    expect(
      (await getLog('access', { entranceId }, await createMember(property, 'operator'))).status,
    ).toBe(404);
  });

  it("returns 404 for another organisation's entrance", async () => {
    const { getLog } = await createLogFixtures();
    const { id: entranceId } = await createEntrance(await createProperty());

    expect((await getLog('access', { entranceId })).status).toBe(404);
  });

  it.each([
    ['access', 'resident'],
    ['access/export', 'guest'],
    ['captures/count', 'resident'],
    ['audit', 'operator'],
    ['audit/export', 'engineer'],
  ] as const)('refuses /logs/%s to the role %s', async (path, role) => {
    const { property, getLog } = await createLogFixtures();

    expect((await getLog(path, {}, await createMember(property, role))).status).toBe(403);
  });
});
