import type { Acknowledgement } from '@foyer/contract/common';
import {
  CONTROLLER_NAMESPACE,
  type CommandName,
  type ReportName,
  type ReportPayload,
  type ReportResponse,
} from '@foyer/contract/controllerProtocol';
import { HEARTBEAT_INTERVAL_MS } from '@foyer/contract/timing';
import { io, type Socket } from 'socket.io-client';
import { waitUntil } from './waitUntil';

/** A Socket.IO client that records the events it receives. */
export class RecordingClient {
  readonly socket: Socket;
  private readonly events: { name: string; payload: Record<string, unknown> }[] = [];

  constructor(url: string, auth: object, path?: string) {
    this.socket = io(url, {
      auth,
      path,
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      autoConnect: false,
    });
    this.socket.onAny((name, payload) => this.events.push({ name, payload }));
  }

  connect(): Promise<this> {
    return new Promise((resolve, reject) =>
      this.socket
        .once('connect', () => resolve(this))
        .once('connect_error', reject)
        .connect(),
    );
  }

  close() {
    this.socket.close();
  }

  listEvents(name: string) {
    return this.events.filter((event) => event.name === name).map((event) => event.payload);
  }

  waitForEvent(name: string, index = 0) {
    return waitUntil(() => this.listEvents(name)[index]);
  }
}

/** A minimal controller. A command is acknowledged with its handler's result, or with null. */
export class FakeController extends RecordingClient {
  readonly pulsedCommandIds = new Set<unknown>();
  readonly heartbeat: ReportPayload<'controller:heartbeat'> = {
    firmware: '1.0.0',
    hasActiveAlarm: false,
    relays: [],
    cameras: [],
  };
  readonly commandHandlers: Partial<
    Record<CommandName, (payload: Record<string, unknown>) => unknown>
  > = {
    'relay:pulse': ({ commandId }) => {
      this.pulsedCommandIds.add(commandId);
      return { status: 'pulsed' };
    },
    'media:open': () => ({ sdp: 'fake-answer' }),
  };

  constructor(backendUrl: string, { serial, secret }: { serial: string; secret: string }) {
    super(backendUrl + CONTROLLER_NAMESPACE, { serial, secret });
    this.socket.onAny(async (name: CommandName, payload, acknowledge) => {
      acknowledge({ ok: true, data: (await this.commandHandlers[name]?.(payload)) ?? null });
    });
  }

  override async connect() {
    await super.connect();
    const timer = setInterval(
      () => this.socket.emit('controller:heartbeat', this.heartbeat),
      HEARTBEAT_INTERVAL_MS,
    );
    this.socket.once('disconnect', () => clearInterval(timer));
    await this.sendHeartbeat();
    return this;
  }

  sendHeartbeat(changes: Partial<ReportPayload<'controller:heartbeat'>> = {}) {
    return this.sendReport('controller:heartbeat', Object.assign(this.heartbeat, changes));
  }

  sendReport<Name extends ReportName>(
    name: Name,
    payload: ReportPayload<Name>,
  ): Promise<Acknowledgement<ReportResponse<Name>>> {
    return this.socket.emitWithAck(name, payload);
  }
}
