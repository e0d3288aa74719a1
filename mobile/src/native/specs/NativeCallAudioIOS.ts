import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** While disabled, WebRTC neither starts its audio unit nor activates the audio session. */
  setAudioEnabled(isEnabled: boolean): void;
  /** Sets or clears the speaker override. callkeep's `setAudioRoute` never clears it. */
  setSpeakerEnabled(isEnabled: boolean): Promise<void>;
  /** Resolves the `AVAudioSession.Port` value of each output in the current route. */
  listOutputPortTypes(): Promise<string[]>;
}

export const NativeCallAudio = TurboModuleRegistry.getEnforcing<Spec>('CallAudioIOS');
