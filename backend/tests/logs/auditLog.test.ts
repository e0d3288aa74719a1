import { expect, it } from 'vitest';
import { createProperty } from '../../../test/support/factories';
import { createAuditEvent } from '../../../test/support/logFactories';
import { createLogFixtures, listFieldValues } from '../support/logs';
import { setUpBackend } from '../support/testBackend';

setUpBackend();

it('lists who changed what, with old and new values', async () => {
  const { property, getLog } = await createLogFixtures();
  await createAuditEvent(property, { changes: [{ field: 'Relay', oldValue: '1', newValue: '2' }] });

  expect((await getLog('audit')).body.items).toMatchObject([
    {
      actorName: 'Ada Okafor',
      action: 'updated',
      changes: [{ field: 'Relay', oldValue: '1', newValue: '2' }],
    },
  ]);
});

it("omits another organisation's events", async () => {
  const { getLog } = await createLogFixtures();
  await createAuditEvent(await createProperty());

  expect((await getLog('audit/count')).body.rowCount).toBe(0);
});

it('filters by subject type', async () => {
  const { property, getLog } = await createLogFixtures();
  await createAuditEvent(property, { subjectType: 'person' });
  await createAuditEvent(property, { subjectType: 'pin' });

  expect(listFieldValues(await getLog('audit', { subjectType: 'pin' }), 'subjectType')).toEqual([
    'pin',
  ]);
});

it('filters by day in the timezone that most sites use', async () => {
  const { property, getLog, createSecondSiteEntrance } = await createLogFixtures();
  await createSecondSiteEntrance({ name: 'Harbour', timezone: 'Pacific/Auckland' });
  await createSecondSiteEntrance({ name: 'Quay', timezone: 'Pacific/Auckland' });
  await createAuditEvent(property, { at: new Date('2026-01-15T20:00:00Z') });

  expect(listFieldValues(await getLog('audit', { from: '2026-01-16' }), 'timezone')).toEqual([
    'Pacific/Auckland',
  ]);
});
