import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { onTestFinished } from 'vitest';
import { readStreamMessages } from '../../../src/drivers/sip/readStreamMessages';
import { waitUntil } from '../../../../test/support/waitUntil';
import { calculateDigest, parseDigestHeader } from './digest';
import { bindTestSocket } from './panelMedia';

export const PANEL_PASSWORD = 'panel-password-1';

export type Protocol = 'UDP' | 'TCP' | 'TLS';

export interface PanelRequest {
  method: string;
  uri: string;
  callId: string;
  sequence: number;
  branch: string;
  toTag?: string;
  headers?: Record<string, string>;
  body?: string;
}

export function getHeader(message: string, name: string) {
  return new RegExp(`^${name}: *(.*)$`, 'im').exec(message)?.[1];
}

export function getStatus(message: string) {
  return Number(message.split(' ')[1]);
}

export function createRequest(method: string, overrides: Partial<PanelRequest> = {}): PanelRequest {
  const ids = { callId: randomUUID(), sequence: 1, branch: randomUUID() };
  return { method, uri: 'sip:12@127.0.0.1', ...ids, ...overrides };
}

/** A SIP client that sends exactly the messages that a test specifies. */
export class FakePanel {
  username = 'lan-panel';
  password = PANEL_PASSWORD;
  localPort = 0;
  isClosed = false;
  readonly messages: string[] = [];
  sendText!: (text: string) => void;
  closeConnection!: () => void;

  constructor(readonly protocol: Protocol) {}

  async openSocket(port: number, certificate: string, localAddress = '127.0.0.1') {
    if (this.protocol === 'UDP') {
      const socket = await bindTestSocket(localAddress);
      socket.on('message', (datagram) => this.messages.push(datagram.toString('latin1')));
      this.localPort = socket.address().port;
      this.sendText = (text) => socket.send(Buffer.from(text, 'latin1'), port, '127.0.0.1');
      return;
    }
    const options = {
      host: '127.0.0.1',
      port,
      ca: certificate,
      checkServerIdentity: () => undefined,
    };
    const socket = this.protocol === 'TLS' ? connectTls(options) : connect(options);
    this.sendText = (text) => socket.write(text, 'latin1');
    this.closeConnection = () => void socket.destroy();
    onTestFinished(this.closeConnection);
    await once(socket, this.protocol === 'TLS' ? 'secureConnect' : 'connect');
    const handleClose = () => (this.isClosed = true);
    socket.setNoDelay().on('close', handleClose).on('error', handleClose);
    readStreamMessages(socket, (text) => this.messages.push(text));
  }

  /** Via and Contact name no reachable host, so every test depends on symmetric routing. */
  formatRequest({
    method,
    uri,
    callId,
    sequence,
    branch,
    toTag,
    headers,
    body = '',
  }: PanelRequest) {
    const headerLines = Object.entries({
      Via: `SIP/2.0/${this.protocol} panel.invalid;branch=z9hG4bK${branch}`,
      From: '<sip:panel@panel.invalid>;tag=panel-tag',
      To: `<${uri}>${toTag ? `;tag=${toTag}` : ''}`,
      'Call-ID': callId,
      CSeq: `${sequence} ${method}`,
      Contact: '<sip:panel@panel.invalid>',
      'Content-Length': body.length,
      ...headers,
    }).map(([name, value]) => `${name}: ${value}`);
    return [`${method} ${uri} SIP/2.0`, ...headerLines, '', body].join('\r\n');
  }

  sendRequest(request: PanelRequest) {
    this.sendText(this.formatRequest(request));
  }

  listResponses({ branch, sequence, method }: PanelRequest) {
    return this.messages.filter(
      (message) =>
        message.includes(branch) && getHeader(message, 'CSeq') === `${sequence} ${method}`,
    );
  }

  waitForResponse(request: PanelRequest, minStatus = 200) {
    return waitUntil(() =>
      this.listResponses(request).find((message) => getStatus(message) >= minStatus),
    );
  }

  fetchResponse(request: PanelRequest) {
    this.sendRequest(request);
    return this.waitForResponse(request);
  }

  async fetchStatus(request: PanelRequest) {
    return getStatus(await this.fetchResponse(request));
  }

  /** Completes a round trip, after which every earlier message has been processed. */
  async flushMessages() {
    await this.fetchResponse(createRequest('OPTIONS'));
  }

  /** Obtains a challenge, and returns `request` with credentials. */
  async signRequest(request: PanelRequest, overrides: Record<string, string | undefined> = {}) {
    const { method, uri } = request;
    const challenge = await this.fetchResponse(createRequest(method));
    const { realm, nonce } = parseDigestHeader(getHeader(challenge, 'WWW-Authenticate')!);
    const fields = {
      username: this.username,
      realm,
      nonce,
      uri,
      qop: 'auth',
      nc: '00000001',
      cnonce: 'c1',
      ...overrides,
    };
    const response = calculateDigest({ ...fields, method, password: this.password });
    const parameters = Object.entries({ ...fields, response })
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name}="${value}"`);
    return {
      ...request,
      headers: { ...request.headers, Authorization: `Digest ${parameters.join(', ')}` },
    };
  }

  async sendRegister(headers: Record<string, string> = {}) {
    return this.fetchResponse(await this.signRequest(createRequest('REGISTER', { headers })));
  }

  listRequests(method: string) {
    return this.messages.filter((message) => message.startsWith(`${method} `));
  }

  waitForRequest(method: string) {
    return waitUntil(() => this.listRequests(method)[0]);
  }

  acceptRequest(request: string) {
    this.sendText(request.replace(/^.*/, 'SIP/2.0 200 OK'));
  }
}
