import { denyMicrophone, native } from './support/nativeModules';
import { Linking } from 'react-native';
import { permissions } from '../../native/ios/permissions';

beforeEach(() => {
  jest.mocked(Linking.openSettings).mockClear();
});

it.each([
  [1, 'granted', true],
  [0, 'denied', false],
  [-1, 'prompt', false],
])(
  'reports notification status %i and microphone status %s as isMet %s',
  async (authorizationStatus, microphoneStatus, isMet) => {
    native.NotifeeApiModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    native.WebRTCModule.checkPermission.mockResolvedValue(microphoneStatus);

    expect(await permissions.listRingRequirements()).toEqual([
      { requirement: 'notifications', isMet },
      { requirement: 'microphone', isMet },
    ]);
  },
);

it('opens Settings for a denied permission', async () => {
  denyMicrophone();

  await permissions.openRequirementSettings('microphone');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('prompts instead of opening Settings for a permission that was never requested', async () => {
  await permissions.openRequirementSettings('notifications');

  expect(native.NotifeeApiModule.requestPermission).toHaveBeenCalledTimes(1);
  expect(Linking.openSettings).not.toHaveBeenCalled();
});
