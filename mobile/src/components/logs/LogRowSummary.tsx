import type { LogRow } from '@foyer/contract/logs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatDateTime } from '../../utils/time';
import { AppText } from '../ui/AppText';
import { Badge, type BadgeProps } from '../ui/Badge';

interface Props {
  row: LogRow;
  leading: ReactNode;
  title: string;
  caption: string;
  badge: BadgeProps;
}

/** The badge shares the last line with the time, so that a long label does not narrow the title. */
export function LogRowSummary({ row, leading, title, caption, badge }: Props): ReactNode {
  return (
    <View style={styles.summary}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small" color="neutral">
          {caption}
        </AppText>
        <View style={styles.lastLine}>
          <AppText variant="small" color="neutral" style={styles.time}>
            {formatDateTime(row.at, row.timezone)}
          </AppText>
          <Badge {...badge} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
  lastLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  time: { flexGrow: 1, flexShrink: 1 },
});
