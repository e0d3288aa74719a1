import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { StatusBanners } from '../status/StatusBanners';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface Props extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false if `children` is a `QueryList`, which scrolls and pads itself. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
}

/** The frame of every screen: safe areas, header, status banners and keyboard avoidance. */
export function Screen({
  title,
  children,
  footer,
  isScrollable = true,
  scrollViewRef,
  ...headerProps
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        <StatusBanners isRootScreen={headerProps.variant === 'root'} />
      </View>
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
