import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { connect, type Socket } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { urlToHttpOptions } from 'node:url';
import { MAX_IMAGE_BYTES } from '@foyer/contract/controllerProtocol';

const DEFAULT_PORTS: Record<string, number> = {
  'http:': 80,
  'https:': 443,
  'rtsp:': 554,
  'rtsps:': 322,
};

export interface HttpRequest {
  method?: string;
  headers?: Record<string, string>;
  body?: string;
  /** A pinned certificate in PEM format. */
  certificate?: string;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: NodeJS.Dict<string[]>;
  body: Buffer;
}

/** The request was sent, so the device may have executed it. */
export class NoResponseError extends Error {}

/** Omits the error's message, which can quote a URL or a header. */
function describeFailure(error: unknown, signal: AbortSignal): string {
  return signal.aborted ? 'timeout' : ((error as NodeJS.ErrnoException).code ?? 'unknown error');
}

function getHostname(url: URL): string {
  // Unlike `url.hostname`, this has no brackets around an IPv6 address.
  return String(urlToHttpOptions(url).hostname);
}

export async function connectSocket(url: URL, signal: AbortSignal): Promise<Socket> {
  const socket = connect(Number(url.port || DEFAULT_PORTS[url.protocol]), getHostname(url));
  try {
    await once(socket, 'connect', { signal });
    return socket;
  } catch (error) {
    socket.destroy();
    throw new Error(`cannot connect to the device (${describeFailure(error, signal)})`);
  }
}

async function startTls(socket: Socket, url: URL, options: HttpRequest): Promise<Socket> {
  const { certificate, signal } = options;
  // A self-signed device certificate rarely names the device's address.
  const pinning = certificate ? { ca: certificate, checkServerIdentity: () => undefined } : {};
  const tlsSocket = connectTls({ socket, host: getHostname(url), ...pinning });
  try {
    await once(tlsSocket, 'secureConnect', { signal });
    return tlsSocket;
  } catch (error) {
    tlsSocket.destroy();
    throw new Error(`TLS handshake with the device failed (${describeFailure(error, signal)})`);
  }
}

async function exchangeMessages(
  socket: Socket,
  url: URL,
  { method, headers, body, signal }: HttpRequest,
): Promise<HttpResponse> {
  const options = {
    method,
    path: url.pathname + url.search,
    headers: { Host: url.host, ...headers },
  };
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request({ ...options, signal, createConnection: () => socket }, resolve)
        .on('error', reject)
        .end(body);
    });
    const chunks: Buffer[] = [];
    let byteCount = 0;
    for await (const chunk of response) {
      byteCount += chunk.length;
      if (byteCount > MAX_IMAGE_BYTES) throw new RangeError(`over ${MAX_IMAGE_BYTES} bytes`);
      chunks.push(chunk);
    }
    const status = response.statusCode ?? 0;
    return { status, headers: response.headersDistinct, body: Buffer.concat(chunks) };
  } catch (error) {
    const reason = error instanceof RangeError ? error.message : describeFailure(error, signal);
    throw new NoResponseError(`no valid response from the device (${reason})`);
  }
}

/**
 * Sends one request on a new connection, with no retry and no redirect. Unlike `fetch`, it
 * distinguishes a request that was never sent from one that has no response.
 */
export async function sendHttpRequest(url: URL, options: HttpRequest): Promise<HttpResponse> {
  const tcpSocket = await connectSocket(url, options.signal);
  const socket = url.protocol === 'https:' ? await startTls(tcpSocket, url, options) : tcpSocket;
  // After a normal close the kernel would still retransmit the request, and open a door late.
  const resetConnection = (): void => void tcpSocket.resetAndDestroy();
  options.signal.addEventListener('abort', resetConnection);
  try {
    return await exchangeMessages(socket, url, options);
  } finally {
    options.signal.removeEventListener('abort', resetConnection);
    socket.destroy();
  }
}
