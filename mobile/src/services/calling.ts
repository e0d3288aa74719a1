import type { PushMessage } from '@foyer/contract/push';
import type { Unsubscribe } from './device';

/** The backend operations that a platform needs to obtain or store its token. */
export interface PushRegistry {
  /** Android: the backend generates and stores the token. */
  issuePushToken(): Promise<string>;
  /** iOS: stores the PushKit token, at registration and whenever it rotates. */
  savePushToken(pushToken: string): Promise<void>;
}

export interface NotificationTap {
  type: 'incomingCall' | 'missedCall';
  callId: string;
}

export interface PushGateway {
  /** Starts delivery for the signed-in session, and returns the device token. */
  register(registry: PushRegistry): Promise<string>;
  unregister(): Promise<void>;
  /**
   * A background task stays alive until the handler's promise settles. On iOS, CallKit is already
   * ringing when the handler runs, so a message that must not ring needs an `endCall`.
   */
  onMessage(handler: (message: PushMessage) => Promise<void>): Unsubscribe;
  /** Also delivers the tap that launched the app. */
  onTap(handler: (tap: NotificationTap) => void): Unsubscribe;
}

export type SystemCallAction =
  { type: 'answer' | 'end'; callId: string } | { type: 'mute'; callId: string; isMuted: boolean };

export type CallEndReason = 'local' | 'remote' | 'answeredElsewhere' | 'missed' | 'failed';

export interface CallSummary {
  callId: string;
  entranceName: string;
}

/** CallKit on iOS; the full-screen notification and the call Activity on Android. */
export interface SystemCallUi {
  /** Rings for at most `timeoutMs`. Idempotent per `callId`. */
  showIncomingCall(call: CallSummary & { timeoutMs: number }): Promise<void>;
  /** Stops the ring and starts the call's audio session. Idempotent per `callId`. */
  markCallAnswered(call: CallSummary): Promise<void>;
  /** Stops the ring or the audio session. It accepts an unknown `callId`. */
  endCall(callId: string, reason: CallEndReason): Promise<void>;
  /**
   * Call it once the call screen has nothing left to show, whether or not it is mounted. On Android
   * it closes the lock-screen Activity, and ends the task that fires timers in the background.
   */
  dismissCallScreen(): void;
  showMissedCall(call: CallSummary): Promise<void>;
  clearNotifications(): Promise<void>;
  setMuted(callId: string, isMuted: boolean): void;
  /** With the speaker off, audio uses a connected headset, or else the earpiece. */
  setSpeakerEnabled(callId: string, isEnabled: boolean): Promise<void>;
  isHeadsetConnected(): Promise<boolean>;
  /**
   * `end` is Decline while ringing and Hang up afterwards. Actions that occurred before
   * JavaScript loaded are delivered to the first handler; the one that launched the app may be
   * delivered twice. The app's own requests are never reported as actions.
   */
  onAction(handler: (action: SystemCallAction) => Promise<void>): Unsubscribe;
}
