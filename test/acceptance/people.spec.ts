import { expect, type Page } from '@playwright/test';
import { AccessGrant, GuestInvite } from '../../backend/src/models/grants';
import { createEntrance, createMember, createWiredEntrance } from '../support/factories';
import type { SmtpCatcher } from '../support/SmtpCatcher';
import { fillField, getText, openTab, pressButton, selectOptions } from './actions';
import { test } from './fixtures';

/** Signs in with the address that the first email to `recipient` says to enter. */
async function followSignInInstructions(phone: Page, mailbox: SmtpCatcher, recipient: string) {
  const [, email] = (await mailbox.waitForMail(recipient)).text.match(/enter (\S+@\S+)\./);
  await fillField(phone, 'Email', email);
  await pressButton(phone, 'Email me a code');
  const [code] = (await mailbox.waitForMail(recipient, 1)).text.match(/\d{8}/);
  await fillField(phone, 'Code', code);
  await pressButton(phone, 'Create passkey');
  await pressButton(phone, 'Not now');
}

test.describe('check 9: guest access', () => {
  test('lets a guest open only the granted entrance, until validTo', async ({
    stack,
    openPhone,
    startHardware,
  }) => {
    const { property, controller } = await createWiredEntrance();
    await createEntrance(property, { name: 'Plant room' });
    const hardware = await startHardware(controller);
    const adminPhone = await openPhone(await createMember(property, 'admin'));
    const email = `guest-${property.orgId}@example.com`;

    await openTab(adminPhone, 'People');
    await openTab(adminPhone, 'Guests');
    await adminPhone.getByRole('button', { name: 'Invite guest' }).first().click();
    await fillField(adminPhone, 'Email', email);
    await selectOptions(adminPhone, 'Entrances', ['Front door']);
    await pressButton(adminPhone, 'Send invite');

    const phone = await openPhone();
    await followSignInInstructions(phone, stack.backend.mailbox, email);
    await expect(phone.getByRole('button', { name: /^Unlock / })).toHaveCount(1);
    await expect(getText(adminPhone, 'Accepted')).toBeVisible();
    await pressButton(phone, 'Unlock Front door');
    await expect(getText(phone, 'Door open')).toBeVisible();

    // The form's resolution is a minute, so validTo is moved to the present instead of awaited.
    const invite = await GuestInvite.findOne({ where: { orgId: property.orgId } });
    const { validTo } = await invite.update({ validTo: new Date() });
    await AccessGrant.update({ validTo }, { where: { inviteId: invite.id } });

    // Taps within 3 s reuse the first requestId, and return its result.
    await expect(async () => {
      await pressButton(phone, 'Unlock Front door');
      await expect(
        getText(phone, 'You do not have access to this entrance right now.'),
      ).toBeVisible({ timeout: 3500 });
    }).toPass();
    expect(hardware.getRelayState(1).pulseCount).toBe(1);
  });
});

test("an operator's changes reach a new resident's open app", async ({ stack, openPhone }) => {
  const { property } = await createWiredEntrance();
  const operatorPhone = await openPhone(await createMember(property, 'operator'));
  const email = `nina-${property.orgId}@example.com`;
  await openTab(operatorPhone, 'People');
  await operatorPhone.getByRole('button', { name: 'Add person' }).first().click();
  await fillField(operatorPhone, 'Name', 'Nina Novak');
  await fillField(operatorPhone, 'Email', email);
  await pressButton(operatorPhone, 'Save');
  const phone = await openPhone();
  await followSignInInstructions(phone, stack.backend.mailbox, email);
  await expect(getText(phone, 'No entrances yet — ask your administrator.')).toBeVisible();

  await operatorPhone.bringToFront();
  await pressButton(operatorPhone, /Nina Novak/);
  await selectOptions(operatorPhone, 'Access', ['Front door']);
  await pressButton(operatorPhone, 'Save');
  await expect(getText(phone, 'Front door')).toBeVisible();

  await pressButton(operatorPhone, /Nina Novak/);
  await pressButton(operatorPhone, 'Remove person');
  await pressButton(operatorPhone, 'Remove');
  await expect(phone.getByRole('button', { name: 'Sign in with passkey' })).toBeVisible();
});
