import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { logError } from '../utils/errors';

/** One OS subscription serves every animated component. */
export const useReducedMotion = create<boolean>((setIsEnabled) => {
  AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled, logError);
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isEnabled) => setIsEnabled(isEnabled));
  return false;
});
