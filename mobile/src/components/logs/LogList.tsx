import type { LogRow } from '@foyer/contract/logs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { exportLog, useLogExportStore } from '../../store/logExportStore';
import { logCountStore, type LogFilter } from '../../store/logStore';
import { usePagedQuery } from '../../store/query/pagedStore';
import { useQuery } from '../../store/query/queryStore';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import type { EmptyStateProps } from '../ui/EmptyState';
import { QueryList } from '../ui/QueryList';
import type { LogTab } from './logTabs';

interface Props<Row> {
  tab: LogTab<Row>;
  /** The filter without the category, which the list's own chips choose. */
  baseFilter: LogFilter;
  /** Describes `baseFilter`. It is empty if `baseFilter` excludes nothing. */
  filterSummary: string;
  onClearFilter(): void;
}

export function LogList<Row extends LogRow>({
  tab,
  baseFilter,
  filterSummary,
  onClearFilter,
}: Props<Row>): ReactNode {
  const { log, category, RowComponent } = tab;
  const [selectedCategory, setSelectedCategory] = useState<string>();
  const filter: LogFilter = { ...baseFilter, [category.field]: selectedCategory };
  const rowQuery = usePagedQuery(log.store, filter);
  const countQuery = useQuery(logCountStore, { logName: log.name, filter });
  const isExporting = useLogExportStore((state) => state.status === 'running');
  const cachedRows = rowQuery.data ?? [];
  const categoryOptions = Object.entries(category.labels).map(([value, label]) => ({
    value,
    label,
  }));

  async function refreshData(): Promise<void> {
    void countQuery.refreshData();
    await rowQuery.refreshData();
  }

  function clearAllFilters(): void {
    setSelectedCategory(undefined);
    onClearFilter();
  }

  const noMatchState: EmptyStateProps = {
    icon: 'filter-off-outline',
    title: 'Nothing matches',
    message: 'Try other dates or fewer filters.',
    action: { label: 'Clear filters', onPress: clearAllFilters },
  };

  return (
    <QueryList
      query={{ ...rowQuery, refreshData }}
      renderItem={(row) => <RowComponent row={row} />}
      emptyState={filterSummary || selectedCategory ? noMatchState : tab.emptyState}
      header={
        <>
          <ChipGroup
            label={category.label}
            options={[{ value: undefined, label: 'All' }, ...categoryOptions]}
            value={selectedCategory}
            onChange={setSelectedCategory}
          />
          {filterSummary !== '' && (
            <Banner
              tone="primary"
              icon="filter-variant"
              message={filterSummary}
              action={{ label: 'Clear', onPress: onClearFilter }}
            />
          )}
          {cachedRows.length > 0 && (
            <View style={styles.countRow}>
              <AppText variant="label" color="neutral" style={styles.count}>
                {countQuery.data === undefined ? '' : formatCount(countQuery.data, tab.rowNoun)}
              </AppText>
              <Button
                label="Export"
                icon="export-variant"
                variant="tonal"
                isCompact
                isDisabled={isExporting}
                onPress={() => exportLog({ log, filter, cachedRows })}
              />
            </View>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flex: 1, paddingHorizontal: spacing.xs },
});
