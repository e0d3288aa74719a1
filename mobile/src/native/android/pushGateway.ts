import { AppState } from 'react-native';
import type { PushGateway, PushRegistry } from '../../services/calling';
import type { CallEvents } from '../CallEvents';
import { NativePushService } from '../specs/NativePushServiceAndroid';
import { registerJsTask } from './jsTasks';

export function createPushGateway(events: CallEvents, apiUrl: string): PushGateway {
  let unregisterCount = 0;

  async function register(registry: PushRegistry): Promise<string> {
    const initialUnregisterCount = unregisterCount;
    async function startService(pushToken: string): Promise<void> {
      // The user can sign out while a token is being read or issued.
      if (unregisterCount === initialUnregisterCount)
        await NativePushService.startService(apiUrl, pushToken);
    }

    const storedToken = await NativePushService.getPushToken();
    if (storedToken !== null) {
      // Restarts a force-stopped service even if the backend is unreachable.
      await startService(storedToken);
      // Rotation reconnects the service, which must not interrupt the ring that launched the app.
      if (AppState.currentState !== 'active') return storedToken;
    }
    const issuedToken = await registry.issuePushToken();
    await startService(issuedToken);
    return issuedToken;
  }

  function unregister(): Promise<void> {
    unregisterCount += 1;
    return NativePushService.stopService();
  }

  registerJsTask('PushMessage', (payload) => events.emitPushPayload(JSON.parse(payload)));
  return {
    register,
    unregister,
    onMessage: (handler) => events.messages.subscribe(handler),
    onTap: (handler) => events.taps.subscribe(handler),
  };
}
