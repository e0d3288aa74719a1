import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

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
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, message, icon = DEFAULT_ICONS[tone], action }: Props): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Container`];
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={tone} size={20} />
      <AppText role="alert" variant="label" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} variant="text" tone={tone} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    fontWeight: '500',
  },
});
