import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PagedResult } from '../../store/query/pagedStore';
import type { QueryResult } from '../../store/query/queryStore';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { QueryStatus } from './QueryStatus';

interface Props<Item> {
  query: QueryResult<Item[]> | PagedResult<Item>;
  /** FlashList recycles rows, so a row component with state needs `key={item.id}`. */
  renderItem(item: Item, index: number): ReactElement;
  /** Null if `header` has content that makes an empty list unremarkable. */
  emptyState: EmptyStateProps | null;
  /** Scrolls with the rows: search, filters and summaries. */
  header?: ReactNode;
  columnCount?: number;
}

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

function NextPageStatus({ query }: { query: PagedResult<unknown> }): ReactNode {
  const { colors } = useTheme();
  if (query.error) return <Button label="Load more" variant="text" onPress={query.loadNextPage} />;
  return (
    <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.spinner} />
  );
}

/** A list with loading, empty and error states, pull to refresh and paging. */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  columnCount,
}: Props<Item>): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const pagedQuery = 'hasNextPage' in query && query.hasNextPage ? query : null;

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refreshData();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      data={query.data ?? []}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={(item) => item.id}
      numColumns={columnCount}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <QueryStatus query={query} />
        </View>
      }
      ListEmptyComponent={query.data && emptyState && <EmptyState {...emptyState} />}
      ListFooterComponent={pagedQuery && <NextPageStatus query={pagedQuery} />}
      onEndReached={pagedQuery?.loadNextPage}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      // By default FlashList holds the first visible row in position, which hides a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  separator: { height: spacing.sm },
  spinner: { padding: spacing.lg },
});
