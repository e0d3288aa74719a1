import { denyMicrophone, native } from './support/nativeModules';
import { Linking } from 'react-native';
import { permissions } from '../../native/android/permissions';

const notifee = native.NotifeeApiModule;
const ringSettings = native.RingSettingsAndroid;

it.each([
  [
    'notifications',
    () => notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 }),
  ],
  ['callChannel', () => notifee.getChannel.mockResolvedValue({ importance: 3, blocked: false })],
  ['fullScreenIntent', () => ringSettings.canUseFullScreenIntent.mockResolvedValue(false)],
  ['batteryExemption', () => notifee.isBatteryOptimizationEnabled.mockResolvedValue(true)],
  ['microphone', denyMicrophone],
])(
  'reports only %s as unmet when the user has disabled it',
  async (requirement, disableSetting) => {
    disableSetting();

    const statuses = await permissions.listRingRequirements();

    expect(statuses.filter(({ isMet }) => !isMet)).toEqual([{ requirement, isMet: false }]);
  },
);

it.each([
  ['notifications', notifee, 'openNotificationSettings', [null]],
  ['callChannel', notifee, 'openNotificationSettings', ['incoming-calls']],
  ['fullScreenIntent', ringSettings, 'openFullScreenIntentSettings', []],
  ['batteryExemption', ringSettings, 'requestBatteryExemption', []],
  ['microphone', Linking, 'openSettings', []],
] as const)(
  'opens the settings for %s',
  async (requirement, module, methodName, expectedArguments) => {
    await permissions.openRequirementSettings(requirement);

    expect(module[methodName].mock.calls).toEqual([expectedArguments]);
  },
);

it.each([
  [1, true],
  [0, false],
])(
  'resolves a notification request with status %i as %s',
  async (authorizationStatus, expectedResult) => {
    notifee.requestPermission.mockResolvedValue({ authorizationStatus });

    expect(await permissions.requestNotifications()).toBe(expectedResult);
  },
);

it('requests Bluetooth after the microphone is granted', async () => {
  expect(await permissions.requestMicrophone()).toBe(true);
  expect(native.PermissionsAndroid.requestPermission.mock.calls).toEqual([
    ['android.permission.RECORD_AUDIO'],
    ['android.permission.BLUETOOTH_CONNECT'],
  ]);
});

it('does not request Bluetooth after the microphone is denied', async () => {
  denyMicrophone();

  expect(await permissions.requestMicrophone()).toBe(false);
  expect(native.PermissionsAndroid.requestPermission).toHaveBeenCalledTimes(1);
});
