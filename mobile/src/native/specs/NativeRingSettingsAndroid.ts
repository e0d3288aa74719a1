import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Always true before Android 14. */
  canUseFullScreenIntent(): Promise<boolean>;
  openFullScreenIntentSettings(): Promise<void>;
  requestBatteryExemption(): Promise<void>;
}

export const NativeRingSettings = TurboModuleRegistry.getEnforcing<Spec>('RingSettingsAndroid');
