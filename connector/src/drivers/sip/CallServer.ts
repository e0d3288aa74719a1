import { unescape } from 'node:querystring';
import { nameSchema } from '@foyer/contract/common';
import type { Logger } from 'pino';
import sip from 'sip';
import { describeError } from '../../errors';
import type { PanelListener } from '../types';
import { CallMedia } from './CallMedia';
import type { PanelConfig, SipConfig } from './config';
import { Dialog } from './Dialog';
import { runKeypadCall } from './keypadCall';
import { RtpPortPool } from './RtpPortPool';
import { parseOffer, UnacceptableOfferError, type Offer } from './sdpOffer';
import type { IncomingRequest, MessageParts, SipEndpoint, SipStatus } from './SipEndpoint';
import { SipPanelCall } from './SipPanelCall';

const MAX_CALLS_PER_PANEL = 16;

interface CallRequest {
  panel: PanelConfig;
  incoming: IncomingRequest;
  dialledNumber: string;
  offer: Offer;
}

/** Converts authenticated INVITEs to panel calls and keypad calls, and holds their dialogs. */
export class CallServer {
  private readonly dialogPanels = new Map<Dialog, PanelConfig>();
  private readonly ports: RtpPortPool;

  constructor(
    private readonly config: SipConfig,
    lanAddress: string,
    private readonly endpoint: SipEndpoint,
    private readonly logger: Logger,
  ) {
    this.ports = new RtpPortPool(config, lanAddress, logger);
  }

  listDialogs(): Dialog[] {
    return [...this.dialogPanels.keys()];
  }

  handleInvite(panel: PanelConfig, incoming: IncomingRequest, listener: PanelListener): void {
    const { uri, headers, content } = incoming.request;
    const rejectCall = (status: SipStatus, reason: string, parts?: MessageParts): void => {
      this.logger.warn({ panel: panel.name, status, reason }, 'SIP call rejected');
      this.endpoint.createTransaction(incoming)(status, parts);
    };

    if (headers.require) {
      const parts = { headers: { unsupported: headers.require } };
      return rejectCall(420, `the panel requires ${headers.require}`, parts);
    }
    const dialledNumber = this.getDialledNumber(uri);
    if (!dialledNumber) return rejectCall(404, 'the dialled number is invalid');
    const callCount = [...this.dialogPanels.values()].filter((caller) => caller === panel).length;
    if (callCount >= MAX_CALLS_PER_PANEL) {
      return rejectCall(486, `the panel has ${callCount} calls`);
    }

    try {
      const requiresSrtp = !panel.unencryptedAddress;
      const offer = parseOffer(content, { requiresSrtp, audioCodecs: ['PCMU', 'PCMA'] });
      void this.startCall({ panel, incoming, dialledNumber, offer }, listener);
    } catch (error) {
      if (!(error instanceof UnacceptableOfferError)) throw error;
      rejectCall(488, error.message);
    }
  }

  /** A direct call to the connector's address has no user part, and calls no unit. */
  private getDialledNumber(uri: string): string | undefined {
    const parsedUri = sip.parseUri(uri);
    if (!parsedUri) return undefined;
    return nameSchema.safeParse(unescape(parsedUri.user ?? this.config.receptionNumber)).data;
  }

  private async startCall(callRequest: CallRequest, listener: PanelListener): Promise<void> {
    const { panel, incoming, dialledNumber, offer } = callRequest;
    // The dialog exists before the sockets are bound, so that an immediate CANCEL finds it.
    const dialog = new Dialog(this.endpoint, incoming);
    this.dialogPanels.set(dialog, panel);
    dialog.once('end', () => this.dialogPanels.delete(dialog));
    try {
      const media = await CallMedia.openStreams(offer, this.ports, incoming.flow.remoteAddress);
      if (!dialog.attachMedia(media)) return;
      if (dialledNumber === this.config.keypadNumber) {
        await runKeypadCall(dialog, media, (code) => listener.handleKeypadCode(panel.relay, code));
      } else {
        const dialCode = dialledNumber === this.config.receptionNumber ? null : dialledNumber;
        listener.handleCall(new SipPanelCall(panel, dialCode, dialog, media));
      }
    } catch (error) {
      this.logger.error({ panel: panel.name, reason: describeError(error) }, 'SIP call failed');
      dialog.terminateDialog();
    }
  }
}
