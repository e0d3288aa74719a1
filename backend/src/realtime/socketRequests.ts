import type { Acknowledgement, SocketRequest } from '@foyer/contract/common';
import { UNAUTHENTICATED_ERROR } from '@foyer/contract/realtime';
import type { Namespace, Socket } from 'socket.io';
import type { AppContext } from '../context';
import { HttpError, InternalError, NotFoundError, parseInput } from '../core/errors';
import { createNodeRateLimiter, type RateLimit } from '../core/rateLimit';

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

interface SocketApi<Name extends string> {
  requests: Record<Name, SocketRequest>;
  rateLimit: RateLimit;
  getRateLimitKey(socket: Socket): string;
  /** `payload` has been validated against `requests[name].payload`. */
  handleRequest(socket: Socket, name: Name, payload: never): Promise<unknown>;
}

/** Validates each event's payload, handles it, and acknowledges it with the result or the error. */
export function serveSocketRequests<Name extends string>(
  context: AppContext,
  namespace: Namespace,
  api: SocketApi<Name>,
): void {
  const consumeEvent = createNodeRateLimiter(api.rateLimit);

  async function createAcknowledgement(
    socket: Socket,
    name: Name | undefined,
    input: unknown,
  ): Promise<Acknowledgement<unknown>> {
    try {
      await consumeEvent(api.getRateLimitKey(socket));
      if (!name) throw new NotFoundError('Event');
      const payload = parseInput(api.requests[name].payload, input) as never;
      return { ok: true, data: await api.handleRequest(socket, name, payload) };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        context.logger.error({ err: error, eventName: name }, 'Socket request failed');
      }
      const { code, message } = error instanceof HttpError ? error : new InternalError();
      return { ok: false, error: { code, message } };
    }
  }

  async function handleEvent(socket: Socket, eventName: Name, args: unknown[]): Promise<void> {
    const name = Object.hasOwn(api.requests, eventName) ? eventName : undefined;
    const stopTimer = context.metrics.socketRequestSeconds.startTimer({ event: name ?? 'unknown' });
    const acknowledgement = await createAcknowledgement(socket, name, args[0]);
    stopTimer({ result: acknowledgement.ok ? 'ok' : acknowledgement.error.code });
    const acknowledge = args.at(-1);
    if (typeof acknowledge === 'function') acknowledge(acknowledgement);
  }

  namespace.on('connection', (socket) => {
    socket.onAny((eventName, ...args) => {
      context.activeRequests.trackTask('socketRequest', handleEvent(socket, eventName, args));
    });
  });
}
