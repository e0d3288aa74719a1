import type { InputChange, InputDriver } from '../../connector/src/drivers/types';

const INPUT_NAMES = { door: 'Door contact', exit: 'Exit button', tamper: 'Tamper switch' };
type InputType = keyof typeof INPUT_NAMES;

/** Door contacts, exit buttons and a tamper switch. */
export class SimulatedInputDriver implements InputDriver {
  private readonly states = new Map<string, boolean>();
  /** The latest change of each input while the driver was stopped. */
  private readonly pendingChanges = new Map<string, InputChange>();
  private listener: ((change: InputChange) => void) | null = null;

  async start(listener: (change: InputChange) => void): Promise<void> {
    this.listener = listener;
    for (const change of this.pendingChanges.values()) listener(change);
    this.pendingChanges.clear();
  }

  async stop(): Promise<void> {
    this.listener = null;
  }

  isActive(type: InputType, relay: number): boolean {
    return this.states.get(`${type}:${relay}`) ?? false;
  }

  setInput(type: InputType, relay: number, isActive: boolean): void {
    if (this.isActive(type, relay) === isActive) return;
    const key = `${type}:${relay}`;
    const change = { type, relay, name: INPUT_NAMES[type], isActive };
    this.states.set(key, isActive);
    if (this.listener) this.listener(change);
    else this.pendingChanges.set(key, change);
  }
}
