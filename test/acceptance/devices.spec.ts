import { expect, type Page } from '@playwright/test';
import QRCode from 'qrcode';
import { Controller } from '../../backend/src/models/devices';
import { createMember, createProperty, createWiredEntrance } from '../support/factories';
import { runCli } from '../support/runCli';
import { getText, openTab, pressButton, selectOption } from './actions';
import { test } from './fixtures';

async function scanImage(phone: Page, imagePath: string) {
  await openTab(phone, 'Devices');
  await pressButton(phone, 'Add device');
  await phone.getByLabel('QR code image').setInputFiles(imagePath);
}

test.describe('check 2: device claim', () => {
  test("lists the controller of the CLI's label image as online", async ({
    stack,
    openPhone,
    startHardware,
  }) => {
    const labelFile = test.info().outputPath('label.png');
    const { stdout } = await runCli(stack.backend.context.config.DATABASE_URL, [
      'provision-controller',
      '--serial=FC-7001',
      '--model=Connector',
      `--label-file=${labelFile}`,
    ]);
    await startHardware(JSON.parse(stdout));
    const property = await createProperty();
    await createProperty({ orgId: property.orgId, name: 'Old Mill' });
    const phone = await openPhone(await createMember(property, 'admin'));

    await scanImage(phone, labelFile);
    await expect(getText(phone, 'FC-7001')).toBeVisible();
    await selectOption(phone, 'Site', 'Old Mill');
    await pressButton(phone, 'Add to site');

    await expect(phone.getByRole('button', { name: /^FC-7001 Old Mill .* Online$/ })).toBeVisible();
  });
});

test.describe('check 3: unknown label', () => {
  test('rejects another QR code and creates nothing', async ({ openPhone }) => {
    const imagePath = test.info().outputPath('menu.png');
    await QRCode.toFile(imagePath, 'https://example.com/menu');
    const phone = await openPhone(await createMember(await createProperty(), 'admin'));
    const initialCount = await Controller.count();

    await scanImage(phone, imagePath);

    await expect(getText(phone, 'Not a controller label')).toBeVisible();
    expect(await Controller.count()).toBe(initialCount);
  });
});

test.describe('check 10: resident scope', () => {
  test('shows a resident no management tabs', async ({ openPhone }) => {
    const phone = await openPhone(await createMember(await createProperty(), 'resident'));

    await expect(phone.getByRole('tab')).toHaveText([/Home$/, /Calls$/]);
  });

  test('shows an admin the Sites, People and Devices tabs', async ({ openPhone }) => {
    const phone = await openPhone(await createMember(await createProperty(), 'admin'));

    await expect(phone.getByRole('tab')).toHaveText([
      /Home$/,
      /Calls$/,
      /Sites$/,
      /People$/,
      /Devices$/,
    ]);
  });
});

test.describe("an engineer's device screen", () => {
  async function openDevice(openPhone, startHardware) {
    const { property, controller } = await createWiredEntrance();
    const hardware = await startHardware(controller);
    const phone = await openPhone(await createMember(property, 'engineer'));
    await openTab(phone, 'Devices');
    await pressButton(phone, /^FC-/);
    return { phone, hardware };
  }

  test('shows a forced door and its clearing live', async ({ openPhone, startHardware }) => {
    const { phone, hardware } = await openDevice(openPhone, startHardware);
    await openTab(phone, 'Alarms');
    await expect(getText(phone, 'No alarms')).toBeVisible();

    hardware.setDoorOpen(1, true);
    await expect(getText(phone, 'Door forced open')).toBeVisible();
    await expect(getText(phone, 'Alarm')).toBeVisible();

    hardware.setDoorOpen(1, false);
    await expect(getText(phone, 'Online')).toBeVisible();
  });

  test('runs a test that pulses only the assigned relay', async ({ openPhone, startHardware }) => {
    const { phone, hardware } = await openDevice(openPhone, startHardware);

    await pressButton(phone, 'Run test');
    await pressButton(phone, 'Test and unlock 1 entrance');

    await expect(getText(phone, 'Test passed')).toBeVisible();
    await expect(getText(phone, /^Emailed to reports-/)).toBeVisible();
    expect(hardware.getState().relays).toMatchObject([{ pulseCount: 1 }, { pulseCount: 0 }]);
  });
});
