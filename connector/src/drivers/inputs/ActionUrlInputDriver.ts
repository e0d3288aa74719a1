import { once } from 'node:events';
import { createServer, STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isEqualSecret } from '../secrets';
import type { InputChange, InputDriver } from '../types';
import type { ActionUrlConfig } from './config';

const IDLE_TIMEOUT_MS = 10_000;
const URL_PATTERN = /^\/inputs\/(?<key>[\w-]+)\/(?<state>[^/?]*)\/?(?<query>\?.*)?$/;

const stateSchema = z.stringbool({
  truthy: ['on', '1', 'true', 'open'],
  falsy: ['off', '0', 'false', 'closed'],
});

/**
 * Serves `/inputs/<key>/<state>?token=<token>`. The token is in the URL because many devices
 * cannot add a header to an action URL.
 */
export class ActionUrlInputDriver implements InputDriver {
  private readonly server = createServer().setTimeout(IDLE_TIMEOUT_MS);

  constructor(
    private readonly config: ActionUrlConfig,
    private readonly lanAddress: string,
    private readonly logger: Logger,
  ) {}

  async start(listener: (change: InputChange) => void): Promise<void> {
    this.server.on('request', (request, response) => {
      const status = this.handleRequest(request, listener);
      if (status !== 200) {
        this.logger.warn({ status, address: request.socket.remoteAddress }, 'action URL rejected');
      }
      response.writeHead(status, { 'Content-Type': 'text/plain' }).end(STATUS_CODES[status]);
    });
    await once(this.server.listen(this.config.port, this.lanAddress), 'listening');
  }

  async stop(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  /** Returns the HTTP status. */
  private handleRequest(request: IncomingMessage, listener: (change: InputChange) => void): number {
    if (request.method !== 'GET' && request.method !== 'POST') return 405;
    const parameters = URL_PATTERN.exec(request.url ?? '')?.groups;
    if (!parameters) return 404;

    const input = this.config.inputs.find(({ key }) => key === parameters.key);
    const token = new URLSearchParams(parameters.query).get('token') ?? '';
    if (!input || !isEqualSecret(token, input.token)) return 403;
    const state = stateSchema.safeParse(parameters.state);
    if (!state.success) return 400;

    const { type, relay, name, inverted } = input;
    listener({ type, relay, name, isActive: inverted ? !state.data : state.data });
    return 200;
  }
}
