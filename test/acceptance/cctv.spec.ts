import { expect, type Page } from '@playwright/test';
import { AccessGrant } from '../../backend/src/models/grants';
import { createMember, createWiredEntrance } from '../support/factories';
import { linkCamera } from '../support/logFactories';
import { getMediaStatistics } from '../support/previewStack';
import { getText, openTab, pressButton, selectOptions } from './actions';
import { test } from './fixtures';

const HARDWARE_OPTIONS = { cameras: [{ key: 'porch', name: 'Porch' }] };

async function waitForDecodedFrames(phone: Page) {
  await expect
    .poll(async () => (await getMediaStatistics(phone)).decodedFrameCount)
    .toBeGreaterThan(5);
}

function openEntranceDetail(phone: Page) {
  return getText(phone, 'Front door').click();
}

test.describe('CCTV', () => {
  test('decodes live video, and stops the stream when the screen is left', async ({
    openPhone,
    startHardware,
  }) => {
    const { property, controller } = await createWiredEntrance();
    const hardware = await startHardware(controller, HARDWARE_OPTIONS);
    const phone = await openPhone(await createMember(property, 'operator'));
    await pressButton(phone, 'CCTV');
    await pressButton(phone, 'Porch, Riverside');
    await waitForDecodedFrames(phone);

    await pressButton(phone, 'Back');

    await expect.poll(() => hardware.getState().cameras).toMatchObject([{ isStreaming: false }]);
  });

  test('replaces the still with a message when the camera goes offline', async ({
    openPhone,
    startHardware,
  }) => {
    const { property, controller } = await createWiredEntrance();
    const hardware = await startHardware(controller, HARDWARE_OPTIONS);
    const phone = await openPhone(await createMember(property, 'admin'));
    await pressButton(phone, 'CCTV');
    await expect(phone.getByTestId('camera-still').first()).toBeVisible();

    hardware.setCameraOnline('porch', false);

    await expect(getText(phone, 'Camera offline')).toBeVisible({ timeout: 30_000 });
  });

  test('streams a camera that an admin linked to a resident, until their access ends', async ({
    openPhone,
    startHardware,
  }) => {
    const { property, controller, entrance } = await createWiredEntrance();
    const hardware = await startHardware(controller, HARDWARE_OPTIONS);
    const resident = await createMember(property, 'resident', { entranceIds: [entrance.id] });
    const adminPhone = await openPhone(await createMember(property, 'admin'));
    await pressButton(adminPhone, 'CCTV');
    await pressButton(adminPhone, 'Porch, Riverside');
    await pressButton(adminPhone, 'Edit camera');
    await selectOptions(adminPhone, 'Entrances', ['Front door']);
    await pressButton(adminPhone, 'Save');
    await expect(getText(adminPhone, 'Live')).toBeVisible();
    await pressButton(adminPhone, 'Back');
    const phone = await openPhone(resident);
    await openEntranceDetail(phone);
    await waitForDecodedFrames(phone);

    await AccessGrant.update(
      { validTo: new Date() },
      { where: { membershipId: resident.membershipId } },
    );

    await expect.poll(() => hardware.getState().cameras).toMatchObject([{ isStreaming: false }]);
    await expect(phone.locator('video')).toHaveCount(0);
  });

  test("shows an unlock's capture full screen", async ({ stack, openPhone, startHardware }) => {
    const { property, controller, entrance } = await createWiredEntrance();
    await startHardware(controller, HARDWARE_OPTIONS);
    await linkCamera(entrance, 'porch');
    const phone = await openPhone(await createMember(property, 'operator'));
    await pressButton(phone, 'Unlock Front door');
    await expect(getText(phone, 'Door open')).toBeVisible();
    await stack.backend.context.backgroundTasks.waitUntilIdle();

    await pressButton(phone, 'Logs');
    await openTab(phone, 'Camera captures');
    await pressButton(phone, /Porch/);

    await expect(phone.getByLabel('Capture at Front door')).toBeVisible();
  });
});
