import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { RtpPacket } from 'werift';
import { AudioSequencer } from '../src/media/AudioSequencer';
import { CachedVideoSource } from '../src/media/CachedVideoSource';
import { isKeyframeStart } from '../src/media/keyframes';
import {
  createPacket,
  FakeVideoStream,
  VP8_DELTA_FRAME,
  VP8_KEYFRAME,
} from './support/fakeDrivers';

/** Returns a function that gives each packet's numbers relative to the first packet's. */
function createRelativeSequencer() {
  const sequencer = new AudioSequencer();
  let firstHeader: RtpPacket['header'];
  return (ssrc: number, sequenceNumber: number, timestamp: number) => {
    const packet = createPacket(Buffer.alloc(160), { ssrc, sequenceNumber, timestamp });
    const { header } = sequencer.renumberPacket(packet);
    firstHeader ??= header;
    return [
      header.sequenceNumber - firstHeader.sequenceNumber,
      header.timestamp - firstHeader.timestamp,
    ];
  };
}

function listReplayedHeaders(payloads: Buffer[]) {
  const source = new FakeVideoStream();
  const cachedSource = new CachedVideoSource(source);
  payloads.forEach((payload) => source.emitPayload(payload));
  const headers: RtpPacket['header'][] = [];
  cachedSource.onPacket(({ header }) => headers.push(header));
  return headers;
}

describe('AudioSequencer', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('continues the sequence number and timestamp across a change of stream', () => {
    const renumberPacket = createRelativeSequencer();
    renumberPacket(1, 500, 80_000);

    expect(renumberPacket(2, 0, 0)).toEqual([1, 160]);
    expect(renumberPacket(1, 600, 96_000)).toEqual([2, 320]);
  });

  it('advances the timestamp by the time between two streams', () => {
    const renumberPacket = createRelativeSequencer();
    renumberPacket(1, 500, 80_000);

    vi.advanceTimersByTime(1_000);

    expect(renumberPacket(2, 0, 0)).toEqual([1, 8_000]);
  });

  it('preserves reordering within a stream that wraps around', () => {
    const renumberPacket = createRelativeSequencer();
    renumberPacket(1, 65_535, 2 ** 32 - 160);

    expect(renumberPacket(1, 1, 160)).toEqual([2, 320]);
    expect(renumberPacket(1, 0, 0)).toEqual([1, 160]);
    expect(renumberPacket(2, 0, 0)).toEqual([3, 480]);
  });
});

describe('CachedVideoSource', () => {
  it('replays from the last keyframe, with frames 1 ms apart up to the newest timestamp', () => {
    const headers = listReplayedHeaders([
      VP8_KEYFRAME,
      VP8_DELTA_FRAME,
      VP8_KEYFRAME,
      VP8_DELTA_FRAME,
    ]);

    expect(headers).toMatchObject([
      { sequenceNumber: 3, timestamp: 11_910 },
      { sequenceNumber: 4, timestamp: 12_000 },
    ]);
  });

  it.each([
    ['before the first keyframe', [VP8_DELTA_FRAME]],
    ['beyond 500 packets', [VP8_KEYFRAME, ...Array(501).fill(VP8_DELTA_FRAME)]],
  ])('replays nothing %s', (_title, payloads) => {
    expect(listReplayedHeaders(payloads)).toEqual([]);
  });
});

describe('isKeyframeStart', () => {
  it.each([
    ['H264', 'an SPS', '6742e01f', true],
    ['H264', 'a STAP-A with an SPS after a delimiter', '780002091000026742', true],
    ['H264', 'a truncated STAP-A', '7800ff09', false],
    ['H264', 'a fragment of an IDR slice', '7c8588', false],
    ['H264', 'an empty payload', '', false],
    ['VP8', 'a continuation packet', '0000000000000000000000', false],
    ['VP8', 'a descriptor without data', '10', false],
  ] as const)('classifies %s with %s (%s) as %s', (name, _title, hex, expectedResult) => {
    expect(isKeyframeStart({ name }, createPacket(Buffer.from(hex, 'hex')))).toBe(expectedResult);
  });
});
