import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { IncomingCallScreen } from '../../screens/IncomingCallScreen';
import { registerCallOverlay } from '../../store/calls/callScreenVisibility';
import { hasCallScreenContent, useCallStore } from '../../store/calls/callStore';
import { ModalsHiddenContext } from '../ui/BottomSheet';

/** Shows the call screen above `children`, which stay mounted so that forms retain their text. */
export function CallOverlay({ children }: { children: ReactNode }): ReactNode {
  const isVisible = useCallStore((state) => hasCallScreenContent(state) && !state.isMinimized);

  useEffect(registerCallOverlay, []);

  useEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    // The newest listener runs first, so the navigator never receives the event.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [isVisible]);

  return (
    <>
      {/* Without `collapsable`, a change of `aria-hidden` would reparent the native screens. */}
      <View
        collapsable={false}
        aria-hidden={isVisible}
        style={[styles.app, isVisible && styles.nonInteractive]}
      >
        <ModalsHiddenContext value={isVisible}>{children}</ModalsHiddenContext>
      </View>
      {isVisible && <IncomingCallScreen canMinimize />}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 }, nonInteractive: { pointerEvents: 'none' } });
