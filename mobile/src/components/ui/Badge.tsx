import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Container`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="caption" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.full },
});
