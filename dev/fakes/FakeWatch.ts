import {
  watchResponseSchema,
  watchStateSchema,
  type WatchResponse,
  type WatchState,
} from '@foyer/contract/watch';
import type { Unsubscribe } from '../../mobile/src/services/device';
import type { Watch, WatchRequestHandler } from '../../mobile/src/services/watch';

/** Validates everything that the phone sends against the contract. */
export class FakeWatch implements Watch {
  state: WatchState | null = null;
  private handler: WatchRequestHandler | null = null;

  async publishState(state: WatchState): Promise<void> {
    this.state = watchStateSchema.parse(state);
  }

  onRequest(handler: WatchRequestHandler): Unsubscribe {
    this.handler = handler;
    return () => (this.handler = null);
  }

  async sendRequest(request: unknown): Promise<WatchResponse> {
    if (!this.handler) throw new Error('sendRequest was called before initializeApp');
    return watchResponseSchema.parse(await this.handler(JSON.stringify(request)));
  }
}
