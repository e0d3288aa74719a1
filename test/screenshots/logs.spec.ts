import { expect } from '@playwright/test';
import { getText, openTab, pressButton } from '../acceptance/actions';
import { captureScreen, test } from './fixtures';

test('Logs', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('admin');
  await pressButton(phone, 'Logs');
  await expect(getText(phone, /\d events$/)).toBeVisible();
  await captureScreen(phone, 'logs-access');

  await openTab(phone, 'Audit');
  await expect(getText(phone, /\d changes?$/)).toBeVisible();
  await captureScreen(phone, 'logs-audit');

  await openTab(phone, 'Camera captures');
  await expect(phone.getByLabel('Capture', { exact: true }).first()).toBeVisible();
  await captureScreen(phone, 'logs-captures');

  await phone.getByLabel('Capture', { exact: true }).first().click();
  await expect(phone.getByLabel(/^Capture at/)).toBeVisible();
  await captureScreen(phone, 'capture');
});

test('Log filters and export', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('admin');
  await pressButton(phone, 'Logs');
  await pressButton(phone, 'Filters');
  await phone.getByRole('radio', { name: 'Yesterday' }).click();
  await captureScreen(phone, 'logs-filters');

  // The request stays pending, so that the progress card remains visible.
  await phone.route('**/logs/access/export*', () => {});
  await pressButton(phone, 'Apply');
  await pressButton(phone, 'Export');
  await expect(getText(phone, /downloaded$/)).toBeVisible();
  await captureScreen(phone, 'logs-export');
});

test('CCTV', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('admin');
  await pressButton(phone, 'CCTV');
  await expect(phone.getByTestId('camera-still').first()).toBeVisible();
  await expect(getText(phone, 'Connecting…')).toHaveCount(0);
  await captureScreen(phone, 'cctv');

  await pressButton(phone, /^Car park, /);
  await expect(getText(phone, 'Live')).toBeVisible();
  await captureScreen(phone, 'cctv-live');

  await pressButton(phone, 'Edit camera');
  await captureScreen(phone, 'camera-form');
});

test('Entrance detail with its camera', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('guest');
  await getText(phone, 'Main lobby').click();
  await expect(getText(phone, 'Live')).toBeVisible();
  await captureScreen(phone, 'entrance-detail');

  await pressButton(phone, 'Full screen');
  await expect(phone.getByRole('heading', { name: 'Main lobby' })).toBeVisible();
  await expect(getText(phone, 'Live')).toBeVisible();
  await captureScreen(phone, 'entrance-camera');
});
