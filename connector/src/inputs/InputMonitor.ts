import type { InputChange } from '../drivers/types';
import type { EventOutbox } from '../events/EventOutbox';
import type { RelayService } from '../relays/RelayService';
import type { Alarm, AlarmStore } from './AlarmStore';

interface InputMonitorOptions {
  alarms: AlarmStore;
  outbox: EventOutbox;
  relays: RelayService;
  heldOpenTimeoutMs: number;
  unlockGracePeriodMs: number;
}

/** Converts input changes to I/O events and alarms. */
export class InputMonitor {
  private readonly doorStates = new Map<string, boolean>();
  private readonly heldOpenTimers = new Map<string, NodeJS.Timeout>();
  private readonly exitRequestTimes = new Map<number, number>();

  constructor(private readonly options: InputMonitorOptions) {}

  handleChange(change: InputChange): void {
    if (change.type === 'door') this.handleDoorChange(change);
    else this.handleSwitchChange(change);
  }

  stop(): void {
    for (const timer of this.heldOpenTimers.values()) clearTimeout(timer);
  }

  /** A repeated state is not ignored: many devices report a button's press but not its release. */
  private handleSwitchChange({ type, relay, name, isActive }: InputChange): void {
    const { alarms, outbox } = this.options;
    outbox.addEvent({ code: isActive ? 'input_on' : 'input_off', detail: name, relay });
    if (type === 'exit') this.exitRequestTimes.set(relay, performance.now());
    if (type === 'tamper') {
      const alarm: Alarm = { code: 'tamper', relay, inputName: name };
      if (isActive) alarms.raiseAlarm(alarm);
      else alarms.clearAlarm(alarm);
    }
  }

  private handleDoorChange({ relay, name, isActive: isOpen }: InputChange): void {
    const { alarms, outbox, heldOpenTimeoutMs } = this.options;
    const key = `${relay}:${name}`;
    if (this.doorStates.get(key) === isOpen) return;
    this.doorStates.set(key, isOpen);
    outbox.addEvent({ code: isOpen ? 'door_opened' : 'door_closed', detail: name, relay });

    const forcedAlarm: Alarm = { code: 'door_forced', relay, inputName: name };
    const heldOpenAlarm: Alarm = { code: 'door_held_open', relay, inputName: name };
    if (!isOpen) {
      clearTimeout(this.heldOpenTimers.get(key));
      alarms.clearAlarm(forcedAlarm);
      alarms.clearAlarm(heldOpenAlarm);
    } else if (this.isOpeningAuthorized(relay)) {
      const timer = setTimeout(() => alarms.raiseAlarm(heldOpenAlarm), heldOpenTimeoutMs);
      this.heldOpenTimers.set(key, timer);
    } else if (!alarms.isActive(heldOpenAlarm)) {
      alarms.raiseAlarm(forcedAlarm);
    }
  }

  private isOpeningAuthorized(relay: number): boolean {
    const { relays, unlockGracePeriodMs } = this.options;
    const exitRequestTime = this.exitRequestTimes.get(relay) ?? -Infinity;
    const unlockEndTime = Math.max(relays.getPulseEndTime(relay), exitRequestTime);
    return performance.now() <= unlockEndTime + unlockGracePeriodMs;
  }
}
