import type { Acknowledgement, SocketRequest } from '@foyer/contract/common';
import { UNAUTHENTICATED_ERROR } from '@foyer/contract/realtime';
import type { Namespace, Socket } from 'socket.io';
import type { z } from 'zod';
import type { AppContext } from '../context';
import { HttpError, InternalError, parseInput } from '../core/errors';

/** Stores the result of `authenticate` in `socket.data`, and rejects the handshake if it is null. */
export function authenticateHandshakes(
  context: AppContext,
  namespace: Namespace,
  authenticate: (credentials: Record<string, unknown>) => Promise<object | null>,
): void {
  namespace.use(async (socket, next) => {
    try {
      socket.data = await authenticate(socket.handshake.auth);
      next(socket.data ? undefined : new Error(UNAUTHENTICATED_ERROR));
    } catch (error) {
      context.logger.error({ err: error, namespace: namespace.name }, 'Handshake failed');
      next(new Error('unavailable'));
    }
  });
}

/** Validates the payload, calls `handleRequest`, and acknowledges with its result or error. */
export function registerSocketRequest<Request extends SocketRequest>(
  context: AppContext,
  socket: Socket,
  eventName: string,
  request: Request,
  handleRequest: (payload: z.output<Request['payload']>) => Promise<z.output<Request['response']>>,
): void {
  async function createAcknowledgement(payload: unknown): Promise<Acknowledgement<unknown>> {
    try {
      return {
        ok: true,
        data: await handleRequest(parseInput<Request['payload']>(request.payload, payload)),
      };
    } catch (error) {
      if (!(error instanceof HttpError))
        context.logger.error({ err: error, eventName }, 'Socket request failed');
      const { code, message } = error instanceof HttpError ? error : new InternalError();
      return { ok: false, error: { code, message } };
    }
  }

  socket.on(eventName, async (payload: unknown, acknowledge: unknown) => {
    const acknowledgement = createAcknowledgement(payload);
    context.backgroundTasks.trackTask(eventName, acknowledgement);
    if (typeof acknowledge === 'function') acknowledge(await acknowledgement);
  });
}
