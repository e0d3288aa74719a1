// Regenerates connector/assets and dev/hardware/assets. Needs espeak-ng, sox and ffmpeg on PATH.
// Usage: npx tsx dev/hardware/generator/generateAssets.ts
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { ANNOUNCEMENT_TEXTS, ASSET_DIRECTORY } from '../../../connector/src/assets';
import { SAMPLES_PER_PACKET } from '../../../connector/src/media/playAudio';
import { FRAME_RATE, HARDWARE_ASSET_DIRECTORY } from '../assets';
import { drawCarPark } from './carParkScene';
import { drawDoorway } from './doorwayScene';
import { drawGate } from './gateScene';
import { drawLobby } from './lobbyScene';
import type { Scene } from './svg';
import { COURIER, OTHER_VISITORS } from './visitors';

const FRAME_COUNT = 4 * FRAME_RATE;

interface Speech {
  text: string;
  voice: string;
  /** sox's name for PCMU or PCMA. */
  encoding: 'ul' | 'al';
  paddingSeconds: [before: number, after: number];
}

function runProgram(program: string, argumentLine: string, input: Buffer | string): Buffer {
  return execFileSync(program, argumentLine.split(/\s+/), { input });
}

function synthesizeSpeech({ text, voice, encoding, paddingSeconds }: Speech): Buffer {
  const wavFile = runProgram('espeak-ng', `-v ${voice} -s 150 -z --stdout`, text);
  const effects = `gain -6 rate 8000 highpass 150 norm -3 pad ${paddingSeconds.join(' ')}`;
  const samples = runProgram('sox', `-V1 -D -t wav - -t ${encoding} - ${effects}`, wavFile);
  return samples.subarray(0, samples.length - (samples.length % SAMPLES_PER_PACKET));
}

async function writeStill(name: string, svg: string): Promise<void> {
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 80, mozjpeg: true }).toBuffer();
  await writeFile(new URL(`${name}.jpg`, HARDWARE_ASSET_DIRECTORY), jpeg);
}

async function writeClip(name: string, drawScene: Scene): Promise<void> {
  const frames: Buffer[] = [];
  for (let index = 0; index < FRAME_COUNT; index += 1) {
    const svg = Buffer.from(drawScene(index / FRAME_COUNT));
    frames.push(await sharp(svg).removeAlpha().raw().toBuffer());
  }
  const clip = runProgram(
    'ffmpeg',
    `-v error -f rawvideo -pix_fmt rgb24 -s 640x480 -r ${FRAME_RATE} -i - -pix_fmt yuv420p
     -c:v libvpx -b:v 110k -qmin 8 -qmax 24 -g ${FRAME_COUNT} -auto-alt-ref 0 -f ivf -`,
    Buffer.concat(frames),
  );
  await writeFile(new URL(`${name}.ivf`, HARDWARE_ASSET_DIRECTORY), clip);
}

for (const [name, text] of Object.entries(ANNOUNCEMENT_TEXTS)) {
  for (const encoding of ['ul', 'al'] as const) {
    // The leading silence covers the time that a panel takes to open its speaker.
    const samples = synthesizeSpeech({
      text,
      voice: 'en-gb+f3',
      encoding,
      paddingSeconds: [0.3, 0.2],
    });
    await writeFile(new URL(`${name}.${encoding}`, ASSET_DIRECTORY), samples);
  }
}

await writeFile(
  new URL('visitor-voice.ul', HARDWARE_ASSET_DIRECTORY),
  synthesizeSpeech({
    text: 'Hello, I have a parcel for you. Could you let me in, please?',
    voice: 'en-gb',
    encoding: 'ul',
    paddingSeconds: [0, 1.5],
  }),
);

const SCENES: Record<string, Scene> = {
  'visitor-1': (phase) => drawDoorway(COURIER, phase),
  'camera-1': drawGate,
  'camera-2': drawLobby,
  'camera-3': drawCarPark,
};
for (const [name, drawScene] of Object.entries(SCENES)) {
  await writeStill(name, drawScene(0));
  await writeClip(name, drawScene);
}
for (const [index, visitor] of OTHER_VISITORS.entries()) {
  await writeStill(`visitor-${index + 2}`, drawDoorway(visitor, 0));
}
