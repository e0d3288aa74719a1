import { native } from './support/nativeModules';
import { tokenStorage } from '../../native/tokenStorage';
import { createNativeError } from './support/nativeEvents';

const keychain = native.RNKeychainManager;

it('reads the written token', async () => {
  await tokenStorage.writeToken('session-token');

  expect(await tokenStorage.readToken()).toBe('session-token');
});

it('reads null after deleteToken', async () => {
  await tokenStorage.writeToken('session-token');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

it('stores the token so that only this phone can read it, even while locked', async () => {
  await tokenStorage.writeToken('session-token');

  const [options] = keychain.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  expect(options.accessControl).toBeUndefined();
});

it('rejects if the keychain is unreadable', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValue(
    createNativeError('E_AUTH_INTERACTION_NOT_ALLOWED'),
  );

  await expect(tokenStorage.readToken()).rejects.toThrow('E_AUTH_INTERACTION_NOT_ALLOWED');
});

it('deletes a token that survived an uninstall', async () => {
  await tokenStorage.writeToken('session-token');
  native.RNFSManager.contents.clear();

  expect(await tokenStorage.readToken()).toBeNull();
  expect(keychain.passwords.size).toBe(0);
});
