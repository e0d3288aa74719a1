import type { EventsPayload } from 'react-native-callkeep';
import { RTCAudioSession } from 'react-native-webrtc';
import { logError } from '../../utils/errors';
import { NativeCallAudio } from '../specs/NativeCallAudioIOS';

const BUILT_IN_PORT_TYPES = ['Speaker', 'Receiver'];
/** The value of `AVAudioSession.RouteChangeReason.categoryChange`. */
const CATEGORY_CHANGE_REASON = 3;

/**
 * Hands CallKit's audio session to WebRTC. The media session opens while the call is ringing, so
 * WebRTC's audio remains disabled until CallKit activates the session at Answer.
 */
export class CallAudioSession {
  private isActive = false;
  private isSpeakerEnabled = false;

  constructor() {
    NativeCallAudio.setAudioEnabled(false);
  }

  handleActivation(): void {
    this.isActive = true;
    RTCAudioSession.audioSessionDidActivate();
    NativeCallAudio.setAudioEnabled(true);
    this.applySpeakerOverride().catch(logError);
  }

  handleDeactivation(): void {
    this.isActive = false;
    NativeCallAudio.setAudioEnabled(false);
    RTCAudioSession.audioSessionDidDeactivate();
  }

  handleRouteChange({ reason }: EventsPayload['didChangeAudioRoute']): void {
    // iOS clears the override whenever the session is reconfigured.
    if (reason === CATEGORY_CHANGE_REASON) this.applySpeakerOverride().catch(logError);
  }

  setSpeakerEnabled(isEnabled: boolean): Promise<void> {
    this.isSpeakerEnabled = isEnabled;
    return this.applySpeakerOverride();
  }

  async isHeadsetConnected(): Promise<boolean> {
    const portTypes = await NativeCallAudio.listOutputPortTypes();
    return portTypes.some((portType) => !BUILT_IN_PORT_TYPES.includes(portType));
  }

  private async applySpeakerOverride(): Promise<void> {
    if (this.isActive) await NativeCallAudio.setSpeakerEnabled(this.isSpeakerEnabled);
  }
}
