import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/device';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  playFeedback: (type) => trigger(FEEDBACK_TYPES[type]),
};
