import type { RtpPacket } from 'werift';
import { isKeyframeStart } from '../../media/keyframes';
import type { Unsubscribe, VideoCodec, VideoSource } from '../types';
import type { Dialog } from './Dialog';
import type { RtpStream } from './RtpStream';
import { VideoSequencer } from './VideoSequencer';

const KEYFRAME_REQUEST_INTERVAL_MS = 500;
const MAX_KEYFRAME_REQUEST_COUNT = 10;

/** RFC 5168. */
const PICTURE_FAST_UPDATE =
  '<?xml version="1.0" encoding="utf-8"?><media_control><vc_primitive><to_encoder>' +
  '<picture_fast_update/></to_encoder></vc_primitive></media_control>\r\n';

export class PanelVideo implements VideoSource {
  readonly codec: VideoCodec;
  private readonly listeners = new Set<(packet: RtpPacket) => void>();
  private remainingRequestCount = 0;
  private requestTimer?: NodeJS.Timeout;

  constructor(
    private readonly dialog: Dialog,
    private readonly stream: RtpStream,
    formatParameters?: string,
  ) {
    this.codec = { name: 'H264', formatParameters };
    const sequencer = new VideoSequencer(formatParameters);
    stream.on('packet', (sourcePacket) => {
      for (const packet of sequencer.renumberPacket(sourcePacket)) this.forwardPacket(packet);
    });
    dialog.once('end', () => clearTimeout(this.requestTimer));
  }

  onPacket(listener: (packet: RtpPacket) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Repeats the request until a keyframe arrives, at most once per interval for all viewers. */
  requestKeyframe(): void {
    this.remainingRequestCount = MAX_KEYFRAME_REQUEST_COUNT;
    if (!this.requestTimer) this.sendPendingRequest();
  }

  private forwardPacket(packet: RtpPacket): void {
    if (isKeyframeStart(this.codec, packet)) this.remainingRequestCount = 0;
    for (const listener of this.listeners) listener(packet);
  }

  private sendPendingRequest(): void {
    this.requestTimer = undefined;
    if (this.remainingRequestCount === 0 || this.dialog.state === 'ended') return;
    this.remainingRequestCount--;
    // A panel may implement either mechanism without declaring it.
    this.stream.sendPictureLossIndication();
    this.dialog.sendInfo('application/media_control+xml', PICTURE_FAST_UPDATE);
    this.requestTimer = setTimeout(() => this.sendPendingRequest(), KEYFRAME_REQUEST_INTERVAL_MS);
  }
}
