import { join } from 'node:path';
import { relayResultSchema, type RelayResult } from '@foyer/contract/controllerProtocol';
import { z } from 'zod';
import { StateFile } from '../StateFile';

const MAX_ENTRY_COUNT = 1_000;

export type RelayStatus = RelayResult['status'];

const entriesSchema = z.array(z.tuple([z.string(), relayResultSchema.shape.status]));

/** The status of the most recent relay commands by `commandId`, oldest first. */
export class CommandJournal {
  private readonly file: StateFile<z.output<typeof entriesSchema>>;
  private statuses = new Map<string, RelayStatus>();

  constructor(stateDirectory: string) {
    this.file = new StateFile(join(stateDirectory, 'commands.json'), entriesSchema);
  }

  async loadEntries(): Promise<void> {
    this.statuses = new Map(await this.file.readState());
  }

  getStatus(commandId: string): RelayStatus | undefined {
    return this.statuses.get(commandId);
  }

  listRecentCommandIds(count: number): string[] {
    return [...this.statuses.keys()].slice(-count);
  }

  saveStatus(commandId: string, status: RelayStatus): Promise<void> {
    const entries = [...this.statuses.set(commandId, status)].slice(-MAX_ENTRY_COUNT);
    this.statuses = new Map(entries);
    return this.file.writeState(entries);
  }

  deleteEntry(commandId: string): Promise<void> {
    this.statuses.delete(commandId);
    return this.file.writeState([...this.statuses]);
  }
}
