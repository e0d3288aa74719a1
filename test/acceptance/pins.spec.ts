import { expect, type Page } from '@playwright/test';
import { createMember, createWiredEntrance } from '../support/factories';
import {
  fillField,
  getText,
  openTab,
  pickWallClock,
  pressButton,
  selectOption,
  selectOptions,
} from './actions';
import { test } from './fixtures';

function getTomorrowInLondon() {
  const today = new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/London' });
  return new Date(Date.parse(today) + 86_400_000).toISOString().slice(0, 10);
}

async function fillPinForm(phone: Page, code: string) {
  await openTab(phone, 'People');
  await openTab(phone, 'PINs');
  await phone.getByRole('button', { name: 'New PIN' }).first().click();
  await fillField(phone, 'Code', code);
  await selectOption(phone, 'Person', 'Sam Taylor');
  await selectOptions(phone, 'Entrances', ['Front door']);
}

test.describe('check 8: PIN status', () => {
  test('shows a PIN for tomorrow as scheduled, then as revoked', async ({ openPhone }) => {
    const { property } = await createWiredEntrance();
    const phone = await openPhone(await createMember(property, 'admin'));
    await fillPinForm(phone, '482913');
    await pickWallClock(phone, 'Valid from date', getTomorrowInLondon());

    await pressButton(phone, 'Create PIN');
    await expect(getText(phone, '482913')).toBeVisible();
    await pressButton(phone, 'Done');
    await expect(getText(phone, 'Scheduled')).toBeVisible();

    await pressButton(phone, /Sam Taylor/);
    await pressButton(phone, 'Revoke PIN');
    await pressButton(phone, 'Revoke');
    await expect(getText(phone, 'Revoked')).toBeVisible();
  });
});

test.describe('the keypad', () => {
  test('pulses the relay only for a PIN with a use left', async ({ openPhone, startHardware }) => {
    const { property, controller } = await createWiredEntrance();
    const hardware = await startHardware(controller);
    const phone = await openPhone(await createMember(property, 'admin'));
    await fillPinForm(phone, '482913');
    await fillField(phone, 'Use limit', '1');
    await pressButton(phone, 'Create PIN');
    await pressButton(phone, 'Done');

    expect(await hardware.enterKeypadCode(1, '482914')).toBe(false);
    expect(await hardware.enterKeypadCode(1, '482913')).toBe(true);
    expect(await hardware.enterKeypadCode(1, '482913')).toBe(false);
    expect(hardware.getRelayState(1).pulseCount).toBe(1);
  });

  test("opens for a resident's delivery PIN, and their phone shows the use", async ({
    openPhone,
    startHardware,
  }) => {
    const { property, controller, entrance } = await createWiredEntrance();
    const hardware = await startHardware(controller);
    const phone = await openPhone(
      await createMember(property, 'resident', { entranceIds: [entrance.id] }),
    );
    const adminPhone = await openPhone(await createMember(property, 'admin'));
    await openTab(adminPhone, 'People');
    await pressButton(adminPhone, 'Organisation');
    await adminPhone.getByRole('switch', { name: 'Visitor PINs' }).click();
    await pressButton(adminPhone, 'Save');

    await phone.bringToFront();
    await pressButton(phone, /Visitor PINs/);
    await pressButton(phone, 'New visitor PIN');
    await fillField(phone, 'Who is it for?', 'Groceries');
    await pressButton(phone, 'Create PIN');
    const code = await getText(phone, /^\d{8}$/).innerText();
    await pressButton(phone, 'Done');

    expect(await hardware.enterKeypadCode(1, code)).toBe(true);
    await expect(getText(phone, /Used: /)).toBeVisible();
  });
});
