import { getServices } from '../../services';
import type { SystemCallAction } from '../../services/calling';
import { logError } from '../../utils/errors';
import { answerCall, endCall, resolveCall } from './callActions';
import { findEndReason } from './callLifecycle';
import { findOngoingCall, updateCall, useCallStore } from './callStore';
import { stopTestRing } from './testRing';

async function handleSystemAnswer(callId: string): Promise<void> {
  const call = await resolveCall(callId).catch(logError);
  if (call && !findEndReason(callId)) await answerCall(call);

  // The system already shows a connected call. After a failure, only the app offers Answer again.
  const phase = findOngoingCall(callId)?.phase;
  if (phase !== 'answering' && phase !== 'active') {
    await getServices().systemCallUi.endCall(callId, 'failed');
  }
}

/** Handles a button of CallKit or of the call notification. */
export async function handleSystemAction(action: SystemCallAction): Promise<void> {
  const { callId } = action;
  if (callId === useCallStore.getState().testRingId) return stopTestRing();
  switch (action.type) {
    case 'answer':
      return handleSystemAnswer(callId);
    case 'mute':
      return updateCall(callId, { isMuted: action.isMuted });
    case 'end':
      // CallKit also reports the end of a call that the app has ended.
      if (!findEndReason(callId)) await endCall(callId);
  }
}
