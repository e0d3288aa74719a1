import { expect } from '@playwright/test';
import {
  fillField,
  getText,
  openTab,
  pickWallClock,
  pressButton,
  selectOption,
  selectOptions,
} from '../acceptance/actions';
import { captureScreen, test } from './fixtures';

test('People', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('admin');
  await openTab(phone, 'People');
  await expect(getText(phone, 'Aisha Rahman')).toBeVisible();
  await captureScreen(phone, 'people');

  await pressButton(phone, /Aisha Rahman/);
  await expect(getText(phone, 'Flat 3')).toBeVisible();
  await captureScreen(phone, 'person-form');

  await phone
    .getByRole('button', { name: /At any time/ })
    .first()
    .click();
  await pickWallClock(phone, 'Valid to date', '2030-09-30');
  await phone.getByRole('switch', { name: 'Weekly schedule' }).click();
  await getText(phone, 'Weekly schedule').evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(phone, 'person-schedule');
});

test('PINs', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('admin');
  await openTab(phone, 'People');
  await openTab(phone, 'PINs');
  await expect(getText(phone, 'Scheduled')).toBeVisible();
  await captureScreen(phone, 'pins');

  await pressButton(phone, /^Grocery delivery/);
  await captureScreen(phone, 'pin-details');
  await pressButton(phone, 'Close');

  await pressButton(phone, 'New PIN');
  await fillField(phone, 'Code', '61830492');
  await selectOption(phone, 'Person', 'Connor');
  await selectOptions(phone, 'Entrances', ['Main lobby', 'Bin store']);
  await captureScreen(phone, 'pin-form');

  await pressButton(phone, 'Create PIN');
  await expect(getText(phone, 'PIN created')).toBeVisible();
  await captureScreen(phone, 'pin-created');
});

test('Guests', async ({ stack, openPhoneAs }) => {
  stack.backend.mailbox.refusedRecipients.add('ines@example.com');
  const phone = await openPhoneAs('admin');
  await openTab(phone, 'People');
  await openTab(phone, 'Guests');
  await pressButton(phone, 'Invite guest');
  await fillField(phone, 'Email', 'ines@example.com');
  await fillField(phone, 'Name', 'Inês Albuquerque-Montgomery');
  await selectOptions(phone, 'Entrances', ['Main lobby', 'Car park']);
  await captureScreen(phone, 'guest-form');

  await pressButton(phone, 'Send invite');
  await expect(getText(phone, 'Retry')).toBeVisible();
  await expect(getText(phone, 'Sending the invite')).toBeHidden();
  await captureScreen(phone, 'guests');

  await pressButton(phone, /Gabriel Silva/);
  await captureScreen(phone, 'guest-details');
});

test('Visitor PINs', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('resident');
  await pressButton(phone, /Visitor PINs/);
  await expect(getText(phone, 'Grocery delivery')).toBeVisible();
  await captureScreen(phone, 'visitor-pins');

  await pressButton(phone, 'New visitor PIN');
  await captureScreen(phone, 'visitor-pin-form');
});

test('Organisation', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('admin');
  await openTab(phone, 'People');
  await pressButton(phone, 'Organisation');
  await expect(getText(phone, 'Keep images for')).toBeVisible();
  await captureScreen(phone, 'organisation');
});
