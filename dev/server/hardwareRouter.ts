import { formatControllerLabel } from '@foyer/contract/controllerLabel';
import { Router } from 'express';
import { renderLabelPng } from '../../backend/src/cli/labelImage';
import type { SimulatedController } from '../hardware/SimulatedController';
import { CLAIM_CODE, UNCLAIMED_SERIAL } from '../seed/properties';
import type { SampleHardware } from './sampleHardware';

export type HardwareAction =
  | { type: 'call'; dialCode: string | null }
  | { type: 'enterCode'; code: string }
  | { type: 'hangUp' | 'holdDoorOpen' }
  | {
      type: 'setDoorOpen' | 'setTamper' | 'setOnline' | 'setVideo' | 'setCamerasOnline';
      isOn: boolean;
    };

function setCamerasOnline(controller: SimulatedController, isOnline: boolean): void {
  for (const { key } of controller.getState().cameras) controller.setCameraOnline(key, isOnline);
}

async function performAction(
  controller: SimulatedController,
  relay: number,
  action: HardwareAction,
): Promise<unknown> {
  switch (action.type) {
    case 'call':
      return controller.pressCallButton(relay, action.dialCode);
    case 'hangUp':
      return controller.hangUp(relay);
    case 'enterCode':
      return controller.enterKeypadCode(relay, action.code);
    case 'holdDoorOpen':
      return controller.holdDoorOpen(relay);
    case 'setDoorOpen':
      return controller.setDoorOpen(relay, action.isOn);
    case 'setTamper':
      return controller.setTamper(action.isOn);
    case 'setVideo':
      return controller.setVideoEnabled(action.isOn);
    case 'setCamerasOnline':
      return setCamerasOnline(controller, action.isOn);
    case 'setOnline':
      return action.isOn ? controller.start() : controller.stop();
  }
}

export function createHardwareRouter(hardware: SampleHardware): Router {
  const router = Router();

  router.post('/controllers/:serial/relays/:relay/actions', async ({ params, body }, response) => {
    const controller = hardware.getController(params.serial);
    response.json({ result: await performAction(controller, Number(params.relay), body) });
  });

  // Server-sent events, each an array of 8 kHz samples from the panel's speaker.
  router.get('/controllers/:serial/relays/:relay/audio', ({ params }, response) => {
    const unsubscribe = hardware
      .getController(params.serial)
      .onVisitorAudio(Number(params.relay), (samples) =>
        response.write(`data: [${samples.join()}]\n\n`),
      );
    response.type('text/event-stream').on('close', unsubscribe).flushHeaders();
  });

  router.get('/label.png', async (_request, response) => {
    const label = formatControllerLabel({ serial: UNCLAIMED_SERIAL, claimCode: CLAIM_CODE });
    response.type('png').send(await renderLabelPng(label));
  });

  return router;
}
