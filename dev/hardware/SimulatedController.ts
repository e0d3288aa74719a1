import type { Logger } from 'pino';
import { startConnector, type Connector } from '../../connector/src/connector';
import type { Unsubscribe } from '../../connector/src/drivers/types';
import { TemporaryDirectory } from '../../test/support/TemporaryDirectory';
import { SimulatedCameraDriver } from './SimulatedCameraDriver';
import { SimulatedInputDriver } from './SimulatedInputDriver';
import type { PanelCallState } from './SimulatedPanelCall';
import { SimulatedPanelDriver } from './SimulatedPanelDriver';
import { SimulatedRelayDriver } from './SimulatedRelayDriver';
import type { SpeakerState } from './SimulatedSpeaker';

/** Shorter than the connector's defaults, so that an alarm or an outage shows within seconds. */
const TIMING = { heldOpenTimeoutMs: 3_000, unlockGracePeriodMs: 250, cameraCheckIntervalMs: 500 };

export interface SimulatedControllerOptions {
  backendUrl: string;
  serial: string;
  secret: string;
  relays: number[];
  cameras: { key: string; name: string }[];
  logger: Logger;
}

export interface SimulatedRelayState extends SpeakerState {
  relay: number;
  callState: PanelCallState;
  /** True during a pulse. */
  isOpen: boolean;
  pulseCount: number;
  /** The state of the door contact. */
  isDoorOpen: boolean;
}

export interface SimulatedControllerState {
  serial: string;
  isRunning: boolean;
  isTamperActive: boolean;
  isVideoEnabled: boolean;
  relays: SimulatedRelayState[];
  cameras: { key: string; name: string; isOnline: boolean; isStreaming: boolean }[];
}

/** The production connector on simulated drivers, with a control for each physical action. */
export class SimulatedController {
  private readonly stateDirectory = new TemporaryDirectory();
  private readonly inputs = new SimulatedInputDriver();
  private readonly panel: SimulatedPanelDriver;
  private readonly relays: Map<number, SimulatedRelayDriver>;
  private readonly cameras: SimulatedCameraDriver[];
  private readonly tamperRelay: number;
  private connector: Connector | null = null;
  private previousTransition: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: SimulatedControllerOptions) {
    this.panel = new SimulatedPanelDriver(options.relays);
    this.relays = new Map(options.relays.map((relay) => [relay, new SimulatedRelayDriver()]));
    this.cameras = options.cameras.map(({ key, name }) => new SimulatedCameraDriver(key, name));
    this.tamperRelay = options.relays[0] ?? 1;
  }

  /** Resolves after the first heartbeat, or the first failed connection attempt. Idempotent. */
  start(): Promise<void> {
    const { backendUrl, serial, secret, logger } = this.options;
    const { panel, relays, cameras, inputs } = this;
    return this.enqueueTransition(async () => {
      this.connector ??= await startConnector({
        backendUrl,
        serial,
        secret,
        stateDirectory: this.stateDirectory.path,
        drivers: { panel, relays, cameras, inputs },
        logger,
        mediaAddress: '127.0.0.1',
        ...TIMING,
      });
    });
  }

  /** Takes the controller offline. A later `start` reuses its state directory. */
  stop(): Promise<void> {
    return this.enqueueTransition(async () => {
      await this.connector?.stop();
      this.connector = null;
    });
  }

  async dispose(): Promise<void> {
    await this.stop();
    this.stateDirectory.dispose();
  }

  pressCallButton(relay: number, dialCode: string | null): void {
    this.panel.pressCallButton(relay, dialCode);
  }

  hangUp(relay: number): void {
    this.panel.hangUp(relay);
  }

  /** Resolves with whether the door opened. */
  enterKeypadCode(relay: number, code: string): Promise<boolean> {
    return this.panel.enterKeypadCode(relay, code);
  }

  /** Opening a door outside a pulse raises `door_forced`. Closing it clears its alarms. */
  setDoorOpen(relay: number, isOpen: boolean): void {
    this.inputs.setInput('door', relay, isOpen);
  }

  /** Opens the door by its exit button, so that `door_held_open` follows after 3 seconds. */
  holdDoorOpen(relay: number): void {
    this.inputs.setInput('exit', relay, true);
    this.inputs.setInput('exit', relay, false);
    this.setDoorOpen(relay, true);
  }

  setTamper(isActive: boolean): void {
    this.inputs.setInput('tamper', this.tamperRelay, isActive);
  }

  /** While disabled, the panels negotiate video but send no frames. */
  setVideoEnabled(isEnabled: boolean): void {
    this.panel.settings.isVideoEnabled = isEnabled;
  }

  setRelayOnline(relay: number, isOnline: boolean): void {
    this.getRelayDriver(relay).isOnline = isOnline;
  }

  setCameraOnline(key: string, isOnline: boolean): void {
    const camera = this.cameras.find((candidate) => candidate.key === key);
    if (!camera) throw new RangeError(`no camera has key ${key}`);
    camera.setOnline(isOnline);
  }

  /** `listener` receives the audio at the panel's speaker as 8 kHz mono PCM. */
  onVisitorAudio(relay: number, listener: (samples: Int16Array) => void): Unsubscribe {
    const speaker = this.panel.getSpeaker(relay).on('audio', listener);
    return () => speaker.off('audio', listener);
  }

  getRelayState(relay: number): SimulatedRelayState {
    const { isOpen, pulseCount } = this.getRelayDriver(relay);
    return {
      relay,
      callState: this.panel.getCallState(relay),
      isOpen,
      pulseCount,
      isDoorOpen: this.inputs.isActive('door', relay),
      ...this.panel.getSpeaker(relay).getState(),
    };
  }

  getState(): SimulatedControllerState {
    return {
      serial: this.options.serial,
      isRunning: this.connector !== null,
      isTamperActive: this.inputs.isActive('tamper', this.tamperRelay),
      ...this.panel.settings,
      relays: this.options.relays.map((relay) => this.getRelayState(relay)),
      cameras: this.cameras.map(({ key, name, isOnline, isStreaming }) => ({
        key,
        name,
        isOnline,
        isStreaming,
      })),
    };
  }

  private getRelayDriver(relay: number): SimulatedRelayDriver {
    const driver = this.relays.get(relay);
    if (!driver) throw new RangeError(`controller ${this.options.serial} has no relay ${relay}`);
    return driver;
  }

  /** Serializes `start` and `stop`, since two connectors must not share the drivers. */
  private enqueueTransition(runTransition: () => Promise<void>): Promise<void> {
    const transition = this.previousTransition.then(runTransition);
    this.previousTransition = Promise.allSettled([transition]);
    return transition;
  }
}
