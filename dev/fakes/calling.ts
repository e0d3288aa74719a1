import type { PushMessage } from '@foyer/contract/push';
import type {
  CallEndReason,
  CallSummary,
  NotificationTap,
  PushGateway,
  PushRegistry,
  SystemCallAction,
  SystemCallUi,
} from '../../mobile/src/services/calling';
import type { Unsubscribe } from '../../mobile/src/services/device';
import { Listeners } from './Listeners';

export class FakePushGateway implements PushGateway {
  pushToken: string | null = null;
  readonly messages = new Listeners<PushMessage>();
  readonly taps = new Listeners<NotificationTap>();

  async register(registry: PushRegistry): Promise<string> {
    this.pushToken = await registry.issuePushToken();
    return this.pushToken;
  }

  async unregister(): Promise<void> {
    this.pushToken = null;
  }

  onMessage(handler: (message: PushMessage) => Promise<void>): Unsubscribe {
    return this.messages.addListener(handler);
  }

  onTap(handler: (tap: NotificationTap) => void): Unsubscribe {
    return this.taps.addListener(handler);
  }
}

export class FakeSystemCallUi implements SystemCallUi {
  readonly callStates = new Map<string, 'ringing' | 'answered'>();
  /** The first reason that each call was ended with. */
  readonly endReasons = new Map<string, CallEndReason>();
  readonly actions = new Listeners<SystemCallAction>();
  missedCalls: CallSummary[] = [];
  dismissCount = 0;
  isMuted = false;
  isSpeakerEnabled = false;
  hasHeadset = false;

  async showIncomingCall({ callId }: CallSummary): Promise<void> {
    if (!this.callStates.has(callId)) this.callStates.set(callId, 'ringing');
  }

  async markCallAnswered({ callId }: CallSummary): Promise<void> {
    this.callStates.set(callId, 'answered');
  }

  async endCall(callId: string, reason: CallEndReason): Promise<void> {
    if (!this.endReasons.has(callId)) this.endReasons.set(callId, reason);
    this.callStates.delete(callId);
  }

  dismissCallScreen(): void {
    this.dismissCount++;
  }

  async showMissedCall(call: CallSummary): Promise<void> {
    this.missedCalls = [call, ...this.missedCalls.filter(({ callId }) => callId !== call.callId)];
  }

  async clearNotifications(): Promise<void> {
    this.missedCalls = [];
  }

  setMuted(_callId: string, isMuted: boolean): void {
    this.isMuted = isMuted;
  }

  async setSpeakerEnabled(_callId: string, isEnabled: boolean): Promise<void> {
    this.isSpeakerEnabled = isEnabled;
  }

  async isHeadsetConnected(): Promise<boolean> {
    return this.hasHeadset;
  }

  onAction(handler: (action: SystemCallAction) => Promise<void>): Unsubscribe {
    return this.actions.addListener(handler);
  }
}
