import type { SystemCallUi } from '../../services/calling';
import { logError } from '../../utils/errors';
import type { CallEvents } from '../CallEvents';
import {
  cancelIncomingCall,
  cancelMissedCall,
  clearNotifications,
  displayIncomingCall,
  showMissedCall,
} from '../notifications';
import { NativeCallSupport } from '../specs/NativeCallSupportAndroid';
import { isHeadsetConnected, setSpeakerEnabled, startCallAudio, type CallAudio } from './callAudio';
import { registerJsTask } from './jsTasks';
import { KeepAliveTask } from './KeepAliveTask';

export function createSystemCallUi(events: CallEvents): SystemCallUi {
  const keepAliveTask = new KeepAliveTask();
  const ringDisplays = new Map<string, Promise<void>>();
  let callAudio: CallAudio | null = null;

  async function stopRing(callId: string): Promise<void> {
    const ringDisplay = ringDisplays.get(callId);
    ringDisplays.delete(callId);
    // Notifee uses a thread pool, so a cancellation could otherwise overtake the display.
    await ringDisplay?.catch(logError);
    await cancelIncomingCall(callId);
  }

  registerJsTask('HangUp', (callId) => events.actions.emit({ type: 'end', callId }));

  return {
    async showIncomingCall({ timeoutMs, ...call }) {
      if (ringDisplays.has(call.callId)) return;
      const ringDisplay = displayIncomingCall(call, timeoutMs);
      ringDisplays.set(call.callId, ringDisplay);
      keepAliveTask.start();
      await ringDisplay;
      await cancelMissedCall(call.callId);
    },

    async markCallAnswered(call) {
      if (callAudio?.callId === call.callId) return;
      callAudio?.stop();
      callAudio = startCallAudio(call);
      keepAliveTask.start();
      await stopRing(call.callId);
    },

    async endCall(callId) {
      if (callAudio?.callId === callId) {
        callAudio.stop();
        callAudio = null;
      }
      await stopRing(callId);
    },

    dismissCallScreen() {
      NativeCallSupport.finishCallActivity();
      keepAliveTask.stop();
    },

    setMuted() {
      // Android's call notification has no mute control to update.
    },

    setSpeakerEnabled: async (_callId, isEnabled) => setSpeakerEnabled(isEnabled),
    isHeadsetConnected,
    showMissedCall,
    clearNotifications,
    onAction: (handler) => events.actions.subscribe(handler),
  };
}
