import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScales, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';

interface Props {
  /** Without an icon, the placeholder shows a spinner. */
  icon?: IconName;
  message: string;
  onRetry?(): void;
}

/** Fills its parent, and says why there is no picture. */
export function PicturePlaceholder({ icon, message, onRetry }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      {icon ? (
        <Icon name={icon} color="neutral" size={28} />
      ) : (
        <ActivityIndicator color={colors.neutral} />
      )}
      <AppText
        variant="label"
        color="neutral"
        align="center"
        maxFontSizeMultiplier={maxFontScales.fixed}
      >
        {message}
      </AppText>
      {onRetry && (
        <Button label="Retry" icon="refresh" variant="tonal" isCompact onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
