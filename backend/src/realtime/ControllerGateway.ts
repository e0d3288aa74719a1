import { randomUUID } from 'node:crypto';
import { acknowledgementSchema, type Acknowledgement } from '@foyer/contract/common';
import {
  controllerCommands,
  type CommandName,
  type CommandPayload,
  type CommandResponse,
} from '@foyer/contract/controllerProtocol';
import type { Namespace, Socket } from 'socket.io';
import type { BackgroundTasks } from '../core/BackgroundTasks';

const DEFAULT_COMMAND_TIMEOUT_MS = 10_000;

const NO_RESPONSE = {
  ok: false,
  error: { code: 'no_response', message: 'The controller did not acknowledge the command' },
} as const;
const INVALID_RESPONSE = {
  ok: false,
  error: { code: 'invalid_response', message: 'The acknowledgement does not match the protocol' },
} as const;

interface Command {
  connectionId: string;
  name: CommandName;
  payload: unknown;
  timeoutMs: number;
}

async function forwardCommand(
  socket: Socket,
  correlationId: string,
  command: Command,
): Promise<void> {
  const acknowledgement = await socket
    .timeout(command.timeoutMs)
    .emitWithAck(command.name, command.payload)
    .catch(() => NO_RESPONSE);
  socket.nsp.serverSideEmit('command-response', correlationId, acknowledgement);
}

/**
 * Sends commands to a controller on any node. It uses `serverSideEmit` between nodes, because a
 * room-wide `emitWithAck` waits for every node, including one that has just crashed.
 */
export class ControllerGateway {
  private readonly pendingCommands = new Map<string, (acknowledgement: unknown) => void>();

  constructor(
    readonly namespace: Namespace,
    activeRequests: BackgroundTasks,
  ) {
    namespace.on('command', (correlationId: string, command: Command) => {
      const socket = namespace.sockets.get(command.connectionId);
      if (!socket) return;
      activeRequests.trackTask('forwardCommand', forwardCommand(socket, correlationId, command));
    });
    namespace.on('command-response', (correlationId: string, acknowledgement: unknown) => {
      this.pendingCommands.get(correlationId)?.(acknowledgement);
    });
  }

  /** Never rejects and never queues: without an acknowledgement, the error code is `no_response`. */
  async sendCommand<Name extends CommandName>(
    connectionId: string,
    name: Name,
    payload: CommandPayload<Name>,
    timeoutMs = DEFAULT_COMMAND_TIMEOUT_MS,
  ): Promise<Acknowledgement<CommandResponse<Name>>> {
    const received = await this.routeCommand({ connectionId, name, payload, timeoutMs });
    const acknowledgement = acknowledgementSchema.safeParse(received).data ?? INVALID_RESPONSE;
    if (!acknowledgement.ok) return acknowledgement;
    const response = controllerCommands[name].response.safeParse(acknowledgement.data);
    return response.success
      ? { ok: true, data: response.data as CommandResponse<Name> }
      : INVALID_RESPONSE;
  }

  disconnectController(connectionId: string): void {
    this.namespace.in(connectionId).disconnectSockets(true);
  }

  cancelPendingCommands(): void {
    for (const resolve of this.pendingCommands.values()) resolve(NO_RESPONSE);
  }

  private async routeCommand(command: Command): Promise<unknown> {
    const correlationId = randomUUID();
    const localSocket = this.namespace.sockets.get(command.connectionId);
    let timer: NodeJS.Timeout | undefined;
    const acknowledgement = await new Promise((resolve) => {
      this.pendingCommands.set(correlationId, resolve);
      timer = setTimeout(resolve, command.timeoutMs, NO_RESPONSE);
      if (localSocket) localSocket.emit(command.name, command.payload, resolve);
      else this.namespace.serverSideEmit('command', correlationId, command);
    });
    clearTimeout(timer);
    this.pendingCommands.delete(correlationId);
    return acknowledgement;
  }
}
