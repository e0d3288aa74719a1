import type { Unsubscribe } from '../services/device';

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
