import { RING_TIMEOUT_MS } from '@foyer/contract/timing';
import RNCallKeep, { CONSTANTS, type EventsPayload } from 'react-native-callkeep';
import type { CallEndReason, SystemCallAction } from '../../services/calling';

const END_REASON_CODES = {
  remote: CONSTANTS.END_CALL_REASONS.REMOTE_ENDED,
  answeredElsewhere: CONSTANTS.END_CALL_REASONS.ANSWERED_ELSEWHERE,
  missed: CONSTANTS.END_CALL_REASONS.UNANSWERED,
  failed: CONSTANTS.END_CALL_REASONS.FAILED,
};

const CALL_OPTIONS = {
  ios: {
    supportsHolding: false,
    supportsDTMF: false,
    supportsGrouping: false,
    supportsUngrouping: false,
  },
};

/** Makes iOS open the app once the phone is unlocked. */
const HAS_VIDEO = true;

/** `rejected` means that CallKit refused to ring, as it does under Do Not Disturb. */
type CallState = 'unreported' | 'ringing' | 'rejected' | 'answered' | 'ended';

/**
 * One call's state in CallKit. CallKit raises the same events for the app's own requests as for the
 * user's taps, so `onAction` is called only for an event that this object did not request.
 */
export class CallKitCall {
  private state: CallState = 'unreported';
  private ringTimer: ReturnType<typeof setTimeout> | undefined;
  private endReason: CallEndReason | null = null;
  private isMuted = false;
  private readonly pendingMuteRequests: boolean[] = [];

  constructor(
    private readonly callId: string,
    private readonly onAction: (action: SystemCallAction) => void,
  ) {}

  startRing(entranceName: string, timeoutMs: number): void {
    // A call ends as failed if the backend is unreachable, and may still be ringing afterwards.
    if (this.state === 'unreported' || this.endReason === 'failed') {
      RNCallKeep.displayIncomingCall(
        this.callId,
        entranceName,
        entranceName,
        'generic',
        HAS_VIDEO,
        CALL_OPTIONS,
      );
      this.setState('ringing');
    }
    if (this.state === 'ringing') this.setRingTimeout(timeoutMs);
  }

  markAnswered(entranceName: string): void {
    if (this.state === 'answered') return;
    if (this.state === 'ringing') {
      RNCallKeep.answerIncomingCall(this.callId);
    } else {
      // There is no incoming call to answer, and only a CallKit call activates the audio session.
      RNCallKeep.startCall(this.callId, entranceName, entranceName, 'generic', HAS_VIDEO);
    }
    this.setState('answered');
  }

  markEnded(reason: CallEndReason): void {
    if (this.state === 'ended') return;
    this.setState('ended', reason);
    if (reason === 'local') RNCallKeep.endCall(this.callId);
    else RNCallKeep.reportEndCallWithUUID(this.callId, END_REASON_CODES[reason]);
  }

  setMuted(isMuted: boolean): void {
    if (isMuted === this.isMuted) return;
    this.isMuted = isMuted;
    this.pendingMuteRequests.push(isMuted);
    RNCallKeep.setMutedCall(this.callId, isMuted);
  }

  /** Handles the result of a report by `startRing` or, for a VoIP push, by AppDelegate. */
  handleDisplayResult(errorCode: EventsPayload['didDisplayIncomingCall']['errorCode']): void {
    // The socket and the VoIP push have both reported this call.
    if (errorCode === 'CallUUIDAlreadyExists' || this.state === 'answered') return;
    if (this.state === 'ended') {
      RNCallKeep.reportEndCallWithUUID(this.callId, END_REASON_CODES.remote);
    } else if (errorCode) {
      this.setState('rejected');
    } else if (this.state !== 'ringing') {
      this.setState('ringing');
      this.setRingTimeout(RING_TIMEOUT_MS);
    }
  }

  handleAnswerAction(): void {
    if (this.state === 'answered' || this.state === 'ended') return;
    this.setState('answered');
    this.onAction({ type: 'answer', callId: this.callId });
  }

  handleEndAction(): void {
    if (this.state === 'ended') return;
    this.setState('ended');
    this.onAction({ type: 'end', callId: this.callId });
  }

  handleMuteAction(isMuted: boolean): void {
    if (this.pendingMuteRequests.shift() === isMuted) return;
    this.isMuted = isMuted;
    this.onAction({ type: 'mute', callId: this.callId, isMuted });
  }

  private setState(state: CallState, endReason: CallEndReason | null = null): void {
    clearTimeout(this.ringTimer);
    this.state = state;
    this.endReason = endReason;
  }

  private setRingTimeout(timeoutMs: number): void {
    clearTimeout(this.ringTimer);
    this.ringTimer = setTimeout(() => this.markEnded('missed'), timeoutMs);
  }
}
