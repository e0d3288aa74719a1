import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { DEV_SETTINGS } from '../../dev/server/settings';
import { waitUntil } from './waitUntil';

const SOURCE_COMMAND = [process.execPath, '--import', 'tsx', 'backend/src/index.ts'];
const START_TIMEOUT_MS = 60_000;

/** The backend's production entry point in a child process, on loopback. */
export class BackendProcess {
  private child: ChildProcess | undefined;
  private exit: Promise<unknown[]> = Promise.resolve([]);
  private logEntries: { msg: string; port: number; err?: unknown }[] = [];
  private port = 0;

  constructor(
    private readonly settings: Record<string, string>,
    private readonly command = SOURCE_COMMAND,
  ) {}

  get url() {
    return `http://127.0.0.1:${this.port}`;
  }

  /** A restart listens on the same port. */
  async start() {
    const [program = '', ...args] = this.command;
    const child = spawn(program, args, {
      env: { PATH: process.env.PATH, ...DEV_SETTINGS, ...this.settings, PORT: String(this.port) },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.child = child;
    this.exit = once(child, 'exit');
    this.logEntries = [];
    createInterface(child.stdout).on('line', (line) => this.logEntries.push(JSON.parse(line)));
    this.port = (await this.waitForLog('Backend listening')).port;
    return this;
  }

  /** Returns the exit code, which is null if the process did not handle `signal`. */
  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.child?.kill(signal);
    const [exitCode] = await this.exit;
    return exitCode;
  }

  waitForLog(message: string) {
    return waitUntil(() => {
      const failure = this.logEntries.find((entry) => entry.msg === 'Backend failed');
      if (failure) throw new Error(`Backend failed: ${JSON.stringify(failure.err)}`);
      return this.logEntries.find((entry) => entry.msg === message);
    }, START_TIMEOUT_MS);
  }

  async getReadinessStatus() {
    return (await fetch(`${this.url}/ready`, { method: 'HEAD' })).status;
  }

  waitUntilReady() {
    return waitUntil(async () => (await this.getReadinessStatus()) === 200);
  }
}
