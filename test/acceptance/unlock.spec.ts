import { expect, type Page } from '@playwright/test';
import { AccessEvent } from '../../backend/src/models/logs';
import { createMember, createWiredEntrance } from '../support/factories';
import { getText, pressButton } from './actions';
import { test } from './fixtures';

const GEOFENCE = { requireNearby: true, radiusM: 100, lat: 51.5, lng: 0 };

function setLatitude(phone: Page, latitude: number) {
  return phone.evaluate((lat) => {
    window.previewServices.location.result = {
      status: 'available',
      location: { lat, lng: 0, accuracyM: 10 },
    };
  }, latitude);
}

test.describe('check 7: location check', () => {
  test('denies and logs an unlock from 1 km away', async ({ openPhone, startHardware }) => {
    const { property, controller, entrance } = await createWiredEntrance(GEOFENCE);
    const hardware = await startHardware(controller);
    const phone = await openPhone(
      await createMember(property, 'resident', { entranceIds: [entrance.id] }),
    );
    await setLatitude(phone, 51.509);

    await pressButton(phone, 'Unlock Front door');

    await expect(getText(phone, 'You need to be near this entrance to unlock it.')).toBeVisible();
    expect(
      await AccessEvent.findAll({ where: { entranceId: entrance.id }, raw: true }),
    ).toMatchObject([{ result: 'denied_location' }]);
    expect(hardware.getRelayState(1).pulseCount).toBe(0);
  });

  test('opens the door from 50 m away', async ({ openPhone, startHardware }) => {
    const { property, controller, entrance } = await createWiredEntrance(GEOFENCE);
    const hardware = await startHardware(controller);
    const phone = await openPhone(
      await createMember(property, 'resident', { entranceIds: [entrance.id] }),
    );
    await setLatitude(phone, 51.50045);

    await pressButton(phone, 'Unlock Front door');

    await expect(getText(phone, 'Door open')).toBeVisible();
    expect(hardware.getRelayState(1).pulseCount).toBe(1);
  });
});
