import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import dayjs from 'dayjs';
import { createEntrance, createMember, createProperty } from '../support/factories';
import { createAccessEvents } from '../support/logFactories';
import { getText, pickWallClock, pressButton } from './actions';
import { test } from './fixtures';

/** 251 events on 15 January in Sydney, and one just outside each end of that day. */
async function createAdminWithEvents() {
  const property = await createProperty({ timezone: 'Australia/Sydney' });
  const dayStart = dayjs('2026-01-15T00:00:00+11:00');
  await createAccessEvents(await createEntrance(property), [
    { userName: 'Previous day', at: dayStart.subtract(1, 'second').toDate() },
    ...Array.from({ length: 251 }, (_item, index) => ({
      userName: `Resident ${index + 1}`,
      at: dayStart.add(index * 5, 'minutes').toDate(),
    })),
    { userName: 'Next day', at: dayStart.add(24, 'hours').toDate() },
  ]);
  return createMember(property, 'admin');
}

async function exportRows(phone: Page) {
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    pressButton(phone, 'Export'),
  ]);
  return parse(await readFile(await download.path()), { bom: true, columns: true });
}

test.describe('check 11: export', () => {
  test("exports all of one day's 251 rows although the list has loaded one page", async ({
    openPhone,
  }) => {
    const phone = await openPhone(await createAdminWithEvents());
    await pressButton(phone, 'Logs');
    await pressButton(phone, 'Filters');
    await pickWallClock(phone, 'First day', '2026-01-15');
    await pickWallClock(phone, 'Last day', '2026-01-15');
    await pressButton(phone, 'Apply');
    await expect(getText(phone, '251 events')).toBeVisible();

    const rows = await exportRows(phone);

    expect(rows).toHaveLength(251);
    expect(rows.at(-1)).toMatchObject({
      Time: '2026-01-15 00:00:00+11:00',
      Person: 'Resident 1',
      Result: 'Granted',
    });
  });

  test('scrolls the list through every page to the oldest row', async ({ openPhone }) => {
    const phone = await openPhone(await createAdminWithEvents());
    await pressButton(phone, 'Logs');
    await getText(phone, 'Next day').hover();

    await expect(async () => {
      await phone.mouse.wheel(0, 10_000);
      await expect(getText(phone, 'Previous day')).toBeVisible({ timeout: 200 });
    }).toPass();
  });
});
