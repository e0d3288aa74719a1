import type { CameraDriver, CameraStream } from '../../connector/src/drivers/types';
import { readAsset, readClipFrames, selectCameraAssetName } from './assets';
import { ClipVideoSource } from './ClipVideoSource';

export class SimulatedCameraDriver implements CameraDriver {
  private readonly frames: Buffer[];
  private readonly snapshot: Buffer;
  private readonly endListeners = new Map<ClipVideoSource, () => void>();
  private isReachable = true;

  constructor(
    readonly key: string,
    readonly name: string,
  ) {
    const assetName = selectCameraAssetName(name);
    this.frames = readClipFrames(`${assetName}.ivf`);
    this.snapshot = readAsset(`${assetName}.jpg`);
  }

  get isOnline(): boolean {
    return this.isReachable;
  }

  get isStreaming(): boolean {
    return this.endListeners.size > 0;
  }

  setOnline(isOnline: boolean): void {
    this.isReachable = isOnline;
    if (isOnline) return;
    for (const listener of this.endListeners.values()) listener();
    this.endListeners.clear();
  }

  async checkConnection(): Promise<void> {
    if (!this.isReachable) throw new Error('The camera is unreachable');
  }

  async captureSnapshot(): Promise<Buffer> {
    await this.checkConnection();
    return this.snapshot;
  }

  async openStream(): Promise<CameraStream> {
    await this.checkConnection();
    const video = new ClipVideoSource(this.frames);
    return {
      codec: video.codec,
      onPacket: (listener) => video.onPacket(listener),
      requestKeyframe: () => video.requestKeyframe(),
      onEnd: (listener) => this.endListeners.set(video, listener),
      close: async () => {
        video.stop();
        this.endListeners.delete(video);
      },
    };
  }
}
