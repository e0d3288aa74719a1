import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="neutral" style={useStyles().title}>
      {title}
    </AppText>
  );
}

interface Props {
  title?: string;
  children: ReactNode;
}

/** A labelled card whose children are rows with dividers between them. */
export function Section({ title, children }: Props): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle title={title} />}
      <Card>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
}));
