import type { Logger } from 'pino';
import type { CameraDriver, CameraStream } from '../drivers/types';
import { CommandError, describeError } from '../errors';
import { CachedVideoSource } from '../media/CachedVideoSource';
import type { MediaSession } from '../media/MediaSession';
import type { MediaRequest, MediaSessionRegistry } from '../media/MediaSessionRegistry';
import { prepareOffer } from '../media/offer';

const MAX_VIEWER_COUNT = 8;

interface Source {
  stream: CameraStream;
  video: CachedVideoSource;
}

/** One stream from a camera, shared by its viewers and closed with the last of them. */
export class SharedCameraStream {
  private readonly sessions = new Set<MediaSession>();
  private readonly source: Promise<Source>;
  private sourceClosure: Promise<void> | null = null;

  constructor(
    driver: CameraDriver,
    private readonly mediaSessions: MediaSessionRegistry,
    private readonly logger: Logger,
  ) {
    this.source = this.openSource(driver);
  }

  get isClosed(): boolean {
    return this.sourceClosure !== null;
  }

  /** Returns the SDP answer. */
  async openSession(request: MediaRequest): Promise<string> {
    if (this.sessions.size >= MAX_VIEWER_COUNT) throw new CommandError('viewer_limit');
    // Created before the source has opened, so that a `media:close` in the meantime finds it.
    const session = this.mediaSessions.createSession(request);
    this.sessions.add(session);
    session.once('close', () => {
      this.sessions.delete(session);
      if (this.sessions.size === 0) this.sourceClosure ??= this.closeSource();
    });
    try {
      const { video } = await this.source;
      const offer = prepareOffer(request.sdp, { audio: null, video: video.codec });
      return await session.answerOffer(offer, video);
    } catch (error) {
      session.close();
      throw error;
    }
  }

  /** Resolves once the source is closed. */
  async abortSessions(reason: string): Promise<void> {
    for (const session of this.sessions) session.abort(reason);
    await this.sourceClosure;
  }

  private async openSource(driver: CameraDriver): Promise<Source> {
    try {
      const stream = await driver.openStream();
      stream.onEnd(() => void this.abortSessions('camera ended the stream'));
      return { stream, video: new CachedVideoSource(stream) };
    } catch (error) {
      this.logger.warn({ reason: describeError(error) }, 'cannot open the camera stream');
      throw new CommandError('camera_offline');
    }
  }

  private async closeSource(): Promise<void> {
    const [source] = await Promise.allSettled([this.source]);
    if (source.status === 'rejected') return;
    source.value.video.close();
    await source.value.stream.close().catch((error: unknown) => {
      this.logger.warn({ reason: describeError(error) }, 'cannot close the camera stream');
    });
  }
}
