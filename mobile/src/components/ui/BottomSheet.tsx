import { createContext, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** True beneath the call screen. A native modal draws above every view, and would hide the call. */
export const ModalsHiddenContext = createContext(false);

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
  /** Pass false if `children` contains its own scrolling list. */
  isScrollable?: boolean;
}

/** A sheet is open while it is mounted. */
export function BottomSheet({
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isHidden = useContext(ModalsHiddenContext);
  return (
    <Modal
      visible={!isHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.xl }]}
        />
        <View style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label="Close"
              variant="plain"
              color="neutral"
              onPress={onClose}
            />
          </View>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.listContent]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  listContent: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
