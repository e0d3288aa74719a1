import { VIDEO_TIMEOUT_MS } from '@foyer/contract/timing';
import { convertToApiError } from '../api/ApiError';
import { MediaConnection } from '../api/MediaConnection';
import type { Unsubscribe } from '../services/device';
import { observeVideoFrames } from './calls/videoFrames';

export interface CameraStreamState {
  streamUrl: string | null;
  /** True while frames are being decoded. */
  hasVideo: boolean;
  /** Set once the stream has failed and been closed. */
  errorMessage: string | null;
}

export const INITIAL_STREAM_STATE: CameraStreamState = {
  streamUrl: null,
  hasVideo: false,
  errorMessage: null,
};

/** Opens a camera's live stream and reports its state. The returned function closes it. */
export function openCameraStream(
  cameraId: string,
  listener: (state: CameraStreamState) => void,
): Unsubscribe {
  let state = INITIAL_STREAM_STATE;
  let isClosed = false;
  let videoTimer: ReturnType<typeof setTimeout> | undefined;
  let stopObservingFrames: Unsubscribe | undefined;

  const connection = new MediaConnection(
    { cameraId },
    {
      onVideoStream: (streamUrl) => updateState({ streamUrl }),
      onStateChange: (peerState) => {
        if (peerState === 'failed' || peerState === 'closed') failStream('The live video stopped.');
      },
    },
  );

  function updateState(changes: Partial<CameraStreamState>): void {
    state = { ...state, ...changes };
    if (!isClosed) listener(state);
  }

  function closeStream(): void {
    isClosed = true;
    clearTimeout(videoTimer);
    stopObservingFrames?.();
    connection.close();
  }

  function failStream(errorMessage: string): void {
    if (isClosed) return;
    updateState({ ...INITIAL_STREAM_STATE, errorMessage });
    closeStream();
  }

  function setHasVideo(hasVideo: boolean): void {
    updateState({ hasVideo });
    clearTimeout(videoTimer);
    if (!hasVideo) {
      videoTimer = setTimeout(() => failStream('No video from this camera.'), VIDEO_TIMEOUT_MS);
    }
  }

  async function connectStream(): Promise<void> {
    await connection.open();
    if (!connection.peer) return;
    setHasVideo(false);
    stopObservingFrames = observeVideoFrames(connection.peer, setHasVideo);
  }

  connectStream().catch((error: unknown) => failStream(convertToApiError(error).message));
  return closeStream;
}
