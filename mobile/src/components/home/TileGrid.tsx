import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColumnCount } from '../../hooks/useColumnCount';
import { spacing } from '../../theme/tokens';

export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = useColumnCount() === 1 ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { flexBasis }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
});
