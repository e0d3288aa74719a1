import { expect, type Page } from '@playwright/test';
import { User } from '../../backend/src/models/accounts';
import { Call, CallRecipient } from '../../backend/src/models/calls';
import { createMember, createWiredEntrance } from '../support/factories';
import { fillField, getText, openTab, pickWallClock, pressButton, selectOptions } from './actions';
import { test } from './fixtures';
import { chooseImportFile } from './importActions';

const PIN_CODE = '482913';

const FLAT_LINES = Array.from({ length: 200 }, (_, index) => index + 1).map(
  (flat) => `Tenant ${flat},tenant${flat}@flats.example.com,Block A,Flat ${flat},Residents,,`,
);

async function createEntranceGroup(phone: Page) {
  await openTab(phone, 'Sites');
  await pressButton(phone, 'Add entrance group');
  await fillField(phone, 'Name', 'Residents');
  await selectOptions(phone, 'Entrances', ['Front door']);
  await pressButton(phone, 'Save');
}

async function importPeople(phone: Page, lines: string[], confirmLabel: string) {
  await pressButton(phone, 'Import people');
  await chooseImportFile(phone, lines);
  await pressButton(phone, confirmLabel);
  await pressButton(phone, 'Done');
}

async function createPin(phone: Page, personName: string) {
  await openTab(phone, 'PINs');
  await phone.getByRole('button', { name: 'New PIN' }).first().click();
  await fillField(phone, 'Code', PIN_CODE);
  await pressButton(phone, 'Person');
  await phone
    .getByRole('dialog')
    .getByLabel(/^Search/)
    .fill(personName);
  await phone.getByRole('radio', { name: personName }).click();
  await selectOptions(phone, 'Entrances', ['Front door']);
  await pressButton(phone, 'Create PIN');
  await pressButton(phone, 'Done');
}

async function setMoveOutDate(phone: Page, personName: string, date: string) {
  await phone.getByRole('tablist', { name: 'List' }).getByRole('tab', { name: 'People' }).click();
  await phone.getByLabel(/^Search by name/).fill(personName);
  await pressButton(phone, new RegExp(personName));
  await pickWallClock(phone, 'Move-out date', date);
  await pressButton(phone, 'Save');
}

async function findUser(email: string) {
  return { email, userId: (await User.findOne({ where: { email } })).id };
}

async function listLatestRecipientIds(orgId: string) {
  const call = await Call.findOne({ where: { orgId }, order: [['startedAt', 'DESC']] });
  const recipients = await CallRecipient.findAll({ where: { callId: call.id } });
  return recipients.map((recipient) => recipient.userId);
}

test('a manager imports 200 flats and replaces the tenant of one', async ({
  openPhone,
  startHardware,
}) => {
  test.slow();
  const { property, controller } = await createWiredEntrance();
  const hardware = await startHardware(controller);
  const managerPhone = await openPhone(await createMember(property, 'admin'));

  await test.step('the manager imports the flats and gives a tenant a PIN', async () => {
    await createEntranceGroup(managerPhone);
    await openTab(managerPhone, 'People');
    await importPeople(managerPhone, FLAT_LINES, 'Import 200 rows');
    await createPin(managerPhone, 'Tenant 137');
    expect(await hardware.enterKeypadCode(1, PIN_CODE)).toBe(true);
  });

  const tenant = await findUser('tenant137@flats.example.com');
  const tenantPhone = await openPhone(tenant);
  await test.step('a call to the flat rings only its tenant', async () => {
    hardware.pressCallButton(1, '137');
    await pressButton(tenantPhone, 'Decline');
    await openTab(tenantPhone, 'Calls');
    await expect(getText(tenantPhone, /Flat 137/)).toBeVisible();
    expect(await listLatestRecipientIds(property.orgId)).toEqual([tenant.userId]);
  });

  await test.step('moving out ends the access and the PIN', async () => {
    await openTab(tenantPhone, 'Home');
    await setMoveOutDate(managerPhone, 'Tenant 137', '2025-12-31');
    await expect(getText(tenantPhone, /ended/)).toBeVisible();
    expect(await hardware.enterKeypadCode(1, PIN_CODE)).toBe(false);
    expect(hardware.getRelayState(1).pulseCount).toBe(1);
  });

  await test.step('the newcomer sees no earlier call, and only they are rung', async () => {
    await importPeople(
      managerPhone,
      ['Nina Novak,nina@flats.example.com,Block A,137,Residents,2026-01-01,'],
      'Import 1 row',
    );
    const newcomer = await findUser('nina@flats.example.com');
    const newcomerPhone = await openPhone(newcomer);
    await openTab(newcomerPhone, 'Calls');
    await expect(getText(newcomerPhone, 'No calls yet')).toBeVisible();

    hardware.pressCallButton(1, '137');
    await expect(newcomerPhone.getByRole('button', { name: 'Decline', exact: true })).toBeVisible();
    expect(await listLatestRecipientIds(property.orgId)).toEqual([newcomer.userId]);
  });
});
