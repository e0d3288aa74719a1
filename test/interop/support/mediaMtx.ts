import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse, stringify } from 'yaml';
import { DEVICE_PASSWORD, FakeDevice } from '../../../connector/tests/drivers/support/FakeDevice';
import { findFreePort } from '../../support/findFreePort';
import { TemporaryDirectory } from '../../support/TemporaryDirectory';
import { Program, runProgram } from './Program';

const EXAMPLE_CONFIG_URL = new URL('../../../connector/mediamtx.example.yml', import.meta.url);
const TEST_PATTERN_ARGS = '-f lavfi -i testsrc2=size=640x360:rate=15'.split(' ');

async function runMediaMtx(overrides: object, readyPattern: RegExp) {
  const directory = new TemporaryDirectory();
  const exampleConfig = parse(await readFile(EXAMPLE_CONFIG_URL, 'utf8'));
  await writeFile(
    join(directory.path, 'mediamtx.yml'),
    stringify({ ...exampleConfig, logLevel: 'info', ...overrides }),
  );
  const program = new Program('mediamtx', ['mediamtx.yml'], { cwd: directory.path });
  await program.waitForOutput(readyPattern);
  return {
    program,
    async stop() {
      await program.stop();
      directory.dispose();
    },
  };
}

export async function findMediaMtxPorts() {
  return { apiPort: await findFreePort(), webrtcPort: await findFreePort() };
}

/** Starts the site's MediaMTX with the example configuration. */
export async function startMediaMtx(
  ports: { apiPort: number; webrtcPort: number },
  overrides: object = {},
) {
  const addresses = {
    apiAddress: `127.0.0.1:${ports.apiPort}`,
    webrtcAddress: `127.0.0.1:${ports.webrtcPort}`,
    webrtcLocalUDPAddress: `127.0.0.1:${ports.webrtcPort}`,
  };
  return runMediaMtx({ ...addresses, ...overrides }, /\[API\] listener opened/);
}

/**
 * Simulates an IP camera that requires a password. ffmpeg encodes H.264, with one keyframe a
 * second, and a second MediaMTX serves it by RTSP.
 */
export async function startRtspCamera() {
  const rtspAddress = `127.0.0.1:${await findFreePort()}`;
  const rtspUrl = `rtsp://${rtspAddress}/stream`;
  const passwordHash = createHash('sha256').update(DEVICE_PASSWORD).digest('base64');
  const server = await runMediaMtx(
    {
      api: false,
      webrtc: false,
      rtsp: true,
      rtspAddress,
      rtspTransports: ['tcp'],
      authInternalUsers: [
        { user: 'any', permissions: [{ action: 'publish' }] },
        { user: 'admin', pass: `sha256:${passwordHash}`, permissions: [{ action: 'read' }] },
      ],
      paths: { stream: {} },
    },
    /\[RTSP\] listener opened/,
  );
  const encoderArgs =
    '-c:v libx264 -preset ultrafast -tune zerolatency -g 15 -b:v 500k -f rtsp -rtsp_transport tcp';
  const encoder = new Program('ffmpeg', [
    '-re',
    ...TEST_PATTERN_ARGS,
    ...encoderArgs.split(' '),
    rtspUrl,
  ]);
  await server.program.waitForOutput(/is publishing/);

  const stillArgs = [...TEST_PATTERN_ARGS, '-frames:v', '1', '-f', 'mjpeg', '-'];
  const { stdout: jpeg } = await runProgram('ffmpeg', stillArgs, { encoding: 'buffer' });
  const snapshotServer = new FakeDevice();
  snapshotServer.sendResponse = (response) => response.end(jpeg);
  await snapshotServer.start();

  return {
    encoder,
    /** An item of the connector's `cameras` list. */
    config: {
      key: 'car-park',
      name: 'Car park',
      rtspUrl,
      snapshotUrl: snapshotServer.url,
      password: DEVICE_PASSWORD,
    },
    async stop() {
      await Promise.all([encoder.stop(), server.stop(), snapshotServer.stop()]);
    },
  };
}
