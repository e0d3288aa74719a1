import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/ThemeProvider';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Card } from './Card';

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4];

export function SkeletonRows(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.rows}>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.md,
    backgroundColor: colors.neutralContainer,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '70%',
    height: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.neutralContainer,
  },
  shortLine: { width: '40%' },
}));
