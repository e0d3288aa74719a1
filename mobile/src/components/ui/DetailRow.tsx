import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
}

export function DetailRow({ label, value }: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText color="neutral" style={styles.label}>
        {label}
      </AppText>
      <AppText align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
