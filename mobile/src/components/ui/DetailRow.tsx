import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
}

/** A value that does not fit beside its label wraps below it. */
export function DetailRow({ label, value }: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText color="neutral">{label}</AppText>
      <AppText style={styles.value}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '100%' },
});
