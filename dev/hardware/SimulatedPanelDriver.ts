import type { TestItem } from '@foyer/contract/controllerProtocol';
import type { PanelDriver, PanelListener } from '../../connector/src/drivers/types';
import { SimulatedPanelCall, type PanelCallState, type PanelSettings } from './SimulatedPanelCall';
import { SimulatedSpeaker } from './SimulatedSpeaker';

/** One door panel for each relay. Its buttons do nothing while the driver is stopped. */
export class SimulatedPanelDriver implements PanelDriver {
  readonly settings: PanelSettings = { isVideoEnabled: true };
  private readonly speakers: Map<number, SimulatedSpeaker>;
  private readonly calls = new Map<number, SimulatedPanelCall>();
  private listener: PanelListener | null = null;

  constructor(private readonly relays: number[]) {
    this.speakers = new Map(relays.map((relay) => [relay, new SimulatedSpeaker()]));
  }

  async start(listener: PanelListener): Promise<void> {
    this.listener = listener;
  }

  async stop(): Promise<void> {
    this.listener = null;
    for (const call of this.calls.values()) call.hangUp();
  }

  async testPanels(): Promise<TestItem[]> {
    const { isVideoEnabled } = this.settings;
    return this.relays.map((relay) => ({
      name: `Panel ${relay}`,
      status: isVideoEnabled ? 'passed' : 'warning',
      detail: isVideoEnabled ? 'Simulated panel' : 'Simulated panel without video',
    }));
  }

  /** Hangs up the panel's current call, if any, and starts a new one. */
  pressCallButton(relay: number, dialCode: string | null): void {
    const speaker = this.getSpeaker(relay);
    if (!this.listener) return;
    this.hangUp(relay);
    speaker.resetState();
    const call = new SimulatedPanelCall(relay, dialCode, speaker, this.settings);
    this.calls.set(relay, call);
    this.listener.handleCall(call);
  }

  hangUp(relay: number): void {
    this.calls.get(relay)?.hangUpFromPanel();
  }

  async enterKeypadCode(relay: number, code: string): Promise<boolean> {
    return this.listener?.handleKeypadCode(relay, code) ?? false;
  }

  getCallState(relay: number): PanelCallState {
    return this.calls.get(relay)?.state ?? 'idle';
  }

  getSpeaker(relay: number): SimulatedSpeaker {
    const speaker = this.speakers.get(relay);
    if (!speaker) throw new RangeError(`relay must be one of ${this.relays}, received ${relay}`);
    return speaker;
  }
}
