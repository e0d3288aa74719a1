import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves null before registration and after the backend has rejected the token. */
  getPushToken(): Promise<string | null>;
  /** Stores the credentials, so that the service also starts after a reboot. */
  startService(apiUrl: string, pushToken: string): Promise<void>;
  /** Also deletes the stored credentials. */
  stopService(): Promise<void>;
}

export const NativePushService = TurboModuleRegistry.getEnforcing<Spec>('PushServiceAndroid');
