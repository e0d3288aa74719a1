import { createContext, useContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SheetLayer, type SheetProps } from './SheetLayer';

/** True beneath the call screen or the app lock, because a native modal would draw above them. */
export const ModalsHiddenContext = createContext(false);

const NestedSheetContext = createContext<((sheet: SheetProps | null) => void) | null>(null);

function SheetModal(sheet: SheetProps): ReactNode {
  const isHidden = useContext(ModalsHiddenContext);
  const [nestedSheet, setNestedSheet] = useState<SheetProps | null>(null);
  return (
    <Modal
      visible={!isHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={(nestedSheet ?? sheet).onClose}
    >
      <View collapsable={false} aria-hidden={nestedSheet !== null} style={StyleSheet.absoluteFill}>
        <NestedSheetContext value={setNestedSheet}>
          <SheetLayer {...sheet} />
        </NestedSheetContext>
      </View>
      {nestedSheet && <SheetLayer {...nestedSheet} />}
    </Modal>
  );
}

/**
 * A sheet is open while it is mounted. One inside another shares its modal: asked to dismiss two
 * nested modals at once, iOS can leave the outer one on the screen, above an incoming call.
 */
export function BottomSheet(sheet: SheetProps): ReactNode {
  const setNestedSheet = useContext(NestedSheetContext);
  useLayoutEffect(() => {
    setNestedSheet?.(sheet);
    return () => setNestedSheet?.(null);
  }, [setNestedSheet, sheet]);
  return setNestedSheet ? null : <SheetModal {...sheet} />;
}
