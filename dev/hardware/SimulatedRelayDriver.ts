import type { RelayDriver } from '../../connector/src/drivers/types';

export class SimulatedRelayDriver implements RelayDriver {
  readonly supportsPulseSeconds = true;
  isOnline = true;
  pulseCount = 0;
  private pulseEndTime = 0;

  get isOpen(): boolean {
    return performance.now() < this.pulseEndTime;
  }

  async pulseRelay(pulseSeconds: number, signal: AbortSignal): Promise<'pulsed'> {
    await this.checkConnection();
    signal.throwIfAborted();
    this.pulseCount += 1;
    this.pulseEndTime = performance.now() + pulseSeconds * 1000;
    return 'pulsed';
  }

  async checkConnection(): Promise<void> {
    if (!this.isOnline) throw new Error('The relay is unreachable');
  }
}
