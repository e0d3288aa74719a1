import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { seedDatabase } from '../../dev/seed';
import { TEST_LOGINS } from '../../dev/seed/people';
import { SampleHardware } from '../../dev/server/sampleHardware';
import { test as acceptanceTest } from '../acceptance/fixtures';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../docs/screenshots', import.meta.url));
const NARROW_WIDTH = 320;
const TRANSITION_DURATION_MS = 350;

interface TestFixtures {
  /** Opens the app as one of the seeded test logins. */
  openPhoneAs(login: keyof typeof TEST_LOGINS): Promise<Page>;
}

export const test = acceptanceTest.extend<TestFixtures, { sampleHardware: SampleHardware }>({
  sampleHardware: [
    async ({ stack: { backend } }, use) => {
      await seedDatabase(backend.context);
      const hardware = new SampleHardware(backend.url, backend.context.logger);
      await hardware.start();
      await use(hardware);
      await hardware.dispose();
    },
    { scope: 'worker', auto: true },
  ],

  async openPhoneAs({ stack, context }, use) {
    await use(async (login) => {
      const page = await context.newPage();
      await page.goto(`${stack.previewUrl}/phone.html?login=${TEST_LOGINS[login].email}`);
      await page.getByRole('button', { name: 'Settings' }).waitFor();
      return page;
    });
  },
});

async function takeScreenshot(page: Page, colorScheme: 'light' | 'dark', width: number) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ ...page.viewportSize(), width });
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  return page.screenshot();
}

/** Writes the light and dark screenshots, and a review sheet that adds the narrowest phone. */
export async function captureScreen(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  const { width } = page.viewportSize();
  const narrow = await takeScreenshot(page, 'light', NARROW_WIDTH);
  const dark = await takeScreenshot(page, 'dark', width);
  const light = await takeScreenshot(page, 'light', width);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(light)
    .png({ palette: true, effort: 3 })
    .toFile(`${OUTPUT_DIRECTORY}/${name}-light.png`);
  await sharp(dark)
    .png({ palette: true, effort: 3 })
    .toFile(`${OUTPUT_DIRECTORY}/${name}-dark.png`);
  await sharp([light, dark, narrow], { join: { across: 3, shim: 16, background: 'grey' } }).toFile(
    `${test.info().project.outputDir}/${name}.png`,
  );
}
