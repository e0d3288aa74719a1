import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onPress` is not null, it receives Android's back button instead of the navigator. */
export function useBackButton(onPress: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onPress) return;
    // The newest listener runs first, and returning true stops the event.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
