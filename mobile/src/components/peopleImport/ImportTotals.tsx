import type { ImportSummary } from '@foyer/contract/peopleImport';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

function Total({ label, count }: { label: string; count: number }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${count}`} style={styles.total}>
      <AppText variant="heading" color={count > 0 ? 'primary' : 'neutral'} align="center">
        {count.toLocaleString('en-GB')}
      </AppText>
      <AppText variant="small" color="neutral" align="center">
        {label}
      </AppText>
    </View>
  );
}

export function ImportTotals({ summary }: { summary: ImportSummary }): ReactNode {
  return (
    <Card isPadded style={styles.card}>
      <Total
        label={summary.createdPersonCount === 1 ? 'New person' : 'New people'}
        count={summary.createdPersonCount}
      />
      <Total label="Updated" count={summary.updatedPersonCount} />
      <Total
        label={summary.createdUnitCount === 1 ? 'New unit' : 'New units'}
        count={summary.createdUnitCount}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  total: { flexGrow: 1 },
});
