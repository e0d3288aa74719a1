import { createServer } from 'node:http';
import {
  CONTROLLER_NAMESPACE,
  controllerCommands,
  controllerReports,
  type CommandName,
  type ReportName,
  type ReportPayload,
} from '@foyer/contract/controllerProtocol';
import { Server, type Socket } from 'socket.io';
import { listenOnLoopback } from '../../../test/support/listenOnLoopback';
import { waitUntil } from '../../../test/support/waitUntil';

/** The backend's side of the protocol. It validates against the contract and holds no rules. */
export class FakeBackend {
  url = '';
  clockOffsetMs = 0;
  isAcceptingConnections = true;
  readonly handshakes: unknown[] = [];
  /** A report without a responder is acknowledged with null. One that throws is rejected. */
  readonly responders: Partial<Record<ReportName, () => unknown>> = {
    'controller:heartbeat': () => ({ serverTime: this.getDateTime(0) }),
    'call:start': () => ({ status: 'ringing', ringDeadline: this.getDateTime(45_000) }),
  };
  private readonly reports: { name: ReportName; payload: unknown }[] = [];
  private readonly httpServer = createServer();
  // The long pingInterval keeps the connection open when a test skips ahead in time.
  private readonly server = new Server(this.httpServer, { pingInterval: 3_600_000 });
  private socket: Socket | null = null;

  async start() {
    this.server
      .of(CONTROLLER_NAMESPACE)
      .use((socket, next) => {
        this.handshakes.push(socket.handshake.auth);
        next(this.isAcceptingConnections ? undefined : new Error('unauthorized'));
      })
      .on('connection', (socket) => this.handleConnection(socket));
    this.url = await listenOnLoopback(this.httpServer);
  }

  stop() {
    return this.server.close();
  }

  getDateTime(offsetMs: number) {
    return new Date(Date.now() + this.clockOffsetMs + offsetMs).toISOString();
  }

  /** Resolves once the connector has noticed, which its next handshake proves. */
  async startOutage() {
    const handshakeCount = this.handshakes.length;
    this.isAcceptingConnections = false;
    this.socket?.disconnect(true);
    await waitUntil(() => this.handshakes.length > handshakeCount);
  }

  async endOutage() {
    const heartbeatCount = this.listReports('controller:heartbeat').length;
    this.isAcceptingConnections = true;
    await this.waitForReport('controller:heartbeat', heartbeatCount);
  }

  async sendCommand(name: CommandName, payload: unknown) {
    const response = await this.socket!.emitWithAck(name, payload);
    if (response.ok) controllerCommands[name].response.parse(response.data);
    return response;
  }

  /** Completes a round trip, after which every report that was already sent has arrived. */
  async flushReports() {
    await this.sendCommand('media:close', { mediaSessionId: crypto.randomUUID() });
  }

  listReports<Name extends ReportName>(name: Name) {
    const reports = this.reports.filter((report) => report.name === name);
    return reports.map(({ payload }) => payload as ReportPayload<Name>);
  }

  waitForReport<Name extends ReportName>(name: Name, index = 0) {
    return waitUntil(() => this.listReports(name)[index]);
  }

  waitForEvent(code: string) {
    return waitUntil(() => this.listReports('device:event').find((event) => event.code === code));
  }

  listEventCodes(kind: string) {
    const events = this.listReports('device:event').filter((event) => event.kind === kind);
    return events.map(({ code }) => code);
  }

  private handleConnection(socket: Socket) {
    this.socket = socket;
    socket.onAny(async (name: ReportName, input, acknowledge) => {
      this.reports.push({ name, payload: controllerReports[name].payload.parse(input) });
      try {
        acknowledge({ ok: true, data: (await this.responders[name]?.()) ?? null });
      } catch (error) {
        acknowledge({ ok: false, error: { code: 'internal_error', message: String(error) } });
      }
    });
  }
}
