import { setTimeout as delay } from 'node:timers/promises';
import { fetchSnapshot } from '../http/fetchSnapshot';
import { DEVICE_TIMEOUT_MS } from '../http/requestDevice';
import { connectSocket } from '../http/sendHttpRequest';
import type { CameraDriver, CameraStream } from '../types';
import type { CameraConfig, MediaMtxConfig } from './config';
import { requestMediaMtx } from './requestMediaMtx';
import { WhepStream } from './WhepStream';

const PATH_POLL_INTERVAL_MS = 20;
const MAX_PATH_POLL_COUNT = 100;

function getSourceUrl({ rtspUrl, username, password }: CameraConfig): string {
  const url = new URL(rtspUrl);
  if (password !== undefined) {
    // The setters leave `%` unescaped.
    url.username = encodeURIComponent(username);
    url.password = encodeURIComponent(password);
  }
  return url.href;
}

/** An RTSP camera, which the local MediaMTX reads on demand and serves by WHEP. */
export class RtspCameraDriver implements CameraDriver {
  readonly key: string;
  readonly name: string;
  private hasWrittenPath = false;

  constructor(
    private readonly config: CameraConfig,
    private readonly mediaMtx: MediaMtxConfig,
  ) {
    this.key = config.key;
    this.name = config.name;
  }

  captureSnapshot(): Promise<Buffer> {
    return fetchSnapshot({ ...this.config, url: this.config.snapshotUrl });
  }

  /** Sends no credentials to the camera, which would lock the account after repeated failures. */
  async checkConnection(): Promise<void> {
    await this.ensurePath();
    const signal = AbortSignal.timeout(DEVICE_TIMEOUT_MS);
    const socket = await connectSocket(new URL(this.config.rtspUrl), signal);
    socket.destroy();
  }

  async openStream(): Promise<CameraStream> {
    await this.ensurePath();
    const stream = new WhepStream(this.mediaMtx.webrtcPort);
    try {
      await stream.openSession(this.key);
      return stream;
    } catch (error) {
      await stream.close();
      throw error;
    }
  }

  /** MediaMTX holds the path in memory only, so it is written again after a restart. */
  private async ensurePath(): Promise<void> {
    if (this.hasWrittenPath && (await this.hasPath())) return;
    const source = getSourceUrl(this.config);
    await requestMediaMtx(this.mediaMtx.apiPort, `/v3/config/paths/replace/${this.key}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ source, sourceOnDemand: true, rtspTransport: 'tcp' }),
    });
    this.hasWrittenPath = true;
    // MediaMTX applies a configuration change after it has responded.
    for (let pollCount = 0; pollCount < MAX_PATH_POLL_COUNT; pollCount++) {
      if (await this.hasPath()) return;
      await delay(PATH_POLL_INTERVAL_MS);
    }
    throw new Error(`MediaMTX did not create the path ${this.key}`);
  }

  private async hasPath(): Promise<boolean> {
    const { status } = await requestMediaMtx(this.mediaMtx.apiPort, `/v3/paths/get/${this.key}`);
    return status === 200;
  }
}
