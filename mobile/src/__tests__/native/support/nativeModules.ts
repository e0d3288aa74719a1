import { DeviceEventEmitter, Platform } from 'react-native';
import { createCallKeepModule } from './callKeepModule';
import { createFileSystemModule } from './fileSystemModule';
import { createEmitterMethods, createHeadlessTaskModule } from './nativeEvents';
import { createNotifeeModule } from './notifeeModule';
import { createAsyncStorageModule, createKeychainModule } from './storageModules';
import { createVoipPushModule } from './voipPushModule';
import { createWatchConnectivityModule } from './watchConnectivityModule';
import { createWebRtcModule } from './webRtcModule';

// Import this module first. It fakes the native modules, so each library's JavaScript is real.

function createMethods(...methodNames: string[]) {
  return Object.fromEntries(methodNames.map((name) => [name, jest.fn().mockResolvedValue(null)]));
}

function createSharedModules() {
  return {
    NotifeeApiModule: createNotifeeModule(),
    WebRTCModule: createWebRtcModule(),
    RNFSManager: createFileSystemModule(),
    RNKeychainManager: createKeychainModule(),
    RNAsyncStorage: createAsyncStorageModule(),
    RNCConfigModule: { getConfig: jest.fn(() => ({ config: {} })) },
    RNCNetInfo: {
      ...createEmitterMethods(),
      configure: jest.fn(),
      getCurrentState: jest.fn().mockResolvedValue({ type: 'wifi', isConnected: true }),
    },
    RNCGeolocation: {
      ...createEmitterMethods(),
      ...createMethods('setConfiguration', 'getCurrentPosition'),
    },
    RNCClipboard: { ...createEmitterMethods(), setString: jest.fn() },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      open: jest.fn().mockResolvedValue({ success: true, message: '' }),
    },
    RNHapticFeedback: createMethods('trigger'),
    RNDocumentPicker: createMethods('pick', 'keepLocalCopy'),
    Passkey: createMethods('create', 'get'),
  };
}

function createAndroidModules() {
  return {
    PermissionsAndroid: {
      checkPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      requestMultiplePermissions: jest.fn().mockResolvedValue({}),
    },
    HeadlessJsTaskSupport: createHeadlessTaskModule(),
    InCallManager: createMethods('start', 'stop', 'setForceSpeakerphoneOn'),
    RNCDatePicker: createMethods('open', 'dismiss'),
    RNCTimePicker: createMethods('open', 'dismiss'),
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    PushServiceAndroid: createMethods('getPushToken', 'startService', 'stopService'),
    WatchAndroid: createMethods('putState', 'sendResponse'),
    CallSupportAndroid: {
      ...createMethods(
        'startKeepAliveTask',
        'startMicrophoneService',
        'stopMicrophoneService',
        'finishCallActivity',
      ),
      listAudioOutputTypes: jest.fn().mockResolvedValue([1, 2]),
    },
    RingSettingsAndroid: {
      ...createMethods('openFullScreenIntentSettings', 'requestBatteryExemption'),
      canUseFullScreenIntent: jest.fn().mockResolvedValue(true),
    },
  };
}

function createIosModules() {
  return {
    RNCallKeep: createCallKeepModule(),
    RNVoipPushNotificationManager: createVoipPushModule(),
    WatchConnectivity: createWatchConnectivityModule(),
    CallAudioIOS: {
      ...createMethods('setAudioEnabled', 'setSpeakerEnabled'),
      listOutputPortTypes: jest.fn().mockResolvedValue(['Receiver']),
    },
  };
}

/** Contains only the modules that are linked on the platform under test. */
function createModules() {
  return {
    ...createSharedModules(),
    ...(Platform.OS === 'android' ? createAndroidModules() : createIosModules()),
  };
}

export const native = createModules();

export function installNativeModules() {
  const { NativeModules } = require('react-native');
  Object.assign(NativeModules, native);
  NativeModules.PlatformConstants.getConstants = () => ({
    Version: 35,
    Model: 'Pixel 9',
    osVersion: '18.1',
    isTesting: true,
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
  });
}

installNativeModules();
// react-native-webrtc logs every call.
jest.spyOn(console, 'log').mockImplementation();

export function denyMicrophone() {
  native.WebRTCModule.checkPermission.mockResolvedValue('denied');
  native.WebRTCModule.requestPermission.mockResolvedValue(false);
  native.PermissionsAndroid?.checkPermission.mockResolvedValue(false);
  native.PermissionsAndroid?.requestPermission.mockResolvedValue('never_ask_again');
}

beforeEach(() => {
  // Libraries retain the module objects, so each one is reset in place.
  for (const [name, module] of Object.entries(createModules())) Object.assign(native[name], module);
  // The failure tests reach logError.
  jest.spyOn(console, 'warn').mockImplementation().mockClear();
});

afterEach(() => {
  for (const module of [
    native.RNCallKeep,
    native.RNVoipPushNotificationManager,
    native.WatchConnectivity,
  ]) {
    for (const [eventName] of module?.addListener.mock.calls ?? []) {
      DeviceEventEmitter.removeAllListeners(eventName);
    }
  }
});
