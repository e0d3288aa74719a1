import { EventEmitter } from 'node:events';
import type { CallMedia } from './CallMedia';
import type { SipRequest } from './message';
import { UnacceptableOfferError } from './sdpOffer';
import {
  ALLOWED_METHODS,
  createTag,
  type IncomingRequest,
  type MessageParts,
  type SendResponse,
  type SipEndpoint,
} from './SipEndpoint';
import type { Flow } from './SipTransport';

/** Timers T1 and T2 of RFC 3261. */
const INITIAL_RETRANSMIT_DELAY_MS = 500;
const MAX_RETRANSMIT_DELAY_MS = 4_000;
const ACK_TIMEOUT_MS = 64 * INITIAL_RETRANSMIT_DELAY_MS;

interface DialogEvents {
  info: [request: SipRequest];
  /** Precedes `end` unless `hangUp` was called. */
  remoteHangUp: [];
  end: [];
}

/** The callee's side of one INVITE dialog. */
export class Dialog extends EventEmitter<DialogEvents> {
  state: 'early' | 'accepted' | 'confirmed' | 'ended' = 'early';
  private readonly localTag = createTag();
  private readonly invite: SipRequest;
  private readonly sendInviteResponse: SendResponse;
  private flow: Flow;
  private media: CallMedia | null = null;
  private remoteSequence: number;
  private localSequence = 0;
  /** The CSeq of the INVITE whose 200 is being retransmitted. */
  private unacknowledgedSequence: number | null = null;
  private retransmitTimer?: NodeJS.Timeout;
  private ackTimer?: NodeJS.Timeout;
  private isHangUpRequested = false;

  constructor(
    private readonly endpoint: SipEndpoint,
    incoming: IncomingRequest,
  ) {
    super();
    this.invite = incoming.request;
    this.flow = incoming.flow;
    this.remoteSequence = this.invite.headers.cseq.seq;
    this.sendInviteResponse = endpoint.createTransaction(incoming, this.localTag);
    this.sendInviteResponse(100);
  }

  /** True only for the authenticated panel: its address, no downgrade from TLS, and the tags. */
  matchesRequest({ request: { method, headers }, flow }: IncomingRequest): boolean {
    const inviteHeaders = this.invite.headers;
    const hasLocalId =
      method === 'CANCEL'
        ? headers.via[0]?.params.branch === inviteHeaders.via[0]?.params.branch
        : headers.to.params.tag === this.localTag;
    return (
      hasLocalId &&
      headers['call-id'] === inviteHeaders['call-id'] &&
      headers.from.params.tag === inviteHeaders.from.params.tag &&
      flow.remoteAddress === this.flow.remoteAddress &&
      (flow.protocol === 'TLS' || this.flow.protocol !== 'TLS')
    );
  }

  /** Takes ownership of `media`. Returns false if the dialog has already ended. */
  attachMedia(media: CallMedia): boolean {
    if (this.state === 'ended') media.close();
    else this.media = media;
    return this.media !== null;
  }

  sendRinging(hasEarlyMedia: boolean): void {
    if (this.state !== 'early') return;
    if (hasEarlyMedia) this.sendInviteResponse(183, this.getAnswerParts());
    else this.sendInviteResponse(180, { headers: this.getResponseHeaders() });
  }

  acceptInvite(): void {
    if (this.state !== 'early') return;
    this.state = 'accepted';
    this.sendAnswer(this.sendInviteResponse, this.invite.headers.cseq.seq);
  }

  hangUp(): void {
    this.isHangUpRequested = true;
    // A BYE must wait for the ACK (RFC 3261, 15).
    if (this.state !== 'accepted') this.terminateDialog();
  }

  /** Ends the dialog at once, in any state. */
  terminateDialog(): void {
    if (this.state === 'early') this.sendInviteResponse(480);
    else if (this.state !== 'ended') this.sendRequest('BYE');
    this.releaseResources();
  }

  sendInfo(contentType: string, content: string): void {
    // Panels commonly answer an INFO in an early dialog with 481.
    if (this.state !== 'confirmed') return;
    this.sendRequest('INFO', { headers: { 'content-type': contentType }, content });
  }

  handleFlowClose(flow: Flow): void {
    if (flow === this.flow) this.terminateDialog();
  }

