import { expect } from '@playwright/test';
import { getText, openTab, pressButton } from '../acceptance/actions';
import { captureScreen, test } from './fixtures';

test('Sites and its forms', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('admin');
  await openTab(phone, 'Sites');
  await pressButton(phone, /^Alder Wharf/);
  await captureScreen(phone, 'sites');

  await pressButton(phone, 'Edit Bristol homes');
  await captureScreen(phone, 'building-group-form');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Edit Alder Wharf');
  await captureScreen(phone, 'site-form');
  await pressButton(phone, 'Timezone');
  await phone.getByRole('dialog').getByRole('searchbox').fill('central europe');
  await captureScreen(phone, 'site-timezone');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Add entrance group');
  await captureScreen(phone, 'entrance-group-form');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Edit North Block');
  await pressButton(phone, 'Delete building');
  await pressButton(phone, 'Delete');
  await expect(getText(phone, /cannot be deleted/)).toBeVisible();
  await captureScreen(phone, 'building-form');
});

test('Units', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('admin');
  await openTab(phone, 'Sites');
  await phone.getByRole('searchbox', { name: 'Search sites' }).fill('north');
  await phone
    .getByRole('button', { name: /^\d+ units$/ })
    .first()
    .click();
  await captureScreen(phone, 'units');

  await pressButton(phone, /^Flat 12/);
  await captureScreen(phone, 'unit-form');
});

test('Entrance form', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('admin');
  await pressButton(phone, /^Car park/);
  await pressButton(phone, 'Edit');
  await expect(getText(phone, 'Relay 4')).toBeVisible();
  await captureScreen(phone, 'entrance-form');

  await getText(phone, 'Delete entrance').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'entrance-form-location');
});
