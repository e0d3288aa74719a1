import { serverUrl } from '../../support/testServers';
import { installNativeModules, native } from './nativeModules';

// Importing this module gives each test of the file a signed-in phone whose app is not running.

// Nitro's hybrid objects need JSI, and no call uses the camera.
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

export const registeredComponents = new Map();
let isRunning = false;

beforeEach(() => {
  const API_URL = serverUrl.replace('127.0.0.1', 'localhost');
  native.RNCConfigModule.getConfig.mockReturnValue({ config: { API_URL } });
  native.RNKeychainManager.passwords.set('foyer.session', 'fixture-token');
  native.RNFSManager.contents.set('/documents/installation-marker', Buffer.from(''));
});

afterEach(async () => {
  if (isRunning) await require('../../../store/sessionStore').clearSession();
  isRunning = false;
});

/** Evaluates the production index.js in a new module registry, as a background launch does. */
export function launchProductionApp() {
  if (isRunning) return;
  isRunning = true;
  jest.resetModules();
  installNativeModules();
  const { AppRegistry, AppState } = require('react-native');
  AppState.currentState = 'background';
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, getComponent) => registeredComponents.set(name, getComponent));
  require('../../../../index');
}

export function moveAppToForeground() {
  const { AppState } = require('react-native');
  AppState.currentState = 'active';
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
}
