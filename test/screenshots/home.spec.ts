import { expect } from '@playwright/test';
import { getText } from '../acceptance/actions';
import { captureScreen, test } from './fixtures';

for (const [login, expectedText] of [
  ['resident', 'Favourites'],
  ['admin', 'All sites'],
  ['guest', 'Main lobby'],
  ['engineer', 'No entrances yet — ask your administrator.'],
] as const) {
  test(`Home as ${login}`, async ({ openPhoneAs }) => {
    const phone = await openPhoneAs(login);
    await expect(getText(phone, expectedText)).toBeVisible();
    await captureScreen(phone, `home-${login}`);
  });
}

test('Home while offline', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('resident');
  await expect(getText(phone, 'Favourites')).toBeVisible();
  await phone.evaluate(() => window.previewServices.connectivity.setNetworkType('none'));
  await expect(getText(phone, 'Offline')).toBeVisible();
  await captureScreen(phone, 'home-offline');
});
