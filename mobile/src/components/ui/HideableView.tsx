import { useContext, useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ModalsHiddenContext } from './BottomSheet';

interface Props {
  /** Whether an overlay covers this view. */
  isHidden: boolean;
  children: ReactNode;
}

/** Makes `children` unreachable beneath an overlay. They stay mounted, so forms retain their input. */
export function HideableView({ isHidden, children }: Props): ReactNode {
  const isParentHidden = useContext(ModalsHiddenContext);

  useEffect(() => {
    if (isHidden) Keyboard.dismiss();
  }, [isHidden]);

  // Without `collapsable`, a change of `aria-hidden` would reparent the native screens.
  return (
    <View
      collapsable={false}
      aria-hidden={isHidden}
      style={[styles.view, isHidden && styles.nonInteractive]}
    >
      <ModalsHiddenContext value={isHidden || isParentHidden}>{children}</ModalsHiddenContext>
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 }, nonInteractive: { pointerEvents: 'none' } });
