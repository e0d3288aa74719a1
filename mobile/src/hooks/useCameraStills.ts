import { useEffect, useRef, useState } from 'react';
import { createStillUrl } from '../api/cameras';
import { getAuthHeaders } from '../api/client';
import { getServices } from '../services';
import { logError } from '../utils/errors';

const REFRESH_INTERVAL_MS = 3_000;

export interface Still {
  url: string;
  uri: string;
}

/** Resolves null on failure, which the caller shows as a missing picture. */
function loadStill(cameraId: string): Promise<Still | null> {
  const url = createStillUrl(cameraId);
  const download = getServices().imageCache.loadImage({ url, headers: getAuthHeaders() });
  return download.then((uri) => ({ url, uri })).catch(() => null);
}

function removeStill({ url }: Still): void {
  getServices().imageCache.removeImage(url).catch(logError);
}

/**
 * Returns the latest two stills, oldest first, so that one stays visible while the other is
 * decoded. The list is empty after a failure, and undefined before the first response.
 */
export function useCameraStills(cameraId: string, isRefreshing: boolean): Still[] | undefined {
  const [stills, setStills] = useState<Still[]>();
  const cachedStills = useRef<Still[]>([]);

  useEffect(() => () => cachedStills.current.forEach(removeStill), []);

  useEffect(() => {
    if (!isRefreshing) return;
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function refreshStill(): Promise<void> {
      const still = await loadStill(cameraId);
      if (isStopped) {
        if (still) removeStill(still);
        return;
      }
      const latestStills = still ? [...cachedStills.current.slice(-1), still] : [];
      cachedStills.current.filter((cached) => !latestStills.includes(cached)).forEach(removeStill);
      cachedStills.current = latestStills;
      setStills(latestStills);
      timer = setTimeout(refreshStill, REFRESH_INTERVAL_MS);
    }

    void refreshStill();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [cameraId, isRefreshing]);

  return stills;
}
