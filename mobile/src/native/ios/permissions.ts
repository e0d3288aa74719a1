import { Linking } from 'react-native';
import type { Permissions } from '../../services/permissions';
import { isMicrophoneAllowed, requestMicrophone } from '../microphone';
import { areNotificationsAllowed, requestNotifications } from '../notifications';

export const permissions: Permissions = {
  requestNotifications,
  requestMicrophone,

  listRingRequirements: async () => [
    { requirement: 'notifications', isMet: await areNotificationsAllowed() },
    { requirement: 'microphone', isMet: await isMicrophoneAllowed() },
  ],

  async openRequirementSettings(requirement) {
    // Settings has no switch for a permission that the app has never requested.
    const isGranted =
      requirement === 'microphone' ? await requestMicrophone() : await requestNotifications();
    if (!isGranted) await Linking.openSettings();
  },

  openAppSettings: () => Linking.openSettings(),
};
