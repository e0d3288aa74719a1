import { expect } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/seed/people';
import { fillField, getText, pressButton } from '../acceptance/actions';
import { captureScreen, test } from './fixtures';

test('Sign-in, set-up and app lock', async ({ stack, openPhone }) => {
  const phone = await openPhone();
  await expect(getText(phone, 'Foyer')).toBeVisible();
  await captureScreen(phone, 'sign-in');

  await fillField(phone, 'Email', 'hannah@example.com');
  await pressButton(phone, 'Email me a code');
  const code = await waitForCode(stack, 'hannah@example.com');
  await captureScreen(phone, 'sign-in-code');

  await fillField(phone, 'Code', code);
  await phone.evaluate(() => {
    window.previewServices.permissions.requirements
      .set('microphone', false)
      .set('batteryExemption', false);
  });
  await pressButton(phone, 'Create passkey');
  await expect(getText(phone, 'Never miss a visitor')).toBeVisible();
  await captureScreen(phone, 'setup-permissions');

  await pressButton(phone, 'Continue');
  await expect(getText(phone, 'Background use')).toBeVisible();
  await captureScreen(phone, 'setup-ring-settings');

  await pressButton(phone, 'Done');
  await expect(getText(phone, 'Not now')).toBeVisible();
  await captureScreen(phone, 'setup-quick-unlock');

  await pressButton(phone, 'Turn on quick unlock');
  await expect(getText(phone, 'Hello, Hannah')).toBeVisible();
  await phone.evaluate(() => (window.previewServices.biometrics.verificationResult = 'cancelled'));
  await setVisibility(phone, 'hidden');
  await phone.clock.setSystemTime(Date.now() + 120_000);
  await setVisibility(phone, 'visible');
  await expect(getText(phone, 'Foyer is locked')).toBeVisible();
  await captureScreen(phone, 'app-lock');
});

test('Replacing a phone', async ({ stack, openPhone }) => {
  const phone = await openPhone();
  const { email } = TEST_LOGINS.engineer;
  await fillField(phone, 'Email', email);
  await pressButton(phone, 'Email me a code');
  await fillField(phone, 'Code', await waitForCode(stack, email));
  await pressButton(phone, 'Create passkey');
  await pressButton(phone, 'Not now');
  await expect(getText(phone, 'Replacing a phone?')).toBeVisible();
  await captureScreen(phone, 'setup-other-phones');
});

async function waitForCode(stack, email) {
  return (await stack.backend.mailbox.waitForMail(email)).text.match(/\d{8}/)[0];
}

function setVisibility(phone, visibilityState) {
  return phone.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('Settings', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('resident');
  await pressButton(phone, 'Settings');
  await captureScreen(phone, 'settings');

  await pressButton(phone, 'Phones and passkeys');
  await captureScreen(phone, 'phones-and-passkeys');

  await pressButton(phone, 'Back');
  await phone.evaluate(() =>
    window.previewServices.permissions.requirements.set('batteryExemption', false),
  );
  await setVisibility(phone, 'visible');
  await pressButton(phone, /Notification check/);
  await captureScreen(phone, 'notification-check');
});
