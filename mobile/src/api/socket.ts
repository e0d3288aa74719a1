import { acknowledgementSchema } from '@foyer/contract/common';
import {
  phoneRequests,
  serverEvents,
  UNAUTHENTICATED_ERROR,
  type PhoneRequestName,
  type PhoneRequestPayload,
  type PhoneRequestResponse,
  type ServerEventName,
  type ServerEventPayload,
} from '@foyer/contract/realtime';
import { REQUEST_TIMEOUT_MS } from '@foyer/contract/timing';
import { io, type Socket } from 'socket.io-client';
import { getServices } from '../services';
import type { Unsubscribe } from '../services/device';
import { logError } from '../utils/errors';
import { ApiError, createConnectionError, createTimeoutError } from './ApiError';
import type { Credentials } from './client';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 5_000;
const CONNECT_TIMEOUT_MS = 8_000;

// Listeners outlive the socket, which is replaced at each sign-in.
const eventListeners = new Set<(name: string, payload: unknown) => void>();
const connectListeners = new Set<() => void>();
let currentSocket: Socket | null = null;
let handshakeRetryTimer: ReturnType<typeof setTimeout> | undefined;

export function openSocket({ token, onRevoked }: Credentials): void {
  closeSocket();
  const socket = io(getServices().config.apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  socket.onAny((name, payload) => eventListeners.forEach((listener) => listener(name, payload)));
  socket.on('connect', () => connectListeners.forEach((listener) => listener()));
  // After a missed ping, Socket.IO buffers an emit although `connected` is still true.
  socket.on('disconnect', () => (socket.sendBuffer = []));
  // Socket.IO does not reconnect after a server-side disconnect or a rejected handshake.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', (error) => {
    if (error.message === UNAUTHENTICATED_ERROR) onRevoked();
    else if (!socket.active) {
      handshakeRetryTimer = setTimeout(reconnectSocket, MAX_RECONNECT_DELAY_MS);
    }
  });
  currentSocket = socket;
}

export function closeSocket(): void {
  clearTimeout(handshakeRetryTimer);
  currentSocket?.disconnect();
  currentSocket = null;
}

/** Reconnects without waiting for the backoff, or for the ping timeout of a dead connection. */
export function reconnectSocket(): void {
  clearTimeout(handshakeRetryTimer);
  currentSocket?.disconnect().connect();
}

export function isSocketConnected(): boolean {
  return currentSocket?.connected ?? false;
}

export function onSocketConnect(listener: () => void): Unsubscribe {
  connectListeners.add(listener);
  return () => connectListeners.delete(listener);
}

/** Rejects if the socket is not connected within `CONNECT_TIMEOUT_MS`. */
export async function waitForSocket(): Promise<void> {
  if (isSocketConnected()) return;
  const deadline = Date.now() + CONNECT_TIMEOUT_MS;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(stopWaiting, CONNECT_TIMEOUT_MS);
    const unsubscribe = onSocketConnect(stopWaiting);
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
  // A suspended app can resume and connect before its overdue timer fires.
  if (!isSocketConnected() || Date.now() > deadline) throw createConnectionError();
}

export function onServerEvent<Name extends ServerEventName>(
  name: Name,
  handleEvent: (payload: ServerEventPayload<Name>) => void,
): Unsubscribe {
  function handleAnyEvent(eventName: string, payload: unknown): void {
    if (eventName !== name) return;
    const result = serverEvents[name].safeParse(payload);
    if (result.success) handleEvent(result.data as ServerEventPayload<Name>);
    else logError(result.error);
  }
  eventListeners.add(handleAnyEvent);
  return () => eventListeners.delete(handleAnyEvent);
}

/** Fails while disconnected. Socket.IO would otherwise buffer the request and send it late. */
export async function sendSocketRequest<Name extends PhoneRequestName>(
  name: Name,
  payload: PhoneRequestPayload<Name>,
): Promise<PhoneRequestResponse<Name>> {
  const socket = currentSocket;
  if (!socket?.connected) throw createConnectionError();
  const response: unknown = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck<string>(name, payload)
    .catch(() => {
      throw socket.connected ? createTimeoutError() : createConnectionError();
    });
  const acknowledgement = acknowledgementSchema.parse(response);
  if (!acknowledgement.ok) {
    throw new ApiError(acknowledgement.error.code, acknowledgement.error.message);
  }
  return phoneRequests[name].response.parse(acknowledgement.data) as PhoneRequestResponse<Name>;
}
