import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { expect, test as baseTest } from '@playwright/test';
import { createTemporaryDatabase } from '../../dev/server/database';
import { findFreePort } from '../support/findFreePort';
import { openTab, pressButton } from './actions';

/** Runs what `npm run dev` runs, on free ports. */
function startDevProcess(databaseUrl: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/index.ts'], {
    env: { PATH: process.env.PATH, DATABASE_URL: databaseUrl, PORT: '0', DEV_PAGE_PORT: '0' },
  });
  return { child, exit: once(child, 'exit') };
}

async function readPageUrl(output: NodeJS.ReadableStream) {
  for await (const line of createInterface(output)) {
    const [, pageUrl] = line.match(/^Foyer is running\. Open (\S+)$/) ?? [];
    if (pageUrl) return pageUrl;
  }
  throw new Error('dev/index.ts exited before it printed the URL of the dev page');
}

function formatSiteTime() {
  return new Date().toLocaleTimeString('en-GB', { timeStyle: 'short', timeZone: 'Europe/London' });
}

const test = baseTest.extend<{ devPageUrl: string }>({
  devPageUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
    async ({}, use) => {
      const database = await createTemporaryDatabase();
      const { child, exit } = startDevProcess(database.url);
      child.stderr.pipe(process.stderr);
      try {
        const pageUrl = await readPageUrl(child.stdout);
        child.stdout.resume();
        await use(pageUrl);
      } finally {
        child.kill('SIGINT');
        await exit;
        await database.dropDatabase();
      }
    },
    { timeout: 180_000 },
  ],
});

test.use({ viewport: { width: 1440, height: 960 }, isMobile: false, hasTouch: false });

test('a newcomer rings Flat 12, answers, unlocks and finds the call', async ({
  devPageUrl,
  page,
}) => {
  test.slow();
  const phone = page.frameLocator('iframe[title="Phone"]');
  const panel = page.getByRole('region', { name: 'Door panel' });
  await page.goto(devPageUrl);
  // Vite bundles the dependencies during the first load.
  await phone.getByRole('button', { name: 'Settings' }).waitFor({ timeout: 180_000 });

  const ringTime = formatSiteTime();
  await pressButton(panel, 'Flat 12');
  await pressButton(phone, 'Answer');
  const answerTime = formatSiteTime();
  await expect(panel).toContainText('Connected');

  await pressButton(phone, 'Unlock');
  await expect(panel).toContainText('pulses: 1');
  await expect(panel).toContainText('Visitor last heard: The door is open');

  await pressButton(phone, 'Hang up');
  await openTab(phone, 'Calls');
  // The seeded history has similar calls, so the time identifies this one.
  const name = new RegExp(`Main lobby .*(${ringTime}|${answerTime}) Flat 12 Unlocked`);
  await expect(phone.getByRole('button', { name }).first()).toBeVisible();
});

test('an unreachable PostgreSQL is reported in one line', async () => {
  const address = `127.0.0.1:${await findFreePort()}`;

  const { child, exit } = startDevProcess(`postgres://foyer:secret@${address}/foyer_dev`);

  expect(await text(child.stderr)).toBe(
    `Cannot connect to PostgreSQL at ${address} as user "foyer" (connect ECONNREFUSED ${address}). ` +
      'Start PostgreSQL, or set DATABASE_URL to a server and a user that may create databases.\n',
  );
  expect(await exit).toEqual([1, null]);
});
