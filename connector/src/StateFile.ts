import { existsSync } from 'node:fs';
import { open, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { z } from 'zod';

/** A JSON file that is replaced atomically and survives a power failure. */
export class StateFile<State> {
  private previousWrite: Promise<unknown> = Promise.resolve();
  private queuedWrite: Promise<void> | null = null;
  private latestState?: State;

  constructor(
    private readonly path: string,
    private readonly schema: z.ZodType<State>,
  ) {}

  /** Returns null if the file does not exist. */
  async readState(): Promise<State | null> {
    if (!existsSync(this.path)) return null;
    try {
      return this.schema.parse(JSON.parse(await readFile(this.path, 'utf8')));
    } catch (error) {
      throw new Error(`cannot read state file ${this.path}`, { cause: error });
    }
  }

  /** Resolves once `state`, or a later one, is on disk. Calls during a write share the next. */
  writeState(state: State): Promise<void> {
    this.latestState = state;
    if (!this.queuedWrite) {
      this.queuedWrite = this.previousWrite.then(() => {
        this.queuedWrite = null;
        return this.replaceFile(JSON.stringify(this.latestState));
      });
      this.previousWrite = Promise.allSettled([this.queuedWrite]);
    }
    return this.queuedWrite;
  }

  async waitForWrites(): Promise<void> {
    await this.previousWrite;
  }

  private async replaceFile(json: string): Promise<void> {
    const temporaryPath = `${this.path}.tmp`;
    await writeFile(temporaryPath, json, { flush: true, mode: 0o600 });
    await rename(temporaryPath, this.path);
    // A rename is durable only after an fsync of its directory.
    const directory = await open(dirname(this.path));
    try {
      await directory.sync();
    } finally {
      await directory.close();
    }
  }
}
