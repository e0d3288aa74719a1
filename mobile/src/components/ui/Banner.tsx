import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

/** `action` wraps below the message if it would leave it narrower than this. */
const MIN_MESSAGE_WIDTH = 130;

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface Props {
  tone: Tone;
  message: string;
  icon?: IconName;
  /** Replaces the icon with a spinner. */
  isLoading?: boolean;
  numberOfLines?: number;
  action?: { label: string; onPress(): void };
}

export function Banner({
  tone,
  message,
  icon = DEFAULT_ICONS[tone],
  isLoading,
  numberOfLines,
  action,
}: Props): ReactNode {
  const { colors } = useTheme();
  const flexBasis = MIN_MESSAGE_WIDTH * useFontScale();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}>
      <View style={[styles.content, { flexBasis }]}>
        {isLoading ? (
          <ActivityIndicator color={colors[tone]} />
        ) : (
          <Icon name={icon} color={tone} size={20} />
        )}
        <AppText
          role="alert"
          variant="label"
          color={tone}
          numberOfLines={numberOfLines}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="text" tone={tone} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
  },
  content: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  message: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    marginVertical: spacing.md,
    fontWeight: '500',
  },
});
