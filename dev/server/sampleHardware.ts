import type { Logger } from 'pino';
import { SimulatedController } from '../hardware/SimulatedController';
import { CONTROLLER_SECRET, SAMPLE_SITES, UNCLAIMED_SERIAL } from '../seed/properties';

/** A simulated controller for each seeded one. */
export class SampleHardware {
  readonly controllers: SimulatedController[];

  constructor(backendUrl: string, logger: Logger) {
    const installations = SAMPLE_SITES.map(({ serial, entrances }) => ({
      serial,
      relays: entrances.map((_entrance, index) => index + 1),
      cameras: entrances.flatMap((entrance) => entrance.camera ?? []),
    }));
    installations.push({ serial: UNCLAIMED_SERIAL, relays: [1, 2], cameras: [] });
    this.controllers = installations.map(
      (installation) =>
        new SimulatedController({ ...installation, secret: CONTROLLER_SECRET, backendUrl, logger }),
    );
  }

  getController(serial: string): SimulatedController {
    const controller = this.controllers.find((candidate) => candidate.getState().serial === serial);
    if (!controller) throw new RangeError(`No simulated controller has serial ${serial}`);
    return controller;
  }

  async start(): Promise<void> {
    await Promise.all(this.controllers.map((controller) => controller.start()));
  }

  async dispose(): Promise<void> {
    await Promise.all(this.controllers.map((controller) => controller.dispose()));
  }
}
