import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from '../../../../test/support/listenOnLoopback';
import { calculateDigest, parseDigestHeader } from './digest';

export const DEVICE_PASSWORD = 'p@ss#w%rd/x7781';

/** A device's HTTP server, which accepts the user `admin` with `DEVICE_PASSWORD`. */
export class FakeDevice {
  url = '';
  authentication: 'MD5' | 'SHA-256' | 'basic' | 'none' = 'MD5';
  /** Each authenticated request as `METHOD path body`. */
  readonly requests: string[] = [];
  sendResponse = (response: ServerResponse, _path: string): unknown => response.end();
  private readonly server;

  constructor(private readonly tls?: { cert: string; key: string }) {
    this.server = tls ? createHttpsServer(tls) : createServer();
    this.server.on('request', (request, response) => this.handleRequest(request, response));
  }

  async start() {
    this.url = await listenOnLoopback(this.server, this.tls ? 'https' : 'http');
  }

  async stop() {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  private isAuthenticated({ method, url: uri, headers: { authorization = '' } }: IncomingMessage) {
    if (this.authentication === 'none') return true;
    if (this.authentication === 'basic') {
      return authorization === `Basic ${btoa(`admin:${DEVICE_PASSWORD}`)}`;
    }
    const fields = parseDigestHeader(authorization);
    const account = {
      username: 'admin',
      password: DEVICE_PASSWORD,
      algorithm: this.authentication,
    };
    return (
      fields.response === calculateDigest({ ...fields, ...account, method, uri, nonce: '60dc59c6' })
    );
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse) {
    if (this.isAuthenticated(request)) {
      this.requests.push(`${request.method} ${request.url} ${await text(request)}`.trim());
      this.sendResponse(response, String(request.url));
      return;
    }
    const digestChallenge = `Digest qop="auth", realm="device", nonce="60dc59c6", algorithm=${this.authentication}`;
    const challenge = this.authentication === 'basic' ? 'Basic realm="device"' : digestChallenge;
    response.writeHead(401, { 'WWW-Authenticate': challenge }).end();
  }
}
