import { expect } from '@playwright/test';
import { createEntrance, createMember, createProperty } from '../support/factories';
import { fillField, getText, pressButton } from './actions';
import { test } from './fixtures';

test('a new resident enrols with an emailed code, signs out, and signs in with the passkey', async ({
  stack,
  openPhone,
}) => {
  const property = await createProperty();
  const entrance = await createEntrance(property);
  const { email } = await createMember(property, 'resident', { entranceIds: [entrance.id] });
  const phone = await openPhone();

  await fillField(phone, 'Email', email);
  await pressButton(phone, 'Email me a code');
  const [code] = (await stack.backend.mailbox.waitForMail(email)).text.match(/\d{8}/);
  await fillField(phone, 'Code', code);
  await pressButton(phone, 'Create passkey');
  await pressButton(phone, 'Not now');

  await pressButton(phone, 'Settings');
  await pressButton(phone, 'Sign out');
  await pressButton(phone, 'Sign out of this phone');

  await fillField(phone, 'Email', email);
  await pressButton(phone, 'Sign in with passkey');
  await pressButton(phone, 'Not now');
  await expect(getText(phone, 'Front door')).toBeVisible();
});
