import type { RtpPacket } from 'werift';
import type { Unsubscribe, VideoCodec, VideoSource } from '../drivers/types';
import { isKeyframeStart } from './keyframes';

/** Limits the burst that a new viewer receives to about 600 kB. */
const MAX_CACHED_PACKET_COUNT = 500;
/** One millisecond of the 90 kHz video clock. */
const REPLAYED_FRAME_TICKS = 90;

/**
 * Replays the packets since the last keyframe to each new listener. Without it a viewer has no
 * picture until the next keyframe, which an RTSP camera cannot be asked for.
 */
export class CachedVideoSource implements VideoSource {
  readonly codec: VideoCodec;
  private readonly listeners = new Set<(packet: RtpPacket) => void>();
  private readonly unsubscribe: Unsubscribe;
  private cachedPackets: RtpPacket[] = [];

  constructor(private readonly source: VideoSource) {
    this.codec = source.codec;
    this.unsubscribe = source.onPacket((packet) => {
      this.cachePacket(packet);
      for (const listener of this.listeners) listener(packet);
    });
  }

  onPacket(listener: (packet: RtpPacket) => void): Unsubscribe {
    for (const packet of this.listReplayPackets()) listener(packet);
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  requestKeyframe(): void {
    this.source.requestKeyframe();
  }

  close(): void {
    this.unsubscribe();
  }

  private cachePacket(packet: RtpPacket): void {
    if (isKeyframeStart(this.codec, packet)) this.cachedPackets = [packet];
    else if (this.cachedPackets.length === MAX_CACHED_PACKET_COUNT) this.cachedPackets = [];
    else if (this.cachedPackets.length > 0) this.cachedPackets.push(packet);
  }

  /** Moves the timestamps up to the newest frame's, so that playback does not lag by their age. */
  private listReplayPackets(): RtpPacket[] {
    const timestamps = [...new Set(this.cachedPackets.map(({ header }) => header.timestamp))];
    const newestTimestamp = timestamps.at(-1) ?? 0;
    return this.cachedPackets.map((cachedPacket) => {
      const packet = cachedPacket.clone();
      const newerFrameCount = timestamps.length - 1 - timestamps.indexOf(packet.header.timestamp);
      packet.header.timestamp = (newestTimestamp - newerFrameCount * REPLAYED_FRAME_TICKS) >>> 0;
      return packet;
    });
  }
}
