import type { WatchRequest, WatchState } from '@foyer/contract/watch';
import { FakeWatch } from '../../fakes/FakeWatch';
import { Listeners } from '../../fakes/Listeners';
import { onChannelMessage, postChannelMessage } from '../watch/watchChannel';

/** Emitted before a request is delivered, so that the entry point can start a closed app. */
export const watchRequestArrivals = new Listeners<WatchRequest>();

/** The phone's end of the connection to watch.html. */
export class BrowserWatch extends FakeWatch {
  constructor() {
    super();
    onChannelMessage(async (message) => {
      if (message.kind !== 'request') return;
      await watchRequestArrivals.emitEvent(message.request);
      const response = await this.sendRequest(message.request);
      postChannelMessage({ kind: 'response', requestId: message.requestId, response });
    });
  }

  override async publishState(state: WatchState): Promise<void> {
    await super.publishState(state);
    postChannelMessage({ kind: 'state', state });
  }
}
