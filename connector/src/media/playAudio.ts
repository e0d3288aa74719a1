import { randomInt } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { RtpHeader, RtpPacket } from 'werift';

/** G.711 has one byte per sample, at 8 kHz. */
export const SAMPLES_PER_MS = 8;
export const SAMPLES_PER_PACKET = 160;

/** Sends G.711 `samples` in real time as 20 ms packets of a new RTP stream. */
export async function playAudio(
  samples: Buffer,
  sendPacket: (packet: RtpPacket) => void,
  signal: AbortSignal,
): Promise<void> {
  const ssrc = randomInt(2 ** 32);
  const startTime = performance.now();
  for (let offset = 0; offset < samples.length && !signal.aborted; offset += SAMPLES_PER_PACKET) {
    const endOffset = offset + SAMPLES_PER_PACKET;
    const sequenceNumber = offset / SAMPLES_PER_PACKET;
    const header = new RtpHeader({ ssrc, sequenceNumber, timestamp: offset });
    sendPacket(new RtpPacket(header, samples.subarray(offset, endOffset)));
    // Each delay is relative to startTime, so timer latency does not accumulate.
    await delay(Math.max(0, startTime + endOffset / SAMPLES_PER_MS - performance.now()));
  }
}
