import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { ALDER_WHARF } from '../../dev/seed/properties';
import { getText, pressButton } from '../acceptance/actions';
import { test } from './fixtures';

const OUTPUT_PATH = fileURLToPath(new URL('../../docs/screenshots/watch.png', import.meta.url));
const WATCH_AREA = { x: 65, y: 0, width: 260, height: 360 };

test('watch', async ({ openPhoneAs, context, sampleHardware }) => {
  const phone = await openPhoneAs('resident');
  const watch = await context.newPage();
  const images: Buffer[] = [];

  async function captureWatch(expectedText: string | RegExp) {
    await expect(getText(watch, expectedText)).toBeVisible();
    images.push(await watch.screenshot({ clip: WATCH_AREA }));
  }

  await watch.goto(phone.url().replace('phone.html', 'watch.html'));
  await captureWatch('Car park');
  sampleHardware.getController(ALDER_WHARF.serial).pressCallButton(1, '12');
  await captureWatch(/Incoming call/);
  await pressButton(watch, 'Unlock');
  await captureWatch('Door open');
  await watch.getByLabel('Phone in range').uncheck();
  await pressButton(watch, 'Unlock Car park');
  await captureWatch('OK');

  await sharp(images, { join: { across: images.length } }).toFile(OUTPUT_PATH);
});
