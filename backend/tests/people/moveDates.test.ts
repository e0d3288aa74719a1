import { pinSchema } from '@foyer/contract/pins';
import { expect, it } from 'vitest';
import { selectRows } from '../../src/core/database';
import { Site } from '../../src/models/properties';
import { getSiteDate } from '../support/calendar';
import { listRecipientUserIds, startCall } from '../support/calls';
import { createManagedSite, patchPerson, postPerson } from '../support/people';
import { enterCode, listPins, postPin } from '../support/pins';
import { backend, requestAs, setUpBackend } from '../support/testBackend';
import { postUnlock } from '../support/unlock';

setUpBackend();

// Its date differs from the UTC date, and its midnight is at least an hour away.
const TIMEZONE = new Date().getUTCHours() < 11 ? 'Etc/GMT+12' : 'Pacific/Kiritimati';

async function createSiteInTimezone(timezone = TIMEZONE) {
  const site = await createManagedSite();
  await Site.update({ timezone }, { where: { id: site.property.siteId } });
  return site;
}

const CASES = [
  {
    field: 'moveInDate',
    dayOffset: 1,
    status: 403,
    keypadResult: 'denied_scope',
    pinStatus: 'scheduled',
  },
  { field: 'moveInDate', dayOffset: 0, status: 200, keypadResult: 'granted', pinStatus: 'active' },
  { field: 'moveOutDate', dayOffset: 0, status: 200, keypadResult: 'granted', pinStatus: 'active' },
  {
    field: 'moveOutDate',
    dayOffset: -1,
    status: 403,
    keypadResult: 'denied_scope',
    pinStatus: 'expired',
  },
];

async function createTenancy({ field, dayOffset }) {
  const site = await createSiteInTimezone();
  await postPin(site, { code: '482913' });
  await patchPerson(site.admin, site.resident, { [field]: getSiteDate(dayOffset, TIMEZONE) });
  return site;
}

it.each(CASES)(
  'returns $status for an unlock with $field at day $dayOffset in site time',
  async (testCase) => {
    const { resident, entrance } = await createTenancy(testCase);

    expect((await postUnlock(resident, entrance)).status).toBe(testCase.status);
  },
);

it.each(CASES)(
  'returns $keypadResult for a PIN with $field at day $dayOffset in site time',
  async (testCase) => {
    expect(await enterCode(await createTenancy(testCase), '482913')).toBe(testCase.keypadResult);
  },
);

it.each(CASES)(
  'lists the PIN as $pinStatus with $field at day $dayOffset in site time',
  async (testCase) => {
    expect(await listPins(await createTenancy(testCase))).toMatchObject([
      { status: testCase.pinStatus },
    ]);
  },
);

it.each([
  { field: 'moveInDate', dayOffset: 1, isRung: false },
  { field: 'moveInDate', dayOffset: 0, isRung: true },
  { field: 'moveOutDate', dayOffset: 0, isRung: true },
  { field: 'moveOutDate', dayOffset: -1, isRung: false },
])('has isRung $isRung for a call with $field at day $dayOffset in site time', async (testCase) => {
  const { controller, resident } = await createTenancy(testCase);

  const userIds = await listRecipientUserIds(await startCall(controller));

  expect(userIds.includes(resident.userId)).toBe(testCase.isRung);
});

it.each(['1999-01-01', '2999-12-31'])(
  'lists a PIN that matches the contract for the moveOutDate %s',
  async (moveOutDate) => {
    const site = await createManagedSite();
    await postPin(site);
    await patchPerson(site.admin, site.resident, { moveOutDate }).expect(200);

    const [pin] = await listPins(site);

    expect(pinSchema.safeParse(pin).success).toBe(true);
  },
);

it('reports midnight at the site as the start of access', async () => {
  const site = await createSiteInTimezone('Asia/Tokyo');
  await patchPerson(site.admin, site.resident, { moveInDate: '2090-04-01' });

  const response = await requestAs(site.resident).get(`/entrances/${site.entrance.id}`);

  expect(response.body.nextAccessAt).toBe('2090-03-31T15:00:00.000Z');
});

it.each([
  ['a 23-hour day', 'Europe/London', '2025-03-30', '2025-03-30T23:00:00Z'],
  ['a 25-hour day', 'Europe/London', '2025-10-26', '2025-10-27T00:00:00Z'],
  ['a skipped midnight', 'America/Havana', '2025-03-08', '2025-03-09T05:00:00Z'],
  ['a repeated midnight', 'America/Havana', '2025-11-01', '2025-11-02T04:00:00Z'],
  ['a repeated last hour', 'America/Santiago', '2025-04-05', '2025-04-06T04:00:00Z'],
])(
  'ends a tenancy at the end of its last day, with %s',
  async (_title, timezone, date, expectedEnd) => {
    const sql = 'SELECT get_tenancy_end($date, $timezone) AS "endsAt"';

    expect(await selectRows(backend.context, sql, { date, timezone })).toEqual([
      { endsAt: new Date(expectedEnd) },
    ]);
  },
);

it('does not end access in another organisation', async () => {
  const site = await createManagedSite();
  const otherSite = await createManagedSite();
  await postPerson(otherSite.admin, otherSite, {
    email: site.resident.email,
    grants: [{ entranceId: otherSite.entrance.id }],
  });

  await patchPerson(site.admin, site.resident, { moveOutDate: '2020-01-01' }).expect(200);

  expect((await postUnlock(site.resident, otherSite.entrance)).body.result).toBe('granted');
});
