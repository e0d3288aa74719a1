import RNCallKeep, { type InitialEvents } from 'react-native-callkeep';
import type { SystemCallUi } from '../../services/calling';
import { logError } from '../../utils/errors';
import type { CallEvents } from '../CallEvents';
import { cancelMissedCall, clearNotifications, showMissedCall } from '../notifications';
import { CallAudioSession } from './CallAudioSession';
import { CallKitCall } from './CallKitCall';

export function createSystemCallUi(events: CallEvents): SystemCallUi {
  const audioSession = new CallAudioSession();
  // Ended calls are retained, so that a late VoIP push for one of them is recognised.
  const calls = new Map<string, CallKitCall>();

  function getCall(callId: string): CallKitCall {
    const call =
      calls.get(callId) ?? new CallKitCall(callId, (action) => events.actions.emit(action));
    calls.set(callId, call);
    return call;
  }

  function replayEvent(event: InitialEvents[number]): void {
    switch (event.name) {
      case 'RNCallKeepDidDisplayIncomingCall':
        return getCall(event.data.callUUID).handleDisplayResult(event.data.errorCode);
      case 'RNCallKeepPerformAnswerCallAction':
        return getCall(event.data.callUUID).handleAnswerAction();
      case 'RNCallKeepPerformEndCallAction':
        return getCall(event.data.callUUID).handleEndAction();
      case 'RNCallKeepDidPerformSetMutedCallAction':
        return getCall(event.data.callUUID).handleMuteAction(event.data.muted);
      case 'RNCallKeepDidActivateAudioSession':
        return audioSession.handleActivation();
      case 'RNCallKeepDidDeactivateAudioSession':
        return audioSession.handleDeactivation();
    }
  }

  async function replayInitialEvents(): Promise<void> {
    const initialEvents = await RNCallKeep.getInitialEvents();
    RNCallKeep.clearInitialEvents();
    initialEvents.forEach(replayEvent);
  }

  // callkeep buffers events only until its first listener, so all are added before the replay.
  RNCallKeep.addEventListener('didDisplayIncomingCall', ({ callUUID, errorCode }) =>
    getCall(callUUID).handleDisplayResult(errorCode),
  );
  RNCallKeep.addEventListener('answerCall', ({ callUUID }) =>
    getCall(callUUID).handleAnswerAction(),
  );
  RNCallKeep.addEventListener('endCall', ({ callUUID }) => getCall(callUUID).handleEndAction());
  RNCallKeep.addEventListener('didPerformSetMutedCallAction', ({ callUUID, muted }) =>
    getCall(callUUID).handleMuteAction(muted),
  );
  RNCallKeep.addEventListener('didReceiveStartCallAction', ({ callUUID }) => {
    if (callUUID) RNCallKeep.reportConnectedOutgoingCallWithUUID(callUUID);
  });
  RNCallKeep.addEventListener('didResetProvider', () =>
    calls.forEach((call) => call.handleEndAction()),
  );
  RNCallKeep.addEventListener('didActivateAudioSession', () => audioSession.handleActivation());
  RNCallKeep.addEventListener('didDeactivateAudioSession', () => audioSession.handleDeactivation());
  RNCallKeep.addEventListener('didChangeAudioRoute', (change) =>
    audioSession.handleRouteChange(change),
  );
  const initialReplay = replayInitialEvents().catch(logError);

  return {
    async showIncomingCall({ callId, entranceName, timeoutMs }) {
      // The user may already have answered or declined the call that AppDelegate reported.
      await initialReplay;
      getCall(callId).startRing(entranceName, timeoutMs);
      await cancelMissedCall(callId);
    },

    dismissCallScreen() {
      // CallKit closes its own screen when the call ends.
    },

    markCallAnswered: async ({ callId, entranceName }) =>
      getCall(callId).markAnswered(entranceName),
    endCall: async (callId, reason) => getCall(callId).markEnded(reason),
    setMuted: (callId, isMuted) => getCall(callId).setMuted(isMuted),
    setSpeakerEnabled: (_callId, isEnabled) => audioSession.setSpeakerEnabled(isEnabled),
    isHeadsetConnected: () => audioSession.isHeadsetConnected(),
    showMissedCall,
    clearNotifications,
    onAction: (handler) => events.actions.subscribe(handler),
  };
}
