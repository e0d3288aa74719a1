import { native } from './support/nativeModules';
import { Platform } from 'react-native';
import { biometrics } from '../../native/biometrics';
import { createNativeError } from './support/nativeEvents';

const keychain = native.RNKeychainManager;

it.each([
  ['FaceID', 'Face ID'],
  ['Fingerprint', 'fingerprint'],
  [null, null],
])('names sensor type %s as %s', async (biometryType, expectedName) => {
  keychain.getSupportedBiometryType.mockResolvedValue(biometryType);

  expect(await biometrics.getSensorName()).toBe(expectedName);
});

it('binds the lock to the currently enrolled biometrics', async () => {
  expect(await biometrics.enableLock()).toBe(true);
  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0].accessControl).toBe(
    'BiometryCurrentSet',
  );
});

it('stores no lock if the user cancels the prompt', async () => {
  const promptingMethod = Platform.select({
    android: keychain.setGenericPasswordForOptions,
    ios: keychain.getGenericPasswordForOptions,
  });
  promptingMethod.mockRejectedValue(createNativeError('E_AUTH_CANCELED'));

  expect(await biometrics.enableLock()).toBe(false);
  expect(keychain.passwords.size).toBe(0);
});

it('verifies the user while the lock is enabled', async () => {
  await biometrics.enableLock();

  expect(await biometrics.verifyUser()).toBe('verified');
});

it('reports unavailable after disableLock', async () => {
  await biometrics.enableLock();

  await biometrics.disableLock();

  expect(await biometrics.verifyUser()).toBe('unavailable');
});

it.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_BIOMETRIC_LOCKOUT', 'cancelled'],
  ['E_AUTH_INTERACTION_NOT_ALLOWED', 'cancelled'],
  ['E_AUTH_INVALIDATED', 'unavailable'],
  ['E_BIOMETRIC_NOT_ENROLLED', 'unavailable'],
  ['E_PASSCODE_NOT_SET', 'unavailable'],
])('reports verification error %s as %s', async (code, expectedResult) => {
  keychain.getGenericPasswordForOptions.mockRejectedValue(createNativeError(code));

  expect(await biometrics.verifyUser()).toBe(expectedResult);
});
