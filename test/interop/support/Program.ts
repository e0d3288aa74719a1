import { execFile, spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { promisify } from 'node:util';
import { waitUntil } from '../../support/waitUntil';

export const runProgram = promisify(execFile);

/** A child process, found on PATH, and its combined output. */
export class Program {
  output = '';
  readonly child;
  readonly exitCode: Promise<number | null>;
  private hasExited = false;

  constructor(
    private readonly name: string,
    args: string[],
    options?: SpawnOptionsWithoutStdio,
  ) {
    this.child = spawn(name, args, options);
    const appendOutput = (chunk: unknown) => (this.output += String(chunk));
    this.child.on('error', appendOutput);
    this.child.stdout.on('data', appendOutput);
    this.child.stderr.on('data', appendOutput);
    this.exitCode = new Promise((resolve) => this.child.once('close', resolve));
    this.child.once('close', () => (this.hasExited = true));
  }

  /** Returns the first match, and quotes the whole output if there is none. */
  async waitForOutput(pattern: RegExp) {
    await Promise.allSettled([
      waitUntil(() => this.hasExited || pattern.test(this.output), 30_000),
    ]);
    const match = pattern.exec(this.output);
    if (!match) throw new Error(`${this.name} did not print ${pattern}:\n${this.output}`);
    return match[0];
  }

  async stop(signal: NodeJS.Signals = 'SIGKILL') {
    this.child.kill(signal);
    await this.exitCode;
  }
}
