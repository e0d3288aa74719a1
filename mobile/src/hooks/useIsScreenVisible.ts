import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { ModalsHiddenContext } from '../components/ui/BottomSheet';

/** False while the screen is beneath another screen or a call, or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isCovered = useContext(ModalsHiddenContext);
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === 'background');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInBackground(state === 'background'),
    );
    return () => subscription.remove();
  }, []);

  return isFocused && !isCovered && !isInBackground;
}
