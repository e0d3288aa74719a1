import { describe, expect, it } from 'vitest';
import { VideoSequencer } from '../../src/drivers/sip/VideoSequencer';
import { createPacket } from './support/panelMedia';

const SPS = '6742';
const PPS = '68ce';
const IDR = '65aa';
const SLICE = '41bb';
const STAP_A = '7800026742000268ce';
const FORMAT_PARAMETERS = 'packetization-mode=1;sprop-parameter-sets=Z0I=,aM4=';

type Input = [payloadHex: string, sequenceNumber: number, timestamp: number, ssrc?: number];

function renumberPackets(inputs: Input[], formatParameters?: string) {
  const sequencer = new VideoSequencer(formatParameters);
  return inputs
    .flatMap(([payload, sequenceNumber, timestamp, ssrc = 1]) =>
      sequencer.renumberPacket(createPacket(payload, { sequenceNumber, timestamp, ssrc })),
    )
    .map(
      ({ header, payload }) =>
        `${payload.toString('hex')} ${header.sequenceNumber} ${header.timestamp}`,
    );
}

describe('VideoSequencer', () => {
  it('repeats in-band parameter sets only before a keyframe that lacks them', () => {
    const output = renumberPackets([
      [SPS, 1, 0],
      [PPS, 2, 0],
      [IDR, 3, 0],
      [IDR, 4, 90],
    ]);

    expect(output).toEqual([
      `${SPS} 1 0`,
      `${PPS} 2 0`,
      `${IDR} 3 0`,
      `${STAP_A} 4 90`,
      `${IDR} 5 90`,
    ]);
  });

  it('inserts sprop-parameter-sets before the first fragment of a keyframe', () => {
    const output = renumberPackets(
      [
        ['7c85aa', 1, 0],
        ['7c45bb', 2, 0],
      ],
      FORMAT_PARAMETERS,
    );

    expect(output).toEqual([`${STAP_A} 1 0`, '7c85aa 2 0', '7c45bb 3 0']);
  });

  it('inserts once for a keyframe of two slices, across a sequence number wrap', () => {
    const output = renumberPackets(
      [
        [IDR, 65_535, 0],
        [IDR, 0, 0],
      ],
      FORMAT_PARAMETERS,
    );

    expect(output).toEqual([`${STAP_A} 65535 0`, `${IDR} 0 0`, `${IDR} 1 0`]);
  });

  it('keeps the number of a reordered packet from before an insertion', () => {
    const output = renumberPackets(
      [
        [IDR, 10, 90],
        [SLICE, 9, 0],
      ],
      FORMAT_PARAMETERS,
    );

    expect(output).toEqual([`${STAP_A} 10 90`, `${IDR} 11 90`, `${SLICE} 9 0`]);
  });

  it('continues the numbering after a change of SSRC', () => {
    const output = renumberPackets([
      [SLICE, 10, 1000, 1],
      [SLICE, 5000, 7, 2],
    ]);

    expect(output).toEqual([`${SLICE} 10 1000`, `${SLICE} 11 4600`]);
  });
});
