import type { PanelCall } from '../drivers/types';
import { CommandError } from '../errors';
import { Call, type CallDependencies } from './Call';

/** Owns each call from the button press until the panel is hung up. */
export class CallRegistry {
  private readonly calls = new Set<Call>();
  private isStopped = false;

  constructor(private readonly dependencies: CallDependencies) {
    dependencies.backend.on('connect', () => {
      for (const call of this.listActiveCalls()) call.reportStart();
    });
    dependencies.backend.on('disconnect', () => {
      for (const call of this.listActiveCalls()) call.startBackendTimer();
    });
  }

  startCall(panelCall: PanelCall): void {
    if (this.isStopped) {
      panelCall.hangUp();
      return;
    }
    const call: Call = new Call(panelCall, this.dependencies, () => this.calls.delete(call));
    this.calls.add(call);
    call.start();
  }

  findActiveCall(sessionId: string): Call | undefined {
    return this.listActiveCalls().find((call) => call.sessionId === sessionId);
  }

  getActiveCall(sessionId: string): Call {
    const call = this.findActiveCall(sessionId);
    if (!call) throw new CommandError('call_ended');
    return call;
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await Promise.all([...this.calls].map((call) => call.abort('connector stopped')));
  }

  private listActiveCalls(): Call[] {
    return [...this.calls].filter((call) => !call.isEnded);
  }
}
