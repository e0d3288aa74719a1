import { AppState } from 'react-native';
import type { PushGateway, PushRegistry } from '../../services/calling';
import type { CallEvents } from '../CallEvents';
import { NativePushService } from '../specs/NativePushServiceAndroid';
import { registerJsTask } from './jsTasks';

async function startPushService(apiUrl: string, registry: PushRegistry): Promise<string> {
  const storedToken = await NativePushService.getPushToken();
  if (storedToken !== null) {
    // Restarts a force-stopped service even if the backend is unreachable.
    await NativePushService.startService(apiUrl, storedToken);
    // Rotation reconnects the service, which must not interrupt the ring that launched the app.
    if (AppState.currentState !== 'active') return storedToken;
  }
  const issuedToken = await registry.issuePushToken();
  await NativePushService.startService(apiUrl, issuedToken);
  return issuedToken;
}

export function createPushGateway(events: CallEvents, apiUrl: string): PushGateway {
  registerJsTask('PushMessage', (payload) => events.emitPushPayload(JSON.parse(payload)));
  return {
    register: (registry) => startPushService(apiUrl, registry),
    unregister: () => NativePushService.stopService(),
    onMessage: (handler) => events.messages.subscribe(handler),
    onTap: (handler) => events.taps.subscribe(handler),
  };
}
