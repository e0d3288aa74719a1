import { SAMPLES_PER_MS } from '../../media/playAudio';
import type { AudioCodec } from '../types';

/** In hexadecimal. `tone` is one period of a 400 Hz sine wave. */
const SAMPLE_PATTERNS = {
  PCMU: { tone: 'ffbfb0aaa7a5a7aab0bfff3f302a2725272a303f', silence: 'ff' },
  PCMA: { tone: 'd5ea9b818d8c8d819bead56a1b010d0c0d011b6a', silence: 'd5' },
};

/** Alternating durations of tone and silence. */
const CADENCES_MS = {
  ringback: [400, 200, 400, 2000],
  denied: [200, 100, 200, 100, 200, 100],
};

export function createTone(name: keyof typeof CADENCES_MS, codec: AudioCodec): Buffer {
  const { tone, silence } = SAMPLE_PATTERNS[codec];
  const segments = CADENCES_MS[name].map((durationMs, index) =>
    Buffer.alloc(durationMs * SAMPLES_PER_MS, index % 2 === 0 ? tone : silence, 'hex'),
  );
  return Buffer.concat(segments);
}
