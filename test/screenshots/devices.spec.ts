import { formatControllerLabel } from '@foyer/contract/controllerLabel';
import { expect } from '@playwright/test';
import { renderLabelPng } from '../../backend/src/cli/labelImage';
import { CLAIM_CODE, UNCLAIMED_SERIAL } from '../../dev/seed/properties';
import { getText, openTab, pressButton } from '../acceptance/actions';
import { captureScreen, test } from './fixtures';

test('Devices', async ({ openPhoneAs, sampleHardware }) => {
  const phone = await openPhoneAs('admin');
  await openTab(phone, 'Devices');
  sampleHardware.getController('FC-1001').setDoorOpen(2, true);
  await sampleHardware.getController('FC-1003').stop();
  await expect(getText(phone, 'Alarm')).toBeVisible();
  await captureScreen(phone, 'devices');

  await pressButton(phone, /^FC-1001/);
  await expect(getText(phone, 'Door forced open').first()).toBeVisible();
  await captureScreen(phone, 'device-detail');
  sampleHardware.getController('FC-1001').setDoorOpen(2, false);
  await sampleHardware.start();

  await pressButton(phone, 'Run test');
  await captureScreen(phone, 'device-run-test');

  await pressButton(phone, 'Test without unlocking');
  await expect(getText(phone, 'Emailed to reports@example.com')).toBeVisible();
  await captureScreen(phone, 'test-report');
});

test('Add device', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('engineer');
  await openTab(phone, 'Devices');
  await pressButton(phone, 'Add device');
  await captureScreen(phone, 'add-device');

  const buffer = await renderLabelPng(
    formatControllerLabel({ serial: UNCLAIMED_SERIAL, claimCode: CLAIM_CODE }),
  );
  await phone
    .getByLabel('QR code image')
    .setInputFiles({ name: 'label.png', mimeType: 'image/png', buffer });
  await expect(getText(phone, UNCLAIMED_SERIAL)).toBeVisible();
  await captureScreen(phone, 'confirm-device');
});
