import type { Acknowledgement } from '@foyer/contract/common';
import {
  controllerCommands,
  type CommandName,
  type CommandPayload,
  type CommandResponse,
} from '@foyer/contract/controllerProtocol';
import type { Logger } from 'pino';
import type { Socket } from 'socket.io-client';
import { CommandError } from '../errors';

type HandlerResult<Name extends CommandName> =
  CommandResponse<Name> extends null ? void : CommandResponse<Name>;

export type CommandHandlers = {
  [Name in CommandName]: (
    payload: CommandPayload<Name>,
  ) => HandlerResult<Name> | Promise<HandlerResult<Name>>;
};

function createErrorAcknowledgement({ code, message }: CommandError): Acknowledgement<never> {
  return { ok: false, error: { code, message } };
}

async function executeCommand<Name extends CommandName>(
  handlers: CommandHandlers,
  name: Name,
  input: unknown,
  logger: Logger,
): Promise<Acknowledgement<unknown>> {
  try {
    const payload = controllerCommands[name].payload.safeParse(input);
    if (!payload.success) throw new CommandError('invalid_payload', payload.error);
    const data = await handlers[name](payload.data as CommandPayload<Name>);
    return { ok: true, data: data ?? null };
  } catch (error) {
    if (error instanceof CommandError) {
      logger.info({ err: error, command: name }, 'command failed');
      return createErrorAcknowledgement(error);
    }
    logger.error({ err: error, command: name }, 'command failed');
    return createErrorAcknowledgement(new CommandError('internal_error'));
  }
}

export function registerCommands(socket: Socket, handlers: CommandHandlers, logger: Logger): void {
  for (const name of Object.keys(controllerCommands) as CommandName[]) {
    socket.on(name, async (input: unknown, acknowledge?: (response: unknown) => void) => {
      const response = await executeCommand(handlers, name, input, logger);
      acknowledge?.(response);
    });
  }
}
