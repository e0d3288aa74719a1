import { SAMPLES_PER_MS } from '../../media/playAudio';
import type { AudioCodec } from '../types';

/** In hexadecimal: one period of a 400 Hz sine wave, then the sample value of silence. */
const SAMPLE_PATTERNS = {
  PCMU: ['ffbfb0aaa7a5a7aab0bfff3f302a2725272a303f', 'ff'],
  PCMA: ['d5ea9b818d8c8d819bead56a1b010d0c0d011b6a', 'd5'],
};

/** Alternating durations of tone and silence. */
const CADENCES_MS = {
  ringback: [400, 200, 400, 2000],
  denied: [200, 100, 200, 100, 200, 100],
};

export function createTone(name: keyof typeof CADENCES_MS, codec: AudioCodec): Buffer {
  const segments = CADENCES_MS[name].map((durationMs, index) =>
    Buffer.alloc(durationMs * SAMPLES_PER_MS, SAMPLE_PATTERNS[codec][index % 2], 'hex'),
  );
  return Buffer.concat(segments);
}
