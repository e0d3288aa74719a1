import { expect, type Page } from '@playwright/test';
import { Call } from '../../backend/src/models/calls';
import { AccessEvent } from '../../backend/src/models/logs';
import { getText, pressButton } from './actions';
import { FLAT_DIAL_CODE, test as callTest } from './callFixtures';

const test = callTest.extend<{ phone: Page; watch: Page }>({
  phone: async ({ openPhone, flat }, use) => use(await openPhone(flat.resident)),

  async watch({ context, phone }, use) {
    const watch = await context.newPage();
    await watch.goto(phone.url().replace('phone.html', 'watch.html'));
    await expect(getText(watch, 'No favourites yet')).toBeVisible();
    await use(watch);
  },
});

/** Long-presses the entrance on Home until the watch lists it. */
async function pinFavourite(phone: Page, watch: Page, entranceName: string) {
  await getText(phone, entranceName).hover();
  await phone.mouse.down();
  await expect(getText(watch, entranceName)).toBeVisible();
  await phone.mouse.up();
}

function listAccessEvents({ userId }: { userId: string }) {
  return AccessEvent.findAll({ where: { userId }, raw: true });
}

test.describe('check 12: favourites', () => {
  test('appear on the watch in the order that they were pinned', async ({ phone, watch }) => {
    await pinFavourite(phone, watch, 'Side gate');
    await pinFavourite(phone, watch, 'Front door');

    await expect(watch.getByRole('button')).toHaveText([/Side gate/, /Front door/]);
  });

  test('leave the watch at sign-out', async ({ phone, watch }) => {
    await pinFavourite(phone, watch, 'Front door');

    await pressButton(phone, 'Settings');
    await pressButton(phone, 'Sign out');
    await pressButton(phone, 'Sign out of this phone');

    await expect(getText(watch, 'Signed out')).toBeVisible();
  });
});

test.describe('Unlock on a favourite', () => {
  test.beforeEach(({ phone, watch }) => pinFavourite(phone, watch, 'Front door'));

  test('pulses the relay while the phone app is closed', async ({ phone, watch, flat }) => {
    await phone.evaluate(() => window.closeApp());
    await expect(getText(phone, 'Foyer is closed')).toBeVisible();

    await pressButton(watch, 'Unlock Front door');

    await expect(getText(watch, 'Door open')).toBeVisible();
    expect(flat.hardware.getRelayState(1).pulseCount).toBe(1);
    expect(await listAccessEvents(flat.resident)).toMatchObject([
      { method: 'watch', result: 'granted' },
    ]);
  });

  test('reports a phone that is out of range', async ({ watch }) => {
    await watch.getByLabel('Phone in range').uncheck();

    await pressButton(watch, 'Unlock Front door');

    await expect(
      getText(watch, 'Your phone didn’t respond. Check that it’s nearby.'),
    ).toBeVisible();
  });

  test('does not pulse when the message is delivered 60 s late', async ({ phone, watch, flat }) => {
    // Advances the phone's clock between the watch's ping and its command.
    await phone.evaluate(() => {
      const { watch: transport } = window.previewServices;
      const sendRequest = transport.sendRequest.bind(transport);
      const getActualTime = Date.now;
      transport.sendRequest = (request) =>
        sendRequest(request).finally(() => (Date.now = () => getActualTime() + 60_000));
    });

    await pressButton(watch, 'Unlock Front door');

    await expect(getText(watch, 'That took too long to reach the door. Try again.')).toBeVisible();
    expect(flat.hardware.getRelayState(1).pulseCount).toBe(0);
  });
});

test.describe('the call alert', () => {
  test('unlocks, tells the visitor, stops the other phones and logs the call', async ({
    openPhone,
    watch,
    flat: { hardware, resident, flatmate },
  }) => {
    const flatmatePhone = await openPhone(flatmate);
    hardware.pressCallButton(1, FLAT_DIAL_CODE);
    await expect(getText(flatmatePhone, 'Incoming call')).toBeVisible();

    await pressButton(watch, 'Unlock');

    await Promise.all([
      expect(getText(watch, 'Door open')).toBeVisible(),
      expect(getText(flatmatePhone, 'Answered elsewhere')).toBeVisible(),
    ]);
    await expect
      .poll(() => hardware.getRelayState(1))
      .toMatchObject({ pulseCount: 1, announcements: ['The door is open'], callState: 'idle' });
    expect(await Call.findAll({ where: { answeredBy: resident.userId }, raw: true })).toMatchObject(
      [{ outcome: 'unlocked' }],
    );
    expect(await listAccessEvents(resident)).toMatchObject([{ method: 'watch' }]);
  });

  test("declines for the watch's user only", async ({ openPhone, phone, watch, flat }) => {
    const flatmatePhone = await openPhone(flat.flatmate);
    flat.hardware.pressCallButton(1, FLAT_DIAL_CODE);

    await pressButton(watch, 'Decline');

    await expect(getText(watch, 'No favourites yet')).toBeVisible();
    await expect(getText(phone, 'Incoming call')).toBeHidden();
    await expect(getText(flatmatePhone, 'Incoming call')).toBeVisible();
  });
});
