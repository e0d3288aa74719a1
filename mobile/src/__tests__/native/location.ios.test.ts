import { native } from './support/nativeModules';
import { location } from '../../native/location';
import { enqueuePosition } from './support/positions';

it.each([
  [true, false],
  [false, true],
])('with canPrompt %s, sets skipPermissionRequests to %s', async (canPrompt, expectedValue) => {
  enqueuePosition();

  await location.getLocation({ canPrompt });

  expect(native.RNCGeolocation.setConfiguration.mock.lastCall[0].skipPermissionRequests).toBe(
    expectedValue,
  );
});

it('discards an hour-old cached position', async () => {
  enqueuePosition({
    timestamp: Date.now() - 3_600_000,
    coords: { latitude: 48.8, longitude: 2.3, accuracy: 5 },
  });
  enqueuePosition();

  expect(await location.getLocation({ canPrompt: true })).toMatchObject({
    location: { lat: 51.5 },
  });
});
