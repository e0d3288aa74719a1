import { native } from './support/nativeModules';
import { location } from '../../native/location';

beforeEach(() => {
  native.PermissionsAndroid.checkPermission.mockResolvedValue(false);
});

it('requests precise and approximate location together', async () => {
  await location.getLocation({ canPrompt: true });

  expect(native.PermissionsAndroid.requestMultiplePermissions).toHaveBeenCalledWith([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});

it('returns permissionDenied without a prompt when canPrompt is false', async () => {
  expect(await location.getLocation({ canPrompt: false })).toEqual({ status: 'permissionDenied' });
  expect(native.PermissionsAndroid.requestMultiplePermissions).not.toHaveBeenCalled();
});
