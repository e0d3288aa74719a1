import type { Unsubscribe } from '../services/device';
import { logError } from '../utils/errors';

type Handler<Event> = (event: Event) => void | Promise<void>;

/** Buffers events until the first handler subscribes, because the OS can deliver one at launch. */
export class BufferedEmitter<Event> {
  private readonly handlers = new Set<Handler<Event>>();
  private readonly pendingEvents: Event[] = [];

  subscribe(handler: Handler<Event>): Unsubscribe {
    this.handlers.add(handler);
    for (const event of this.pendingEvents.splice(0)) void this.emit(event);
    return () => this.handlers.delete(handler);
  }

  /** Resolves once every handler has settled. It logs a handler's error instead of rejecting. */
  async emit(event: Event): Promise<void> {
    if (this.handlers.size === 0) this.pendingEvents.push(event);
    await Promise.all(Array.from(this.handlers, (handler) => this.runHandler(handler, event)));
  }

  private async runHandler(handler: Handler<Event>, event: Event): Promise<void> {
    try {
      await handler(event);
    } catch (error) {
      logError(error);
    }
  }
}
