import { useEffect } from 'react';
import { onServerEvent } from '../api/socket';
import { refreshQueries } from '../store/query/queryStore';

/**
 * Refetches `store` after each `device:event` of the controller. Events that arrive during a
 * refetch share the next one, because a controller sends up to 1,000 after an outage.
 */
export function useDeviceEventRefresh(store: { name: string }, controllerId: string): void {
  useEffect(() => {
    let previousRefresh = Promise.resolve();
    let isRefreshQueued = false;
    return onServerEvent('device:event', (event) => {
      if (event.controllerId !== controllerId || isRefreshQueued) return;
      isRefreshQueued = true;
      previousRefresh = previousRefresh.then(() => {
        isRefreshQueued = false;
        return refreshQueries(store);
      });
    });
  }, [store, controllerId]);
}
