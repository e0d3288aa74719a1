import type { WatchResponse, WatchState } from '@foyer/contract/watch';
import type { Unsubscribe } from './device';

/** Validates `requestJson` itself, and never rejects. */
export type WatchRequestHandler = (requestJson: string) => Promise<WatchResponse>;

/** WatchConnectivity on iOS; the Wear OS Data Layer on Android. */
export interface Watch {
  /** Also alerts a closed watch app to each ringing call. It resolves if no watch is paired. */
  publishState(state: WatchState): Promise<void>;
  /** Call it once, synchronously at launch, to receive the request that launched the app. */
  onRequest(handler: WatchRequestHandler): Unsubscribe;
}
