import { EventEmitter, once } from 'node:events';

/** Estimates the backend's time from `performance.now()`, so the system clock may be wrong. */
export class ServerClock {
  private readonly events = new EventEmitter<{ sample: [] }>().setMaxListeners(0);
  private offsetMs: number | null = null;

  /** `sentAt` and `receivedAt` are the monotonic times of the request that read `serverTime`. */
  addSample(serverTime: number, sentAt: number, receivedAt: number): void {
    const minOffsetMs = serverTime - receivedAt;
    const maxOffsetMs = serverTime - sentAt;
    // An offset within both bounds is retained, so a slow response cannot degrade the estimate.
    const estimateMs = this.offsetMs ?? (minOffsetMs + maxOffsetMs) / 2;
    this.offsetMs = Math.min(Math.max(estimateMs, minOffsetMs), maxOffsetMs);
    this.events.emit('sample');
  }

  async waitUntilSynchronized(): Promise<void> {
    if (this.offsetMs === null) await once(this.events, 'sample');
  }

  /** Returns epoch milliseconds. Until the first sample they come from the system clock. */
  getTime(monotonicTime = performance.now()): number {
    return Math.round(monotonicTime + (this.offsetMs ?? Date.now() - performance.now()));
  }

  getDateTime(monotonicTime?: number): string {
    return new Date(this.getTime(monotonicTime)).toISOString();
  }

  getRemainingMs(deadline: string): number {
    return Math.max(0, Date.parse(deadline) - this.getTime());
  }
}
