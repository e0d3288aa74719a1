import { expect } from '@playwright/test';
import { fillField, getText, pressButton } from '../acceptance/actions';
import { captureScreen, test } from './fixtures';

test('Sign-in, set-up and app lock', async ({ stack, openPhone }) => {
  const phone = await openPhone();
  await expect(getText(phone, 'Foyer')).toBeVisible();
  await captureScreen(phone, 'sign-in');

  await fillField(phone, 'Email', 'hannah@example.com');
  await pressButton(phone, 'Email me a code');
  const [code] = (await stack.backend.mailbox.waitForMail('hannah@example.com')).text.match(
    /\d{8}/,
  );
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
