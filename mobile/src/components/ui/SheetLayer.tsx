import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/ThemeProvider';
import { maxFontScales, radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
  /** Pass false if `children` contains its own scrolling list. */
  isScrollable?: boolean;
}

/** The scrim and the panel of one sheet. It fills its parent. */
export function SheetLayer({
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Pressable
        accessible={false}
        onPress={onClose}
        style={[styles.dismissArea, { minHeight: insets.top + spacing.xl }]}
      />
      <View style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={maxFontScales.fixed}
            style={styles.title}
          >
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
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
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
