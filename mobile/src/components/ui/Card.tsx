import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';

interface Props extends ViewProps {
  /** Rows such as `ListItem` have their own padding; other content needs this. */
  isPadded?: boolean;
}

export function Card({ isPadded, style, ...viewProps }: Props): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: { borderRadius: radii.lg, backgroundColor: colors.surface, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
