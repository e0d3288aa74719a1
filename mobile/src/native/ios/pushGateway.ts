import { REQUEST_TIMEOUT_MS } from '@foyer/contract/timing';
import VoipPush from 'react-native-voip-push-notification';
import type { PushGateway, PushRegistry } from '../../services/calling';
import { logError } from '../../utils/errors';
import type { CallEvents } from '../CallEvents';

/** AppDelegate registers with PushKit at launch, and reports each push to CallKit itself. */
export function createPushGateway(events: CallEvents): PushGateway {
  let currentRegistry: PushRegistry | null = null;
  let currentToken: string | null = null;
  const tokenListeners = new Set<(token: string) => void>();

  function handleToken(token: string): void {
    if (token === currentToken) return;
    currentToken = token;
    // A register call that is waiting for the token saves it itself.
    if (tokenListeners.size === 0) currentRegistry?.savePushToken(token).catch(logError);
    tokenListeners.forEach((listener) => listener(token));
    tokenListeners.clear();
  }

  function waitForToken(): Promise<string> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        tokenListeners.delete(resolveToken);
        reject(new Error(`PushKit supplied no token within ${REQUEST_TIMEOUT_MS} ms`));
      }, REQUEST_TIMEOUT_MS);
      function resolveToken(token: string): void {
        clearTimeout(timer);
        resolve(token);
      }
      tokenListeners.add(resolveToken);
    });
  }

  // Adding the first listener flushes the native buffer, so didLoadWithEvents must be first.
  VoipPush.addEventListener('didLoadWithEvents', (bufferedEvents) => {
    for (const event of bufferedEvents) {
      if (event.name === 'RNVoipPushRemoteNotificationsRegisteredEvent') handleToken(event.data);
      else void events.emitPushPayload(event.data);
    }
  });
  VoipPush.addEventListener('register', handleToken);
  VoipPush.addEventListener('notification', (payload) => events.emitPushPayload(payload));

  return {
    async register(registry) {
      currentRegistry = registry;
      const token = currentToken ?? (await waitForToken());
      await registry.savePushToken(token);
      return token;
    },

    async unregister() {
      currentRegistry = null;
    },

    onMessage: (handler) => events.messages.subscribe(handler),
    onTap: (handler) => events.taps.subscribe(handler),
  };
}
