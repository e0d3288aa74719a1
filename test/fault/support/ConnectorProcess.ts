import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { CommandJournal } from '../../../connector/src/relays/CommandJournal';
import { TemporaryDirectory } from '../../support/TemporaryDirectory';

/** A connector in a child process, so that a signal can suspend it. */
export class ConnectorProcess {
  readonly child: ChildProcess;
  readonly started: Promise<unknown>;
  private readonly exited: Promise<unknown>;
  private readonly stateDirectory = new TemporaryDirectory();

  constructor(backendUrl: string, { serial, secret }: { serial: string; secret: string }) {
    const options = JSON.stringify({
      backendUrl,
      serial,
      secret,
      stateDirectory: this.stateDirectory.path,
    });
    this.child = fork(new URL('connectorMain.ts', import.meta.url), [options], {
      execArgv: ['--import', 'tsx'],
    });
    this.started = once(this.child, 'message');
    this.exited = once(this.child, 'exit');
  }

  /** The number of pulses that reached the relay driver. */
  async getPulseCount() {
    this.child.send('reportPulseCount');
    const [pulseCount] = await once(this.child, 'message');
    return pulseCount;
  }

  /** Complete while the connector has executed at most 1,000 commands, the size of its journal. */
  async listPulsedCommandIds() {
    const journal = new CommandJournal(this.stateDirectory.path);
    await journal.loadEntries();
    return journal
      .listRecentCommandIds(Infinity)
      .filter((commandId) => journal.getStatus(commandId) === 'pulsed');
  }

  async stop() {
    this.child.kill('SIGKILL');
    await this.exited;
    this.stateDirectory.dispose();
  }
}
