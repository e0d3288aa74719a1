import type { Entrance } from '@foyer/contract/entrances';
import { useEffect } from 'react';
import { entranceListStore } from '../store/entranceStore';
import { refreshQueries } from '../store/query/queryStore';
import { getServerTime } from '../utils/serverClock';

const CLOCK_TOLERANCE_MS = 1_000;
// A delay above 2^31 ms overflows, and the timer then runs immediately.
const MAX_DELAY_MS = 2 ** 31 - 1;

/** Refetches the entrances at their earliest `nextAccessAt`, for which there is no server event. */
export function useAccessStartRefresh(entrances: Entrance[] | undefined): void {
  useEffect(() => {
    const startTime = entrances?.flatMap(({ nextAccessAt }) => nextAccessAt ?? []).sort()[0];
    if (startTime === undefined) return;
    const delayMs = Math.max(Date.parse(startTime) - getServerTime(), 0) + CLOCK_TOLERANCE_MS;
    const timer = setTimeout(
      () => refreshQueries(entranceListStore),
      Math.min(delayMs, MAX_DELAY_MS),
    );
    return () => clearTimeout(timer);
  }, [entrances]);
}
