import { EventEmitter } from 'node:events';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { EventOutbox } from '../events/EventOutbox';
import { StateFile } from '../StateFile';

const alarmSchema = z.object({
  code: z.enum(['door_forced', 'door_held_open', 'tamper']),
  relay: z.int(),
  inputName: z.string(),
});
export type Alarm = z.output<typeof alarmSchema>;

interface AlarmStoreOptions {
  outbox: EventOutbox;
  stateDirectory: string;
  logger: Logger;
}

/** The active alarms. They are stored on disk, because inputs report only their changes. */
export class AlarmStore extends EventEmitter<{ change: [] }> {
  private readonly file: StateFile<Alarm[]>;
  private alarms: Alarm[] = [];

  constructor(private readonly options: AlarmStoreOptions) {
    super();
    this.file = new StateFile(join(options.stateDirectory, 'alarms.json'), z.array(alarmSchema));
  }

  get hasActiveAlarm(): boolean {
    return this.alarms.length > 0;
  }

  async loadAlarms(): Promise<void> {
    this.alarms = (await this.file.readState()) ?? [];
  }

  isActive(alarm: Alarm): boolean {
    return this.alarms.some((activeAlarm) => isDeepStrictEqual(activeAlarm, alarm));
  }

  raiseAlarm(alarm: Alarm): void {
    if (this.isActive(alarm)) return;
    const { code, relay, inputName } = alarm;
    this.options.outbox.addEvent({ code, relay, detail: inputName });
    this.setAlarms([...this.alarms, alarm]);
  }

  clearAlarm(alarm: Alarm): void {
    if (!this.isActive(alarm)) return;
    const { code, relay, inputName } = alarm;
    this.options.outbox.addEvent({ code: `${code}_cleared`, relay, detail: inputName });
    this.setAlarms(this.alarms.filter((activeAlarm) => !isDeepStrictEqual(activeAlarm, alarm)));
  }

  waitUntilIdle(): Promise<void> {
    return this.file.waitForWrites();
  }

  private setAlarms(alarms: Alarm[]): void {
    this.alarms = alarms;
    this.file.writeState(alarms).catch((error: unknown) => {
      this.options.logger.error({ err: error }, 'cannot write the active alarms');
    });
    this.emit('change');
  }
}
