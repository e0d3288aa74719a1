import type { CommandPayload } from '@foyer/contract/controllerProtocol';
import type { RelayInfo } from '@foyer/contract/devices';
import type { Logger } from 'pino';
import type { BackendClient } from '../client/BackendClient';
import type { RelayDriver } from '../drivers/types';
import { describeError } from '../errors';
import type { EventOutbox } from '../events/EventOutbox';
import type { CommandJournal, RelayStatus } from './CommandJournal';

const RESENT_RESULT_COUNT = 20;
/** Assumed for a device that has its own pulse length, which the connector cannot read. */
const ASSUMED_PULSE_SECONDS = 30;

type RelayCommand = CommandPayload<'relay:pulse'>;

interface RelayServiceOptions {
  backend: BackendClient;
  drivers: Map<number, RelayDriver>;
  journal: CommandJournal;
  outbox: EventOutbox;
  logger: Logger;
}

/** Executes each relay command at most once, and never after its `expiresAt`. */
export class RelayService {
  private readonly pendingCommands = new Map<string, Promise<RelayStatus>>();
  private readonly activePulses = new Set<RelayCommand>();
  private readonly pulseEndTimes = new Map<number, number>();

  constructor(private readonly options: RelayServiceOptions) {}

  listRelays(): RelayInfo[] {
    return [...this.options.drivers].map(([relay, { supportsPulseSeconds }]) => ({
      relay,
      supportsPulseSeconds,
    }));
  }

  /** Returns the monotonic time at which the latest pulse of `relay` ends. */
  getPulseEndTime(relay: number): number {
    // A door can open before the device has responded to the pulse request.
    if ([...this.activePulses].some((command) => command.relay === relay)) return Infinity;
    return this.pulseEndTimes.get(relay) ?? -Infinity;
  }

  async executeCommand(command: RelayCommand): Promise<RelayStatus> {
    const { clock } = this.options.backend;
    const { commandId, expiresAt } = command;
    await clock.waitUntilSynchronized();

    const existingStatus = this.findStatus(commandId);
    if (existingStatus) return existingStatus;
    if (clock.getRemainingMs(expiresAt) === 0) return 'expired';

    const status = this.recordAndPulse(command);
    this.pendingCommands.set(commandId, status);
    return status.finally(() => this.pendingCommands.delete(commandId));
  }

  async resendRecentResults(): Promise<void> {
    const { backend, journal, logger } = this.options;
    const reports = journal.listRecentCommandIds(RESENT_RESULT_COUNT).map(async (commandId) => {
      const status = await this.findStatus(commandId);
      if (status) await backend.sendReport('relay:result', { commandId, status });
    });
    await Promise.all(reports).catch((error: unknown) => {
      logger.debug({ err: error }, 'relay:result failed');
    });
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.pendingCommands.values());
  }

  private findStatus(commandId: string): Promise<RelayStatus> | RelayStatus | undefined {
    return this.pendingCommands.get(commandId) ?? this.options.journal.getStatus(commandId);
  }

  private async recordAndPulse(command: RelayCommand): Promise<RelayStatus> {
    const { journal, logger } = this.options;
    const { commandId, relay } = command;
    let status: RelayStatus;
    try {
      // Written first, so that a repeat after a crash returns `unknown` without a second pulse.
      await journal.saveStatus(commandId, 'unknown');
      status = await this.pulseRelay(command);
    } catch (error) {
      this.reportFailure(relay, describeError(error));
      status = 'failed';
    }
    try {
      if (status === 'expired') await journal.deleteEntry(commandId);
      else await journal.saveStatus(commandId, status);
    } catch (error) {
      logger.error({ err: error, commandId, status }, 'cannot write the command journal');
    }
    return status;
  }

  private async pulseRelay(command: RelayCommand): Promise<RelayStatus> {
    const { backend, drivers, outbox } = this.options;
    const { relay, pulseSeconds, expiresAt } = command;
    const driver = drivers.get(relay);
    if (!driver) throw new Error('not configured on this controller');
    const remainingMs = backend.clock.getRemainingMs(expiresAt);
    if (remainingMs === 0) return 'expired';

    this.activePulses.add(command);
    const status = await driver
      .pulseRelay(pulseSeconds, AbortSignal.timeout(remainingMs))
      .finally(() => this.activePulses.delete(command));

    const durationSeconds = driver.supportsPulseSeconds ? pulseSeconds : ASSUMED_PULSE_SECONDS;
    this.pulseEndTimes.set(relay, performance.now() + durationSeconds * 1000);
    if (status === 'unknown') this.reportFailure(relay, 'the device did not confirm the pulse');
    else outbox.addEvent({ code: 'relay_pulsed', detail: `Relay ${relay}`, relay });
    return status;
  }

  private reportFailure(relay: number, reason: string): void {
    const detail = `Relay ${relay}: ${reason}`;
    this.options.logger.warn({ detail }, 'relay command failed');
    this.options.outbox.addEvent({ code: 'relay_failed', detail, relay });
  }
}
