import type { Unsubscribe } from '../../services/device';

export function observeCalls(): Unsubscribe {
  return () => undefined;
}
