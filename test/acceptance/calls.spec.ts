import { expect, type Page } from '@playwright/test';
import { Call } from '../../backend/src/models/calls';
import { getMediaStatistics } from '../support/previewStack';
import { getText, openTab, pressButton } from './actions';
import { expectLiveVideo, expectTwoWayAudio, FLAT_DIAL_CODE, test } from './callFixtures';

async function closeApp(phone: Page) {
  await phone.waitForFunction(() => window.previewServices.pushGateway.pushToken);
  await phone.evaluate(() => window.closeApp());
  await expect(getText(phone, 'Foyer is closed')).toBeVisible();
  expect(await phone.evaluate(() => window.isAppRunning)).toBe(false);
}

function getSnapshot(phone: Page) {
  return phone.getByLabel('Snapshot of the visitor');
}

test.describe('check 4: call from a closed app', () => {
  test('wakes the phone, and connects video and two-way audio', async ({ openPhone, flat }) => {
    const phone = await openPhone(flat.resident);
    await closeApp(phone);

    flat.hardware.pressCallButton(1, FLAT_DIAL_CODE);
    await pressButton(phone, 'Answer');

    await expectLiveVideo(phone);
    await expectTwoWayAudio(phone, flat.hardware);
    await pressButton(phone, 'Hang up');
    await expect(getText(phone, 'Foyer is closed')).toBeVisible();
  });

  test('leaves a missed-call notification that opens the call', async ({ openPhone, flat }) => {
    const phone = await openPhone(flat.resident);
    await closeApp(phone);
    flat.hardware.pressCallButton(1, FLAT_DIAL_CODE);
    await expect(getText(phone, 'Incoming call')).toBeVisible();

    flat.hardware.hangUp(1);
    await pressButton(phone, 'Missed call Front door');

    await expect(getText(phone, 'Missed')).toBeVisible();
    await expect(getSnapshot(phone)).toBeVisible();
  });
});

test.describe('check 5: unlock in call', () => {
  test('pulses the relay, tells the visitor and logs the call', async ({ openPhone, flat }) => {
    const { hardware, resident } = flat;
    const phone = await openPhone(resident);

    await test.step('video but no audio flows before Answer', async () => {
      hardware.pressCallButton(1, FLAT_DIAL_CODE);
      await expect(getText(phone, 'Live')).toBeVisible();
      await expectLiveVideo(phone);
      expect((await getMediaStatistics(phone)).audioPacketCount).toBe(0);
      expect(hardware.getRelayState(1).audioPacketCount).toBe(0);
    });

    await test.step('audio flows both ways after Answer', async () => {
      await pressButton(phone, 'Answer');
      await expectTwoWayAudio(phone, hardware);
    });

    await test.step('Unlock pulses the relay and plays the announcement', async () => {
      await pressButton(phone, 'Unlock');
      await expect(getText(phone, 'Door open')).toBeVisible();
      await expect
        .poll(() => hardware.getRelayState(1))
        .toMatchObject({ pulseCount: 1, announcements: ['The door is open'] });
    });

    await test.step('the history has the call with its snapshot', async () => {
      await pressButton(phone, 'Hang up');
      await expect.poll(() => hardware.getRelayState(1).callState).toBe('idle');
      await openTab(phone, 'Calls');
      await pressButton(phone, /Front door.*Unlocked/);
      await expect(getSnapshot(phone)).toBeVisible();
      expect(
        await Call.findAll({ where: { answeredBy: resident.userId }, raw: true }),
      ).toMatchObject([{ outcome: 'unlocked' }]);
    });
  });

  test('pulses only the second relay when the second of two calls is unlocked', async ({
    openPhone,
    flat: { hardware, resident },
  }) => {
    const phone = await openPhone(resident);
    hardware.pressCallButton(1, FLAT_DIAL_CODE);
    await expect(getText(phone, 'Incoming call')).toBeVisible();
    hardware.pressCallButton(2, FLAT_DIAL_CODE);

    await pressButton(phone, 'Unlock Side gate');

    await expect
      .poll(() => hardware.getState().relays)
      .toMatchObject([
        { pulseCount: 0, callState: 'ringing' },
        { pulseCount: 1, callState: 'idle', announcements: ['The door is open'] },
      ]);
  });
});

test.describe('check 6: two answerers', () => {
  test('stops the other phone with "Answered elsewhere"', async ({ openPhone, flat }) => {
    const otherPhone = await openPhone(flat.flatmate);
    const phone = await openPhone(flat.resident);
    flat.hardware.pressCallButton(1, FLAT_DIAL_CODE);
    await expect(getText(otherPhone, 'Live')).toBeVisible();

    await Promise.all([
      expect(getText(otherPhone, 'Answered elsewhere')).toBeVisible(),
      pressButton(phone, 'Answer'),
    ]);

    expect(await otherPhone.evaluate(() => window.peerConnections.size)).toBe(0);
    await expectTwoWayAudio(phone, flat.hardware);
  });
});

test.describe('call media', () => {
  test('survives a change from Wi-Fi to mobile data', async ({ openPhone, flat }) => {
    const phone = await openPhone(flat.resident);
    flat.hardware.pressCallButton(1, FLAT_DIAL_CODE);
    await pressButton(phone, 'Answer');
    await expectTwoWayAudio(phone, flat.hardware);

    await phone.evaluate(() => {
      window.peerConnections.forEach((connection) => connection.close());
      return window.previewServices.connectivity.setNetworkType('cellular');
    });

    await expectLiveVideo(phone);
    await expectTwoWayAudio(phone, flat.hardware);
  });

  test('falls back to audio with the snapshot when no video starts', async ({
    openPhone,
    flat,
  }) => {
    const phone = await openPhone(flat.resident);
    flat.hardware.setVideoEnabled(false);
    flat.hardware.pressCallButton(1, FLAT_DIAL_CODE);

    await pressButton(phone, 'Answer');

    await expect(getText(phone, 'Audio only')).toBeVisible();
    await expect(getSnapshot(phone)).toBeVisible();
    await expectTwoWayAudio(phone, flat.hardware);
  });
});
