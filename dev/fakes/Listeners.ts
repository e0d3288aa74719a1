import type { Unsubscribe } from '../../mobile/src/services/device';

export class Listeners<Event> {
  private readonly listeners = new Set<(event: Event) => unknown>();

  addListener(listener: (event: Event) => unknown): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async emitEvent(event: Event): Promise<void> {
    await Promise.all([...this.listeners].map((listener) => listener(event)));
  }
}
