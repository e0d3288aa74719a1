import { useState, type ReactNode } from 'react';
import { isAccessEnded } from '../../api/ApiError';
import { useConnectivityStore } from '../../store/connectivityStore';
import type { QueryResult } from '../../store/query/queryStore';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './SkeletonRows';

/** Shows skeleton rows during the first load, and an error with Retry after a failed one. */
export function QueryStatus({ query }: { query: QueryResult<unknown> }): ReactNode {
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const [isRetrying, setIsRetrying] = useState(false);
  const hasData = query.data !== undefined;

  async function retryQuery(): Promise<void> {
    setIsRetrying(true);
    await query.refreshData();
    setIsRetrying(false);
  }

  if (!query.error || isRetrying) return !hasData && <SkeletonRows />;
  if (!hasData && isAccessEnded(query.error)) {
    return (
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title="No longer available"
        message={query.error.message}
      />
    );
  }
  // The Offline banner already explains why cached data is shown.
  if (hasData && !isConnected) return null;
  return (
    <Banner
      tone="error"
      message={query.error.message}
      action={{ label: 'Retry', onPress: retryQuery }}
    />
  );
}
