import { randomInt } from 'node:crypto';
import { EventEmitter } from 'node:events';
import {
  PictureLossIndication,
  RtcpPayloadSpecificFeedback,
  RtcpRrPacket,
  RtpHeader,
  RtpPacket,
} from 'werift';
import type { RtpSockets } from './RtpPortPool';
import type { OfferedStream } from './sdpOffer';
import { createSrtpContext, generateSrtpKey, type SrtpContext } from './srtp';

const RTP_VERSION = 2;

/** One RTP or SRTP session. It exchanges packets only with `panelAddress`. */
export class RtpStream extends EventEmitter<{ packet: [RtpPacket]; dtmfPacket: [RtpPacket] }> {
  readonly localPort: number;
  readonly localKey = generateSrtpKey();
  private readonly localSsrc = randomInt(2 ** 32);
  private readonly encryptor = createSrtpContext(this.localKey);
  private decryptor: SrtpContext | null = null;
  private offered: OfferedStream | null = null;
  private remoteSsrc = 0;

  constructor(
    private readonly sockets: RtpSockets,
    private readonly panelAddress: string,
  ) {
    super();
    this.localPort = sockets.rtp.address().port;
    sockets.rtp.on('message', (datagram, { address }) => {
      if (address === panelAddress) this.handleDatagram(datagram);
    });
  }

  /** Null disables the stream. */
  applyOffer(offered: OfferedStream | null): void {
    const key = offered?.crypto?.key;
    // An unchanged key keeps its context, which holds the rollover counter.
    if (key !== this.offered?.crypto?.key) this.decryptor = key ? createSrtpContext(key) : null;
    this.offered = offered;
  }

  sendPacket({ header: { sequenceNumber, timestamp, marker }, payload }: RtpPacket): void {
    if (!this.offered?.isPanelReceiving) return;
    const { payloadType, crypto, section } = this.offered;
    const ssrc = this.localSsrc;
    const header = new RtpHeader({ sequenceNumber, timestamp, marker, payloadType, ssrc });
    const datagram = crypto
      ? this.encryptor.rtp.encrypt(payload, header)
      : new RtpPacket(header, payload).serialize();
    this.sockets.rtp.send(datagram, section.port, this.panelAddress);
  }

  sendPictureLossIndication(): void {
    if (!this.offered) return;
    const feedback = new PictureLossIndication({
      senderSsrc: this.localSsrc,
      mediaSsrc: this.remoteSsrc,
    });
    // A compound packet must start with a report (RFC 3550, 6.1).
    const packet = Buffer.concat([
      new RtcpRrPacket({ ssrc: this.localSsrc }).serialize(),
      new RtcpPayloadSpecificFeedback({ feedback }).serialize(),
    ]);
    const datagram = this.offered.crypto ? this.encryptor.rtcp.encrypt(packet) : packet;
    this.sockets.rtcp.send(datagram, this.offered.rtcpPort, this.panelAddress);
  }

  close(): void {
    this.applyOffer(null);
    this.sockets.rtp.close();
    this.sockets.rtcp.close();
  }

  private handleDatagram(datagram: Buffer): void {
    const packet = this.decodePacket(datagram);
    if (packet?.header.version !== RTP_VERSION) return;
    const { payloadType, ssrc } = packet.header;
    if (payloadType === this.offered?.payloadType) {
      this.remoteSsrc = ssrc;
      this.emit('packet', packet);
    } else if (payloadType === this.offered?.dtmfPayloadType) {
      this.emit('dtmfPacket', packet);
    }
  }

  /** Returns null for a datagram that is truncated or fails SRTP authentication. */
  private decodePacket(datagram: Buffer): RtpPacket | null {
    try {
      return RtpPacket.deSerialize(
        this.decryptor ? this.decryptor.rtp.decrypt(datagram) : datagram,
      );
    } catch {
      return null;
    }
  }
}
