import { setImmediate as waitForNextIteration } from 'node:timers/promises';
import type { TestItem } from '@foyer/contract/controllerProtocol';
import type { Logger } from 'pino';
import type { PanelDriver, PanelListener } from '../types';
import { Authenticator } from './Authenticator';
import { CallServer } from './CallServer';
import type { SipConfig } from './config';
import { Registrar } from './Registrar';
import {
  ALLOWED_METHODS,
  sendStatelessResponse,
  SipEndpoint,
  type IncomingRequest,
} from './SipEndpoint';
import { SipTransport } from './SipTransport';
import { testPanel } from './testPanel';

/** A SIP registrar and user agent server for door panels. */
export class SipPanelDriver implements PanelDriver {
  private readonly endpoint = new SipEndpoint();
  private readonly registrar = new Registrar();
  private readonly transport: SipTransport;
  private readonly authenticator: Authenticator;
  private readonly calls: CallServer;

  constructor(
    private readonly config: SipConfig,
    lanAddress: string,
    private readonly logger: Logger,
  ) {
    this.transport = new SipTransport(lanAddress, logger);
    this.authenticator = new Authenticator(config.panels, logger);
    this.calls = new CallServer(config, lanAddress, this.endpoint, logger);
  }

  async start(listener: PanelListener): Promise<void> {
    this.registrar.on('deviceEvent', (event) => listener.handleDeviceEvent(event));
    this.transport.on('flowClose', (flow) => {
      for (const dialog of this.calls.listDialogs()) dialog.handleFlowClose(flow);
    });
    this.transport.on('message', (text, flow) => {
      try {
        const request = this.endpoint.receiveMessage(text);
        if (request) this.routeRequest({ request, flow }, listener);
      } catch (error) {
        this.logger.error({ err: error }, 'cannot process a SIP message');
      }
    });
    await this.transport.start(this.config);
  }

  async stop(): Promise<void> {
    this.transport.removeAllListeners();
    for (const dialog of this.calls.listDialogs()) dialog.terminateDialog();
    // `sip` and `dgram` each defer a send by one tick, and the BYEs must precede the close.
    await waitForNextIteration();
    this.registrar.stop();
    this.endpoint.stop();
    await this.transport.stop();
  }

  async testPanels(): Promise<TestItem[]> {
    const reports = this.config.panels.map((panel) =>
      testPanel(panel, this.endpoint, this.registrar.getRegistration(panel)),
    );
    return (await Promise.all(reports)).flat();
  }

  private routeRequest(incoming: IncomingRequest, listener: PanelListener): void {
    const dialog = this.calls.listDialogs().find((candidate) => candidate.matchesRequest(incoming));
    if (dialog) return dialog.handleRequest(incoming);

    const { method, headers } = incoming.request;
    if (method === 'ACK') return;
    const requiresDialog = ['BYE', 'CANCEL', 'INFO'].includes(method) || headers.to.params.tag;
    if (requiresDialog && method !== 'REGISTER') return sendStatelessResponse(incoming, 481);
    if (method !== 'INVITE' && method !== 'REGISTER') {
      const status = method === 'OPTIONS' ? 200 : 405;
      return sendStatelessResponse(incoming, status, { headers: { allow: ALLOWED_METHODS } });
    }

    const panel = this.authenticator.authenticateRequest(incoming);
    if (!panel) return;
    if (method === 'INVITE') this.calls.handleInvite(panel, incoming, listener);
    else this.registrar.handleRegister(panel, incoming, this.endpoint.createTransaction(incoming));
  }
}
