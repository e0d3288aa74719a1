import { ACCESS_CSV_COLUMNS, AUDIT_CSV_COLUMNS, CAPTURE_CSV_COLUMNS } from '@foyer/contract/logCsv';
import { expect, it } from 'vitest';
import { formatLogCsv } from '../../../mobile/src/utils/logCsv';
import { createMember } from '../../../test/support/factories';
import {
  createAccessEvents,
  createAuditEvent,
  createCapture,
} from '../../../test/support/logFactories';
import { createLogFixtures, parseCsv } from '../support/logs';
import { setUpBackend } from '../support/testBackend';

setUpBackend();

async function exportEvent(fields) {
  const { entrance, getLog } = await createLogFixtures();
  await createAccessEvents(entrance, [fields]);
  return getLog('access/export');
}

it('writes a byte-order mark, CRLF line endings and labels instead of codes', async () => {
  const id = '7d0f2f0e-52f4-4d0b-9c57-0a3f0a1b2c3d';

  const response = await exportEvent({
    id,
    at: new Date('2026-07-01T11:00:05.999Z'),
    method: 'pin',
    result: 'denied_scope',
  });

  expect(response.text).toBe(
    '\ufeffTime,Site,Entrance,Person,Method,Result,ID\r\n' +
      `2026-07-01 12:00:05+01:00,Riverside,Front door,Sam Taylor,PIN,Denied: no access,${id}\r\n`,
  );
});

it.each([
  ['2026-10-25T00:30:00Z', 'Europe/London', '2026-10-25 01:30:00+01:00'],
  ['2026-10-25T01:30:00Z', 'Europe/London', '2026-10-25 01:30:00+00:00'],
  ['2026-01-01T00:00:00Z', 'America/St_Johns', '2025-12-31 20:30:00-03:30'],
  ['2026-01-01T20:00:00Z', 'Asia/Kathmandu', '2026-01-02 01:45:00+05:45'],
])('writes %s in %s as %s', async (instant, timezone, expectedTime) => {
  expect(parseCsv(await exportEvent({ at: new Date(instant), timezone }))).toMatchObject([
    { Time: expectedTime },
  ]);
});

it.each([
  ['=1+1', "'=1+1"],
  ['+44 20 7946 0000', "'+44 20 7946 0000"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['＝1+1', "'＝1+1"],
  ['Zoë "Zo" O\'Neill, 李 \\ $1', 'Zoë "Zo" O\'Neill, 李 \\ $1'],
  [null, ''],
])('writes the name %s as the cell %s', async (userName, expectedCell) => {
  expect(parseCsv(await exportEvent({ userName }))).toMatchObject([{ Person: expectedCell }]);
});

it('exports only the header to an operator with no sites', async () => {
  const { property, entrance, getLog } = await createLogFixtures();
  await createCapture(entrance);

  const response = await getLog(
    'captures/export',
    {},
    await createMember(property, 'operator', { scopeSiteIds: [] }),
  );

  expect(response.text).toBe('\ufeffTime,Site,Entrance,Camera,Trigger,ID\r\n');
});

it("exports an audit event's old and new values", async () => {
  const { property, getLog } = await createLogFixtures();
  await createAuditEvent(property, {
    changes: [
      { field: 'Role', oldValue: 'Guest', newValue: 'Resident' },
      { field: 'Units', oldValue: null, newValue: 'Flat 1, Flat 2' },
    ],
  });

  expect(parseCsv(await getLog('audit/export'))).toMatchObject([
    {
      'Changed by': 'Ada Okafor',
      Action: 'Changed',
      Type: 'Person',
      Name: 'Sam Taylor',
      'Old values': 'Role: Guest',
      'New values': 'Role: Resident; Units: Flat 1, Flat 2',
    },
  ]);
});

it.each([
  ['access', (rows) => formatLogCsv(ACCESS_CSV_COLUMNS, rows)],
  ['captures', (rows) => formatLogCsv(CAPTURE_CSV_COLUMNS, rows)],
  ['audit', (rows) => formatLogCsv(AUDIT_CSV_COLUMNS, rows)],
])("writes the same %s file as the app's offline export", async (logName, formatOfflineCsv) => {
  const { property, entrance, getLog } = await createLogFixtures({
    name: '=Café "Nord", Est',
    timezone: 'America/St_Johns',
  });
  await createAccessEvents(entrance, [{ userName: null, result: 'unconfirmed' }]);
  await createCapture(entrance);
  await createAuditEvent(property, {
    changes: [{ field: '-1', oldValue: null, newValue: 'a, b' }],
  });

  const response = await getLog(`${logName}/export`);

  expect(response.headers['x-row-count']).toBe('1');
  expect(response.text).toBe(formatOfflineCsv((await getLog(logName)).body.items));
});
