import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import alawmulaw from 'alawmulaw';
import { ANNOUNCEMENT_TEXTS, ASSET_DIRECTORY } from '../../connector/src/assets';

/** About -36 dBFS. */
const SILENCE_THRESHOLD = 500;

const ANNOUNCEMENTS = Object.entries(ANNOUNCEMENT_TEXTS).map(([name, text]) => ({
  text,
  samples: readFileSync(new URL(`${name}.ul`, ASSET_DIRECTORY)),
}));
const HISTORY_BYTES = Math.max(...ANNOUNCEMENTS.map(({ samples }) => samples.length));

/** The audio of the current or most recent call. */
export interface SpeakerState {
  audioPacketCount: number;
  nonSilentPacketCount: number;
  /** The text of each announcement whose samples were all received, in order. */
  announcements: string[];
}

function createEmptyState(): SpeakerState {
  return { audioPacketCount: 0, nonSilentPacketCount: 0, announcements: [] };
}

/** A panel's speaker. It decodes PCMU, and emits `audio` with 8 kHz mono PCM. */
export class SimulatedSpeaker extends EventEmitter<{ audio: [samples: Int16Array] }> {
  private state = createEmptyState();
  private history = Buffer.alloc(0);

  getState(): SpeakerState {
    return structuredClone(this.state);
  }

  resetState(): void {
    this.state = createEmptyState();
    this.history = Buffer.alloc(0);
  }

  playPayload(payload: Buffer): void {
    const pcm = alawmulaw.mulaw.decode(payload);
    this.state.audioPacketCount += 1;
    if (pcm.some((sample) => Math.abs(sample) > SILENCE_THRESHOLD)) {
      this.state.nonSilentPacketCount += 1;
    }
    this.history = Buffer.concat([this.history, payload]).subarray(-HISTORY_BYTES);
    for (const { text, samples } of ANNOUNCEMENTS) {
      if (this.history.subarray(-samples.length).equals(samples)) {
        this.state.announcements.push(text);
      }
    }
    this.emit('audio', pcm);
  }
}
