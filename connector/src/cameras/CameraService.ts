import { EventEmitter } from 'node:events';
import type { ReportPayload } from '@foyer/contract/controllerProtocol';
import type { Logger } from 'pino';
import type { CameraDriver } from '../drivers/types';
import { CommandError, describeError } from '../errors';
import type { EventOutbox } from '../events/EventOutbox';
import type { MediaRequest, MediaSessionRegistry } from '../media/MediaSessionRegistry';
import { SharedCameraStream } from './SharedCameraStream';

interface CameraServiceOptions {
  drivers: CameraDriver[];
  mediaSessions: MediaSessionRegistry;
  outbox: EventOutbox;
  checkIntervalMs: number;
  logger: Logger;
}

/** Serves snapshots and streams, and emits `change` when a camera goes online or offline. */
export class CameraService extends EventEmitter<{ change: [] }> {
  private readonly offlineKeys = new Set<string>();
  private readonly streams = new Map<string, SharedCameraStream>();
  private readonly pendingSnapshots = new Map<string, Promise<Buffer>>();
  private checkTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(private readonly options: CameraServiceOptions) {
    super();
  }

  /** Resolves after the first check of every camera, and repeats it until `stop`. */
  async monitorCameras(): Promise<void> {
    const { drivers, checkIntervalMs } = this.options;
    await Promise.all(drivers.map((driver) => this.checkCamera(driver)));
    if (this.isStopped) return;
    this.checkTimer = setTimeout(() => void this.monitorCameras(), checkIntervalMs);
  }

  listCameras(): ReportPayload<'controller:heartbeat'>['cameras'] {
    return this.options.drivers.map(({ key, name }) => ({
      key,
      name,
      isOnline: !this.offlineKeys.has(key),
    }));
  }

  /** Concurrent calls share one request to the camera. */
  async captureSnapshot(cameraKey: string): Promise<Buffer> {
    const snapshot =
      this.pendingSnapshots.get(cameraKey) ?? this.getDriver(cameraKey).captureSnapshot();
    this.pendingSnapshots.set(cameraKey, snapshot);
    try {
      return await snapshot;
    } catch (error) {
      this.options.logger.info({ cameraKey, reason: describeError(error) }, 'snapshot failed');
      throw new CommandError('camera_offline');
    } finally {
      this.pendingSnapshots.delete(cameraKey);
    }
  }

  openSession(cameraKey: string, request: MediaRequest): Promise<string> {
    const { mediaSessions, logger } = this.options;
    let stream = this.streams.get(cameraKey);
    if (!stream || stream.isClosed) {
      const driver = this.getDriver(cameraKey);
      stream = new SharedCameraStream(driver, mediaSessions, logger.child({ cameraKey }));
      this.streams.set(cameraKey, stream);
    }
    return stream.openSession(request);
  }

  async abortSessions(reason: string): Promise<void> {
    await Promise.all([...this.streams.values()].map((stream) => stream.abortSessions(reason)));
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.checkTimer);
    await this.abortSessions('connector stopped');
  }

  private getDriver(cameraKey: string): CameraDriver {
    const driver = this.options.drivers.find(({ key }) => key === cameraKey);
    if (!driver) throw new CommandError('camera_not_found');
    return driver;
  }

  private async checkCamera(driver: CameraDriver): Promise<void> {
    const [result] = await Promise.allSettled([driver.checkConnection()]);
    const isOnline = result.status === 'fulfilled';
    const wasOnline = !this.offlineKeys.has(driver.key);
    if (this.isStopped || isOnline === wasOnline) return;

    if (isOnline) this.offlineKeys.delete(driver.key);
    else this.offlineKeys.add(driver.key);
    const code = isOnline ? 'camera_online' : 'camera_offline';
    this.options.outbox.addEvent({ code, detail: driver.name, relay: null });
    this.emit('change');
  }
}
