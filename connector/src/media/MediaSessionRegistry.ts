import type { CommandPayload } from '@foyer/contract/controllerProtocol';
import type { Logger } from 'pino';
import type { BackendClient } from '../client/BackendClient';
import { CommandError } from '../errors';
import { createIceConfig } from './iceConfig';
import { MediaSession } from './MediaSession';

export type MediaRequest = CommandPayload<'media:open'>;

interface MediaSessionRegistryOptions {
  backend: BackendClient;
  mediaAddress?: string;
  logger: Logger;
}

/** Owns the open media sessions of calls and cameras, by `mediaSessionId`. */
export class MediaSessionRegistry {
  private readonly sessions = new Map<string, MediaSession>();
  private readonly pendingReleases = new Set<Promise<void>>();

  constructor(private readonly options: MediaSessionRegistryOptions) {}

  createSession({ mediaSessionId, iceServers }: MediaRequest): MediaSession {
    const { backend, mediaAddress, logger } = this.options;
    this.closeSession(mediaSessionId);
    const session = new MediaSession(createIceConfig(iceServers, mediaAddress));
    this.sessions.set(mediaSessionId, session);
    session.once('abort', (reason) => {
      logger.info({ mediaSessionId, reason }, 'media session aborted');
      void backend.sendReportWithRetry('media:closed', { mediaSessionId });
    });
    session.once('close', () => {
      this.sessions.delete(mediaSessionId);
      this.releaseSession(session);
    });
    return session;
  }

  getSession(mediaSessionId: string): MediaSession {
    const session = this.sessions.get(mediaSessionId);
    if (!session) throw new CommandError('media_session_closed');
    return session;
  }

  closeSession(mediaSessionId: string): void {
    this.sessions.get(mediaSessionId)?.close();
  }

  async stop(): Promise<void> {
    for (const session of this.sessions.values()) session.close();
    await Promise.all(this.pendingReleases);
  }

  private releaseSession(session: MediaSession): void {
    const release = session
      .releaseSockets()
      .catch((error: unknown) => this.options.logger.warn({ err: error }, 'cannot close peer'))
      .finally(() => this.pendingReleases.delete(release));
    this.pendingReleases.add(release);
  }
}
