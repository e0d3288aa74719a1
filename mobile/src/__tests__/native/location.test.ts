import { native } from './support/nativeModules';
import { location } from '../../native/location';
import { enqueuePosition, enqueuePositionError } from './support/positions';

it('returns the position', async () => {
  enqueuePosition();

  expect(await location.getLocation({ canPrompt: true })).toEqual({
    status: 'available',
    location: { lat: 51.5, lng: -0.12, accuracyM: 8 },
  });
});

it('retries with low accuracy after a timeout', async () => {
  enqueuePositionError('TIMEOUT');
  enqueuePosition();

  await location.getLocation({ canPrompt: true });

  expect(native.RNCGeolocation.getCurrentPosition.mock.calls.map(([options]) => options)).toEqual([
    { enableHighAccuracy: true, timeout: 7_000, maximumAge: 15_000 },
    { enableHighAccuracy: false, timeout: 7_000, maximumAge: 15_000 },
  ]);
});

it('returns unavailable if both attempts fail', async () => {
  enqueuePositionError('TIMEOUT');
  enqueuePositionError('POSITION_UNAVAILABLE');

  expect(await location.getLocation({ canPrompt: true })).toEqual({ status: 'unavailable' });
});

it('returns permissionDenied for a PERMISSION_DENIED error', async () => {
  enqueuePositionError('PERMISSION_DENIED');

  expect(await location.getLocation({ canPrompt: true })).toEqual({ status: 'permissionDenied' });
});

it('returns mocked for a simulated position', async () => {
  enqueuePosition({ mocked: true });

  expect(await location.getLocation({ canPrompt: true })).toEqual({ status: 'mocked' });
});
