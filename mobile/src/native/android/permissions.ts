import { Linking } from 'react-native';
import type { Permissions, RingRequirement } from '../../services/permissions';
import { isMicrophoneAllowed, requestMicrophone } from '../microphone';
import {
  areNotificationsAllowed,
  canCallChannelRing,
  hasBatteryExemption,
  openCallChannelSettings,
  openNotificationSettings,
  requestNotifications,
} from '../notifications';
import { NativeRingSettings } from '../specs/NativeRingSettingsAndroid';
import { requestBluetooth } from './callAudio';

function openRequirementSettings(requirement: RingRequirement): Promise<void> {
  switch (requirement) {
    case 'notifications':
      return openNotificationSettings();
    case 'callChannel':
      return openCallChannelSettings();
    case 'fullScreenIntent':
      return NativeRingSettings.openFullScreenIntentSettings();
    case 'batteryExemption':
      return NativeRingSettings.requestBatteryExemption();
    case 'microphone':
      return Linking.openSettings();
  }
}

export const permissions: Permissions = {
  requestNotifications,

  async requestMicrophone() {
    const isGranted = await requestMicrophone();
    if (isGranted) await requestBluetooth();
    return isGranted;
  },

  listRingRequirements: async () => [
    { requirement: 'notifications', isMet: await areNotificationsAllowed() },
    { requirement: 'callChannel', isMet: await canCallChannelRing() },
    { requirement: 'fullScreenIntent', isMet: await NativeRingSettings.canUseFullScreenIntent() },
    { requirement: 'batteryExemption', isMet: await hasBatteryExemption() },
    { requirement: 'microphone', isMet: await isMicrophoneAllowed() },
  ],

  openRequirementSettings,
  openAppSettings: () => Linking.openSettings(),
};
