import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { controllerReports, DEVICE_EVENT_KINDS } from '@foyer/contract/controllerProtocol';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { BackendClient } from '../client/BackendClient';
import type { DeviceEventInput } from '../drivers/types';
import { sanitizeDetail } from '../errors';
import { StateFile } from '../StateFile';

const MAX_EVENT_COUNT = 1_000;
/** The protocol rejects earlier times, which a computer without a real-time clock reports. */
const MIN_EVENT_TIME = Date.UTC(2000, 0);

const eventSchema = controllerReports['device:event'].payload;
type DeviceEvent = z.output<typeof eventSchema>;

interface EventOutboxOptions {
  backend: BackendClient;
  stateDirectory: string;
  logger: Logger;
}

/** Stores device events on disk until the backend has acknowledged them. */
export class EventOutbox {
  private readonly file: StateFile<DeviceEvent[]>;
  private readonly monotonicTimes = new WeakMap<DeviceEvent, number>();
  private events: DeviceEvent[] = [];
  private activeFlush: Promise<void> | null = null;

  constructor(private readonly options: EventOutboxOptions) {
    this.file = new StateFile(join(options.stateDirectory, 'outbox.json'), z.array(eventSchema));
  }

  async loadEvents(): Promise<void> {
    this.events = (await this.file.readState()) ?? [];
  }

  addEvent({ code, detail, relay }: DeviceEventInput): void {
    const time = Math.max(this.options.backend.clock.getTime(), MIN_EVENT_TIME);
    const event = {
      id: randomUUID(),
      kind: DEVICE_EVENT_KINDS[code],
      code,
      detail: sanitizeDetail(detail),
      relay,
      at: new Date(time).toISOString(),
    };
    this.monotonicTimes.set(event, performance.now());
    this.events.push(event);
    if (this.events.length > MAX_EVENT_COUNT) this.evictEvent();
    this.saveEvents();
    this.flushEvents();
  }

  flushEvents(): void {
    if (this.activeFlush || this.events.length === 0 || !this.options.backend.isConnected) return;
    this.activeFlush = this.sendEvents();
  }

  async waitUntilIdle(): Promise<void> {
    await this.activeFlush;
    await this.file.waitForWrites();
  }

  private async sendEvents(): Promise<void> {
    try {
      while (this.events[0]) await this.sendEvent(this.events[0]);
    } catch (error) {
      this.options.logger.debug({ err: error }, 'device:event failed and stays in the outbox');
    }
    this.activeFlush = null;
    this.saveEvents();
  }

  private async sendEvent(event: DeviceEvent): Promise<void> {
    const { backend } = this.options;
    // The event may predate clock synchronization, so its time is recomputed where possible.
    const monotonicTime = this.monotonicTimes.get(event);
    const at = monotonicTime === undefined ? event.at : backend.clock.getDateTime(monotonicTime);
    await backend.sendReport('device:event', { ...event, at });
    this.events = this.events.filter(({ id }) => id !== event.id);
  }

  /** Evicts the oldest event that is not an alarm, or else the oldest alarm. */
  private evictEvent(): void {
    const index = this.events.findIndex(({ kind }) => kind !== 'alarm');
    const [event] = this.events.splice(Math.max(index, 0), 1);
    this.options.logger.warn({ event }, 'outbox is full; evicted an event');
  }

  private saveEvents(): void {
    this.file.writeState(this.events).catch((error: unknown) => {
      this.options.logger.error({ err: error }, 'cannot write the outbox');
    });
  }
}
