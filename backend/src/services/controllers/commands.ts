import type { Acknowledgement } from '@foyer/contract/common';
import type {
  CommandName,
  CommandPayload,
  CommandResponse,
} from '@foyer/contract/controllerProtocol';
import type { AppContext } from '../../context';
import { Controller } from '../../models/devices';

/** Sends a command to the controller's current connection. The error code is `offline` without one. */
export async function sendControllerCommand<Name extends CommandName>(
  context: AppContext,
  controllerId: string,
  name: Name,
  payload: CommandPayload<Name>,
): Promise<Acknowledgement<CommandResponse<Name>>> {
  const controller = await Controller.findByPk(controllerId, { attributes: ['connectionId'] });
  if (!controller?.connectionId) {
    return {
      ok: false,
      error: { code: 'offline', message: `Controller ${controllerId} is not connected` },
    };
  }
  return context.realtime.controllers.sendCommand(controller.connectionId, name, payload);
}
