import { randomBytes } from 'node:crypto';
import sip, { type Connection } from 'sip';
import { parseMessage, type SipRequest } from './message';
import type { Flow } from './SipTransport';

export const ALLOWED_METHODS = 'INVITE, ACK, CANCEL, BYE, OPTIONS, INFO, REGISTER';

const REASON_PHRASES = {
  100: 'Trying',
  180: 'Ringing',
  183: 'Session Progress',
  200: 'OK',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  420: 'Bad Extension',
  480: 'Temporarily Unavailable',
  481: 'Call/Transaction Does Not Exist',
  482: 'Loop Detected',
  486: 'Busy Here',
  487: 'Request Terminated',
  488: 'Not Acceptable Here',
  491: 'Request Pending',
  500: 'Server Internal Error',
} as const;
export type SipStatus = keyof typeof REASON_PHRASES;

export interface IncomingRequest {
  request: SipRequest;
  flow: Flow;
}

export interface MessageParts {
  headers?: Record<string, unknown>;
  content?: string;
}

export type SendResponse = (status: SipStatus, parts?: MessageParts) => void;

export function createTag(): string {
  return randomBytes(12).toString('hex');
}

function createResponse(
  { request, flow }: IncomingRequest,
  status: SipStatus,
  tag: string,
  { headers, content }: MessageParts = {},
): object {
  const { to, via } = request.headers;
  // Responses go to the request's source, whatever its Via names (RFC 3581).
  const source = { received: flow.remoteAddress, rport: String(flow.remotePort) };
  return sip.makeResponse(request, status, REASON_PHRASES[status], {
    content,
    headers: {
      via: via.map((hop, index) =>
        index === 0 ? { ...hop, params: { ...hop.params, ...source } } : hop,
      ),
      to: status === 100 ? to : { ...to, params: { tag, ...to.params } },
      ...headers,
    },
  });
}

/** Stores nothing and starts no timer, so it is safe before authentication (RFC 3261, 26.3.2.4). */
export function sendStatelessResponse(
  incoming: IncomingRequest,
  status: SipStatus,
  parts?: MessageParts,
): void {
  incoming.flow.sendMessage(createResponse(incoming, status, 'stateless', parts));
}

function createConnection({ protocol, sendMessage }: Flow): Connection {
  return { protocol, send: sendMessage, release: () => undefined };
}

/** The transaction layer, which retransmits requests and answers retransmitted ones. */
export class SipEndpoint {
  private readonly transactions = sip.makeTransactionLayer();

  /** Returns the request in `text`, unless it is invalid or a transaction has consumed it. */
  receiveMessage(text: string): SipRequest | null {
    const message = parseMessage(text);
    if (!message) return null;
    if ('status' in message) {
      // After a provisional response, a transaction in `sip` would never time out.
      if (message.status >= 200) this.transactions.getClient(message)?.message(message);
      return null;
    }
    const transaction = this.transactions.getServer(message);
    transaction?.message(message);
    // Some panels reuse the INVITE's branch in the ACK of a 200, which the dialog must receive.
    return transaction && message.method !== 'ACK' ? null : message;
  }

  createTransaction(incoming: IncomingRequest, tag = createTag()): SendResponse {
    const { request, flow } = incoming;
    const transaction = this.transactions.createServerTransaction(request, createConnection(flow));
    return (status, parts) => transaction.send(createResponse(incoming, status, tag, parts));
  }

  /** Resolves with the final status, which is 408 after 32 s without a response. */
  sendRequest(flow: Flow, method: string, uri: string, parts: MessageParts): Promise<number> {
    const via = [{ protocol: flow.protocol, host: flow.localHost, params: { rport: null } }];
    const headers = { via, 'max-forwards': 70, ...parts.headers };
    const request = { method, uri, headers, content: parts.content };
    return new Promise((resolve) => {
      this.transactions.createClientTransaction(createConnection(flow), request, ({ status }) =>
        resolve(status),
      );
    });
  }

  stop(): void {
    this.transactions.destroy();
  }
}
