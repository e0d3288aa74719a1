import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScales, radii, spacing, type Colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const DIAMETER = 68;

interface Props {
  label: string;
  icon: IconName;
  color: keyof Colors;
  onPress(): void;
  isSelected?: boolean;
  isLoading?: boolean;
}

/** A round control with its label below. */
export function CallButton({
  label,
  icon,
  color,
  onPress,
  isSelected,
  isLoading,
}: Props): ReactNode {
  const { colors } = useTheme();
  const iconColor = color === 'border' ? 'text' : 'onTone';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, { backgroundColor: colors[color] }]}>
        {isLoading ? (
          <ActivityIndicator color={colors[iconColor]} />
        ) : (
          <Icon name={icon} color={iconColor} size={30} />
        )}
      </View>
      <AppText variant="label" maxFontSizeMultiplier={maxFontScales.fixed}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xs },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
