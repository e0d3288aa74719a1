import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { write, type MediaDescription } from 'sdp-transform';
import type { RtpPortPool } from './RtpPortPool';
import { RtpStream } from './RtpStream';
import { createAudioSection, createRejectedSection, createVideoSection } from './sdpAnswer';
import { parseOffer, type Offer } from './sdpOffer';

/** The RTP streams of one call, and their offer and answer state (RFC 3264). */
export class CallMedia {
  private readonly sessionId = randomInt(2 ** 31);
  private sessionVersion = 0;
  private answerSections: MediaDescription[] = [];

  private constructor(
    readonly initialOffer: Offer,
    readonly audio: RtpStream,
    readonly video: RtpStream | null,
    private readonly localAddress: string,
  ) {
    this.applyOffer(initialOffer);
  }

  static async openStreams(
    offer: Offer,
    ports: RtpPortPool,
    panelAddress: string,
  ): Promise<CallMedia> {
    const audio = new RtpStream(await ports.bindSockets(), panelAddress);
    try {
      const video = offer.video?.isPanelSending
        ? new RtpStream(await ports.bindSockets(), panelAddress)
        : null;
      return new CallMedia(offer, audio, video, ports.address);
    } catch (error) {
      audio.close();
      throw error;
    }
  }

  getAnswer(): string {
    const { sessionId, sessionVersion, localAddress: address } = this;
    return write({
      version: 0,
      origin: { username: '-', sessionId, sessionVersion, netType: 'IN', ipVer: 4, address },
      name: 'Foyer',
      connection: { version: 4, ip: address },
      timing: { start: 0, stop: 0 },
      media: this.answerSections,
    });
  }

  /** Throws, and changes nothing, if the offer drops the call's audio codec or its encryption. */
  renegotiateStreams(sdp: string): void {
    const { codec, crypto } = this.initialOffer.audio;
    this.applyOffer(parseOffer(sdp, { audioCodecs: [codec], requiresSrtp: crypto !== null }));
  }

  close(): void {
    this.audio.close();
    this.video?.close();
  }

  private applyOffer({ sections, audio, video }: Offer): void {
    this.audio.applyOffer(audio);
    this.video?.applyOffer(video);
    const answerSections = sections.map((section) => {
      if (section === audio.section) return createAudioSection(audio, this.audio);
      if (section === video?.section && this.video) return createVideoSection(video, this.video);
      return createRejectedSection(section);
    });
    if (!isDeepStrictEqual(answerSections, this.answerSections)) this.sessionVersion++;
    this.answerSections = answerSections;
  }
}
