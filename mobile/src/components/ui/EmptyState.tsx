import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} variant="hero" />
      <AppText variant="subheading" align="center" style={styles.separated}>
        {title}
      </AppText>
      <AppText color="neutral" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.separated} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  separated: { marginTop: spacing.md },
});
