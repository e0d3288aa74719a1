import type { ImportOutcome, ImportRow } from '@foyer/contract/peopleImport';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Card } from '../ui/Card';

export const OUTCOME_BADGES: Record<ImportOutcome, BadgeProps> = {
  rejected: { label: 'Rejected', tone: 'error' },
  created: { label: 'New', tone: 'success' },
  updated: { label: 'Update', tone: 'primary' },
  unchanged: { label: 'No change', tone: 'neutral' },
};

function ImportRowCard({ row }: { row: ImportRow }): ReactNode {
  return (
    <Card accessible isPadded style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {row.name || 'No name'}
        </AppText>
        <Badge {...OUTCOME_BADGES[row.outcome]} />
      </View>
      <AppText variant="small" color="neutral">
        {[`Row ${row.rowNumber}`, row.email].filter(Boolean).join(' · ')}
      </AppText>
      {row.details.length > 0 && (
        <AppText variant="small" color={row.outcome === 'rejected' ? 'error' : 'text'}>
          {row.details.join('\n')}
        </AppText>
      )}
    </Card>
  );
}

interface Props {
  rows: ImportRow[];
  /** Scrolls above the rows. */
  children: ReactNode;
}

export function ImportRowList({ rows, children }: Props): ReactNode {
  return (
    <FlashList
      data={rows}
      renderItem={({ item }) => <ImportRowCard row={item} />}
      keyExtractor={(row) => String(row.rowNumber)}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingVertical: spacing.sm },
  card: { gap: spacing.xs, marginVertical: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  title: { flex: 1 },
});
