import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, sizes, spacing, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'tonal' | 'text';
  tone?: Tone;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const contentColor = variant === 'filled' ? 'onTone' : tone;
  const backgroundColor = {
    filled: colors[tone],
    tonal: colors[`${tone}Container`],
    text: 'transparent',
  }[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {!isLoading && icon && <Icon name={icon} color={contentColor} size={20} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: spacing.xs },
  label: { flexShrink: 1 },
});
