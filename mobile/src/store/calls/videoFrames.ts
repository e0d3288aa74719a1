import type { Unsubscribe } from '../../services/device';
import type { Peer } from '../../services/webRtc';
import { logError } from '../../utils/errors';

const FIRST_FRAME_POLL_INTERVAL_MS = 100;
/** A frozen picture must not be presented as live for longer than two of these intervals. */
const STALL_POLL_INTERVAL_MS = 3_000;

/** Reports when `peer` starts or stops decoding video. WebRTC has no event for either. */
export function observeVideoFrames(peer: Peer, listener: (hasVideo: boolean) => void): Unsubscribe {
  let previousFrameCount = 0;
  let hadVideo = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function pollFrameCount(): Promise<void> {
    const frameCount = await peer.getDecodedFrameCount();
    if (isStopped) return;
    const hasVideo = frameCount > previousFrameCount;
    if (hasVideo !== hadVideo) listener(hasVideo);
    previousFrameCount = frameCount;
    hadVideo = hasVideo;
    timer = setTimeout(
      () => pollFrameCount().catch(logError),
      hasVideo ? STALL_POLL_INTERVAL_MS : FIRST_FRAME_POLL_INTERVAL_MS,
    );
  }

  pollFrameCount().catch(logError);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
