import { expect, type Page } from '@playwright/test';
import { ALDER_WHARF } from '../../dev/seed/properties';
import type { SimulatedController } from '../../dev/hardware/SimulatedController';
import { getText, openTab, pressButton } from '../acceptance/actions';
import { captureScreen, test } from './fixtures';

const LOBBY_RELAY = 1;
const QUAYSIDE_RELAY = 3;
const RESIDENT_DIAL_CODE = '12';

let hardware: SimulatedController;

/** Stops the page's timers, so that a brief notice remains until it has been captured. */
async function pauseTimers(phone: Page) {
  await phone.clock.pauseAt(Date.now() + 1_000);
}

test.beforeEach(({ sampleHardware }) => {
  hardware = sampleHardware.getController(ALDER_WHARF.serial);
  hardware.setVideoEnabled(true);
  hardware.setRelayOnline(LOBBY_RELAY, true);
});

test.afterEach(() => {
  hardware.hangUp(LOBBY_RELAY);
  hardware.hangUp(QUAYSIDE_RELAY);
});

test('History and detail', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('operator');
  hardware.pressCallButton(LOBBY_RELAY, RESIDENT_DIAL_CODE);
  await expect(getText(phone, /^Ringing now/)).toBeVisible();
  await captureScreen(phone, 'home-live-call');
  await openTab(phone, 'Calls');
  await expect(phone.getByRole('radio', { name: 'Missed' })).toBeVisible();
  await captureScreen(phone, 'call-history');

  await phone
    .getByRole('button', { name: /Unlocked/ })
    .first()
    .click();
  await expect(phone.getByLabel('Snapshot of the visitor')).toBeVisible();
  await captureScreen(phone, 'call-detail');
});

test('Ringing, answered and unlocked', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('resident');
  hardware.pressCallButton(LOBBY_RELAY, RESIDENT_DIAL_CODE);
  await expect(getText(phone, 'Live')).toBeVisible();
  await captureScreen(phone, 'call-ringing');

  await pressButton(phone, 'Answer');
  await expect(getText(phone, 'Hang up')).toBeVisible();
  await captureScreen(phone, 'call-answered');
  await pressButton(phone, 'Zoom in');

  await pauseTimers(phone);
  await pressButton(phone, 'Unlock');
  await expect(getText(phone, 'Door open')).toBeVisible();
  await captureScreen(phone, 'call-door-open');
});

test('A second call on a small phone', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('resident');
  hardware.pressCallButton(LOBBY_RELAY, RESIDENT_DIAL_CODE);
  await phone.setViewportSize({ width: 360, height: 568 });
  await pressButton(phone, 'Answer');
  hardware.pressCallButton(QUAYSIDE_RELAY, RESIDENT_DIAL_CODE);
  await expect(getText(phone, /^Also calling/)).toBeVisible();
  await captureScreen(phone, 'call-waiting');
});

test('Audio only, with a refused unlock', async ({ openPhoneAs }) => {
  hardware.setVideoEnabled(false);
  hardware.setRelayOnline(LOBBY_RELAY, false);
  const phone = await openPhoneAs('resident');
  hardware.pressCallButton(LOBBY_RELAY, RESIDENT_DIAL_CODE);
  await pressButton(phone, 'Answer');
  await expect(getText(phone, 'Audio only')).toBeVisible();
  await pressButton(phone, 'Unlock');
  await expect(phone.getByRole('alert')).toHaveText('Entrance offline');
  await captureScreen(phone, 'call-audio-only');
});

test('Answered elsewhere', async ({ openPhoneAs }) => {
  const otherPhone = await openPhoneAs('flatmate');
  const phone = await openPhoneAs('resident');
  hardware.pressCallButton(LOBBY_RELAY, RESIDENT_DIAL_CODE);
  await expect(getText(phone, 'Live')).toBeVisible();
  await pauseTimers(phone);
  await pressButton(otherPhone, 'Answer');
  await expect(getText(phone, 'Answered elsewhere')).toBeVisible();
  await captureScreen(phone, 'call-answered-elsewhere');
});

test('Reconnecting, then missed', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('resident');
  hardware.pressCallButton(LOBBY_RELAY, RESIDENT_DIAL_CODE);
  await expect(getText(phone, 'Live')).toBeVisible();
  await phone.route('**/media/**', (route) => route.abort());
  await phone.evaluate(() => window.previewServices.connectivity.setNetworkType('cellular'));
  await expect(getText(phone, 'Reconnecting…')).toBeVisible();
  await captureScreen(phone, 'call-reconnecting');

  await pauseTimers(phone);
  hardware.hangUp(LOBBY_RELAY);
  await expect(getText(phone, 'Missed call')).toBeVisible();
  await captureScreen(phone, 'call-missed');
});