  handleRequest(incoming: IncomingRequest): void {
    const { request, flow } = incoming;
    const { seq } = request.headers.cseq;
    if (request.method === 'ACK') return this.handleAck(seq);

    const sendResponse = this.endpoint.createTransaction(incoming, this.localTag);
    if (request.method === 'CANCEL') {
      sendResponse(200);
      if (this.state === 'early') this.handleRemoteEnd();
      return;
    }
    if (seq <= this.remoteSequence) return sendResponse(500);
    this.remoteSequence = seq;
    this.flow = flow;

    if (request.method === 'INVITE') return this.handleReInvite(request, sendResponse);
    const isAllowed = ['BYE', 'INFO', 'OPTIONS'].includes(request.method);
    sendResponse(isAllowed ? 200 : 405, { headers: { allow: ALLOWED_METHODS } });
    if (request.method === 'BYE') this.handleRemoteEnd();
    if (request.method === 'INFO') this.emit('info', request);
  }

  private handleAck(sequence: number): void {
    if (sequence !== this.unacknowledgedSequence) return;
    this.stopRetransmission();
    this.state = 'confirmed';
    if (this.isHangUpRequested) this.terminateDialog();
  }

  private handleReInvite({ headers, content }: SipRequest, sendResponse: SendResponse): void {
    if (this.state === 'early' || this.unacknowledgedSequence !== null) return sendResponse(491);
    try {
      // A re-INVITE without an offer refreshes the session, and receives the current description.
      if (content) this.media?.renegotiateStreams(content);
    } catch (error) {
      sendResponse(488);
      if (error instanceof UnacceptableOfferError) return;
      throw error;
    }
    this.sendAnswer(sendResponse, headers.cseq.seq);
  }

  private handleRemoteEnd(): void {
    if (this.state === 'early') this.sendInviteResponse(487);
    this.releaseResources();
  }

  private getResponseHeaders(): Record<string, unknown> {
    const { protocol, localHost } = this.flow;
    const contactUri = this.invite.uri.startsWith('sips:')
      ? `sips:foyer@${localHost}`
      : `sip:foyer@${localHost};transport=${protocol.toLowerCase()}`;
    const recordRoute = this.invite.headers['record-route'];
    return { contact: `<${contactUri}>`, 'record-route': recordRoute, allow: ALLOWED_METHODS };
  }

  private getAnswerParts(): MessageParts {
    const headers = { ...this.getResponseHeaders(), 'content-type': 'application/sdp' };
    return { headers, content: this.media?.getAnswer() };
  }

  /** The dialog, not the transaction, retransmits a 200 until its ACK (RFC 3261, 13.3.1.4). */
  private sendAnswer(sendResponse: SendResponse, sequence: number): void {
    const parts = this.getAnswerParts();
    const transmitAnswer = (delayMs: number): void => {
      sendResponse(200, parts);
      const nextDelayMs = Math.min(2 * delayMs, MAX_RETRANSMIT_DELAY_MS);
      this.retransmitTimer = setTimeout(transmitAnswer, delayMs, nextDelayMs);
    };
    this.unacknowledgedSequence = sequence;
    this.ackTimer = setTimeout(() => this.terminateDialog(), ACK_TIMEOUT_MS);
    transmitAnswer(INITIAL_RETRANSMIT_DELAY_MS);
  }

  private stopRetransmission(): void {
    clearTimeout(this.retransmitTimer);
    clearTimeout(this.ackTimer);
    this.unacknowledgedSequence = null;
  }

  private sendRequest(method: string, { headers, content }: MessageParts = {}): void {
    const { from, to, contact, 'call-id': callId, 'record-route': route } = this.invite.headers;
    void this.endpoint.sendRequest(this.flow, method, (contact[0] ?? from).uri, {
      content,
      headers: {
        route,
        from: { ...to, params: { ...to.params, tag: this.localTag } },
        to: from,
        'call-id': callId,
        cseq: { method, seq: ++this.localSequence },
        ...headers,
      },
    });
  }

  private releaseResources(): void {
    if (this.state === 'ended') return;
    this.state = 'ended';
    this.stopRetransmission();
    this.media?.close();
    if (!this.isHangUpRequested) this.emit('remoteHangUp');
    this.emit('end');
  }
}
