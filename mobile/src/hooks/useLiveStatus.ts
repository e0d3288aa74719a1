import type { Controller } from '@foyer/contract/devices';
import { useEffect, useState } from 'react';
import { onServerEvent } from '../api/socket';

type StatusFields = Pick<Controller, 'status' | 'lastSeen'>;

/** `offline` is the last status for any one `lastSeen`, because only a heartbeat can end it. */
function isSuperseded(update: StatusFields, fetched: StatusFields): boolean {
  if (update.lastSeen === fetched.lastSeen) return fetched.status === 'offline';
  return (update.lastSeen ?? '') < (fetched.lastSeen ?? '');
}

/**
 * Returns a function that applies the latest `device:status` to a fetched controller. Every
 * controller causes that event once a minute, so refetching in response would load the backend.
 */
export function useLiveStatus(): (controller: Controller) => Controller {
  const [updates, setUpdates] = useState<Record<string, StatusFields>>({});
  useEffect(
    () =>
      onServerEvent('device:status', ({ controllerId, ...update }) =>
        setUpdates((current) => ({ ...current, [controllerId]: update })),
      ),
    [],
  );
  return (controller) => {
    const update = updates[controller.id];
    return update && !isSuperseded(update, controller) ? { ...controller, ...update } : controller;
  };
}
