import type { Server as HttpServer } from 'node:http';
import {
  phoneRequests,
  serverEvents,
  type PhoneRequestName,
  type PhoneRequestResponse,
  type ServerEventName,
  type ServerEventPayload,
} from '@foyer/contract/realtime';
import { Server } from 'socket.io';
import { waitUntil } from './waitUntil';

/** Replays the backend's events, and acknowledges the phone's requests with fixed responses. */
export class FakeSocketServer {
  readonly server: Server;
  private readonly acknowledgements = new Map<PhoneRequestName, object>();
  private readonly requests: { name: PhoneRequestName; payload: object }[] = [];

  constructor(httpServer: HttpServer) {
    this.server = new Server(httpServer, { serveClient: false });
    this.server.on('connection', (socket) => {
      socket.onAny((name: PhoneRequestName, payload, acknowledge) => {
        this.requests.push({ name, payload: phoneRequests[name].payload.parse(payload) });
        acknowledge(this.acknowledgements.get(name) ?? { ok: true, data: null });
      });
    });
  }

  /** Waits for the app to connect, then emits. */
  async emitEvent<Name extends ServerEventName>(name: Name, payload: ServerEventPayload<Name>) {
    await waitUntil(() => this.server.sockets.sockets.size > 0);
    this.server.emit(name, serverEvents[name].parse(payload));
  }

  setResponse<Name extends PhoneRequestName>(name: Name, data: PhoneRequestResponse<Name>) {
    this.acknowledgements.set(name, { ok: true, data: phoneRequests[name].response.parse(data) });
  }

  setError(name: PhoneRequestName, code: string, message: string) {
    this.acknowledgements.set(name, { ok: false, error: { code, message } });
  }

  listRequests(name: PhoneRequestName) {
    return this.requests
      .filter((request) => request.name === name)
      .map((request) => request.payload);
  }
}
