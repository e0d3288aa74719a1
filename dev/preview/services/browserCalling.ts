import {
  PUSH_SOCKET_EVENT,
  PUSH_SOCKET_PATH,
  pushMessageSchema,
  type PushMessage,
} from '@foyer/contract/push';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import type { Services } from '../../../mobile/src/services';
import type {
  CallSummary,
  NotificationTap,
  PushRegistry,
} from '../../../mobile/src/services/calling';
import type { KeyValueStorage } from '../../../mobile/src/services/storage';
import { FakePushGateway, FakeSystemCallUi } from '../../fakes/calling';
import { Listeners } from '../../fakes/Listeners';

const PUSH_TOKEN_KEY = 'pushToken';

/** What the simulated OS shows while the app is closed. */
export const useSystemUiStore = create(() => ({
  isCallScreenShown: false,
  missedCalls: [] as CallSummary[],
}));

/** Emitted before a message is delivered, so that the entry point can start a closed app. */
export const pushArrivals = new Listeners<PushMessage>();
export const notificationTaps = new Listeners<NotificationTap>();

/** Holds the backend's push connection independently of the app, as Android's push service does. */
class BrowserPushGateway extends FakePushGateway {
  override readonly taps = notificationTaps;
  private socket: Socket | null = null;

  constructor(private readonly storage: KeyValueStorage) {
    super();
    void this.openConnection();
  }

  override async register(registry: PushRegistry): Promise<string> {
    const pushToken = await super.register(registry);
    await this.storage.setItem(PUSH_TOKEN_KEY, pushToken);
    await this.openConnection();
    return pushToken;
  }

  override async unregister(): Promise<void> {
    await super.unregister();
    await this.storage.removeItem(PUSH_TOKEN_KEY);
    this.socket?.disconnect();
  }

  private async openConnection(): Promise<void> {
    const pushToken = await this.storage.getItem(PUSH_TOKEN_KEY);
    if (pushToken === null) return;
    this.socket?.disconnect();
    this.socket = io({
      path: PUSH_SOCKET_PATH,
      auth: { pushToken },
      transports: ['websocket'],
      forceNew: true,
    });
    this.socket.on(PUSH_SOCKET_EVENT, async (payload: unknown) => {
      const message = pushMessageSchema.parse(payload);
      await pushArrivals.emitEvent(message);
      await this.messages.emitEvent(message);
    });
  }
}

class BrowserSystemCallUi extends FakeSystemCallUi {
  override async showIncomingCall(call: CallSummary): Promise<void> {
    await super.showIncomingCall(call);
    useSystemUiStore.setState({ isCallScreenShown: true });
  }

  override dismissCallScreen(): void {
    useSystemUiStore.setState({ isCallScreenShown: false });
  }

  override async showMissedCall(call: CallSummary): Promise<void> {
    await super.showMissedCall(call);
    useSystemUiStore.setState({ missedCalls: this.missedCalls });
  }

  override async clearNotifications(): Promise<void> {
    await super.clearNotifications();
    useSystemUiStore.setState({ missedCalls: [] });
  }
}

export function createBrowserCalling(
  storage: KeyValueStorage,
): Pick<Services, 'pushGateway' | 'systemCallUi'> {
  return { pushGateway: new BrowserPushGateway(storage), systemCallUi: new BrowserSystemCallUi() };
}
