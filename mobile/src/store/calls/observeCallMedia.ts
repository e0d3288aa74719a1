import type { Unsubscribe } from '../../services/device';
import { combineSubscriptions } from '../../utils/subscriptions';
import { useConnectivityStore } from '../connectivityStore';
import { endCall } from './callActions';
import { CallMedia } from './CallMedia';
import { isCallScreenVisible, onCallScreenChange } from './callScreenVisibility';
import { useCallStore, type TrackedCall } from './callStore';

/** A controller serves few viewers, so a ringing phone takes a session only while it shows video. */
function findCallNeedingMedia(): TrackedCall | undefined {
  const [firstCall] = useCallStore.getState().calls;
  if (firstCall?.phase === 'ended') return undefined;
  return firstCall?.phase === 'ringing' && !isCallScreenVisible() ? undefined : firstCall;
}

/** Opens and closes media to match the call on the screen. */
export function observeCallMedia(): Unsubscribe {
  let media: CallMedia | null = null;

  function closeMedia(): void {
    media?.close();
    media = null;
  }

  function updateMedia(): void {
    const trackedCall = findCallNeedingMedia();
    if (media?.callId !== trackedCall?.call.id) closeMedia();
    if (!trackedCall) return;
    if (!media) {
      const callId = trackedCall.call.id;
      media = new CallMedia(callId, () => endCall(callId, 'failed'));
      void media.openConnection();
    }
    media.applyCall(trackedCall);
  }

  return combineSubscriptions([
    onCallScreenChange(updateMedia),
    // ICE takes several seconds to detect that the previous network is gone.
    useConnectivityStore.subscribe(({ isConnected, networkType }, previousState) => {
      if (previousState.networkType === null || previousState.networkType === networkType) return;
      if (isConnected) void media?.openConnection();
    }),
    closeMedia,
  ]);
}
