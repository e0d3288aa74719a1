import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts the `KeepAlive` JS task. Rejects in the background if no foreground service runs. */
  startKeepAliveTask(): Promise<void>;
  /** Requires a visible Activity and RECORD_AUDIO. Its notification starts the `HangUp` JS task. */
  startMicrophoneService(callId: string, entranceName: string): Promise<void>;
  stopMicrophoneService(): void;
  finishCallActivity(): void;
  /** Resolves the `AudioDeviceInfo.TYPE_*` value of each connected output. */
  listAudioOutputTypes(): Promise<number[]>;
}

export const NativeCallSupport = TurboModuleRegistry.getEnforcing<Spec>('CallSupportAndroid');
