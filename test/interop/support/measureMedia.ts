import { getMediaStatistics } from '../../support/previewStack';
import type { startAnsweredCall } from './app';

const MIN_FRAME_COUNT = 10;
const MIN_AUDIO_ENERGY = 0.001;
const MIN_SAMPLE_VALUE = 500;

function hasAudibleSamples(pcm: Buffer) {
  const samples = new Int16Array(Uint8Array.from(pcm).buffer, 0, pcm.length >> 1);
  return samples.some((sample) => sample > MIN_SAMPLE_VALUE);
}

/** Returns a function that reports which media has arrived since now, which excludes early media. */
export async function measureMedia({
  phone,
  panel,
}: Awaited<ReturnType<typeof startAnsweredCall>>) {
  const initial = await getMediaStatistics(phone);
  // baresip's jitter buffer can still hold 200 ms of the ringback tone.
  const audioOffset = (await panel.readReceivedAudio()).length + 8_000;
  return async () => {
    const current = await getMediaStatistics(phone);
    return {
      videoAtPhone: current.decodedFrameCount - initial.decodedFrameCount >= MIN_FRAME_COUNT,
      audioAtPhone: current.audioEnergy - initial.audioEnergy >= MIN_AUDIO_ENERGY,
      audioAtPanel: hasAudibleSamples((await panel.readReceivedAudio()).subarray(audioOffset)),
    };
  };
}
