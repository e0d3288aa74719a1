import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { ASSET_DIRECTORY } from '../../../connector/src/assets';
import { PANEL_PASSWORD } from '../../../connector/tests/drivers/support/FakePanel';
import type { createSipSection } from '../../../connector/tests/drivers/support/sipContext';
import { createTestDirectory } from '../../support/createTestDirectory';
import { Program, runProgram } from './Program';

const WAV_HEADER_BYTES = 44;
const ONE_SECOND_BYTES = 16_000;

export interface BaresipOptions {
  transport?: 'udp' | 'tcp' | 'tls';
  codec?: 'PCMU' | 'PCMA';
  password?: string;
}

function formatConfig(directory: string, certificatePath: string) {
  const modules = 'stdio g711 aufile aubridge sndfile avcodec avformat fakevideo srtp account menu';
  const moduleLines = modules.split(' ').map((name) => `module ${name}.so\n`);
  return `net_interface 127.0.0.1
sip_cafile ${certificatePath}
audio_source aufile,${directory}/microphone.wav
audio_player aubridge,speaker
audio_alert aubridge,alert
video_source avformat,lavfi,testsrc2=size=640x480:rate=15
video_display fakevideo,nil
video_size 640x480
video_fps 15
snd_path ${directory}
module_path /usr/lib/baresip/modules
${moduleLines.join('')}`;
}

/** Returns the first second of the door-open message, as 16-bit samples. */
export async function decodeDoorOpenMessage(codec: 'PCMU' | 'PCMA' = 'PCMU') {
  const [format, extension] = codec === 'PCMU' ? ['mulaw', 'ul'] : ['alaw', 'al'];
  const path = fileURLToPath(new URL(`door-open.${extension}`, ASSET_DIRECTORY));
  const args = ['-f', format, '-ar', '8000', '-i', path, '-f', 's16le', '-'];
  const { stdout } = await runProgram('ffmpeg', args, { encoding: 'buffer' });
  return stdout.subarray(0, ONE_SECOND_BYTES);
}

/** Starts baresip as a door panel with a test pattern and a tone. TLS implies SRTP. */
export async function startBaresip(
  sip: Awaited<ReturnType<typeof createSipSection>>,
  { transport = 'udp', codec = 'PCMU', password = PANEL_PASSWORD }: BaresipOptions = {},
) {
  const directory = createTestDirectory();
  const isTls = transport === 'tls';
  const server = `127.0.0.1:${isTls ? sip.tls.port : sip.port};transport=${transport}`;
  const account = isTls
    ? `<sip:tls-panel@${server}>;mediaenc=srtp-mand`
    : `<sip:lan-panel@${server}>`;
  const libraryPath = join(directory, 'loopbackBind.so');
  await Promise.all([
    writeFile(join(directory, 'config'), formatConfig(directory, sip.tls.certificate)),
    writeFile(
      join(directory, 'accounts'),
      `${account};auth_pass=${password};audio_codecs=${codec}\n`,
    ),
    runProgram('cc', [
      '-shared',
      '-fPIC',
      '-o',
      libraryPath,
      join(import.meta.dirname, 'loopbackBind.c'),
    ]),
    runProgram('ffmpeg', [
      '-f',
      'lavfi',
      '-i',
      'sine=r=8000:d=120',
      '-bitexact',
      join(directory, 'microphone.wav'),
    ]),
  ]);

  const program = new Program('baresip', ['-4', '-s', '-f', directory], {
    env: { ...process.env, LD_PRELOAD: libraryPath },
  });
  onTestFinished(() => program.stop());
  await program.waitForOutput(/baresip is ready/);
  const sendKeys = (keys: string) => program.child.stdin.write(keys);

  return {
    program,
    sendKeys,
    dialNumber: (number: string) => sendKeys(`/dial sip:${number}@${server}\n`),
    /** Returns the 16-bit samples that baresip has received. */
    async readReceivedAudio() {
      const fileNames = (await readdir(directory)).filter((name) => name.endsWith('-dec.wav'));
      const files = await Promise.all(
        fileNames.sort().map((name) => readFile(join(directory, name))),
      );
      const pcm = Buffer.concat(files.map((file) => file.subarray(WAV_HEADER_BYTES)));
      // baresip decodes PCMU silence as 2, where G.711 and ffmpeg give 0.
      return Buffer.from(pcm.map((byte, index) => (index % 2 === 0 && byte === 2 ? 0 : byte)));
    },
  };
}
