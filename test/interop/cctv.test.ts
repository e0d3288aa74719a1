import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { Camera } from '../../backend/src/models/devices';
import { getText, pressButton } from '../acceptance/actions';
import { createMember } from '../support/factories';
import { getMediaStatistics, openPhonePage } from '../support/previewStack';
import { createPhoneContext, POLL_OPTIONS, startAppStack, type AppStack } from './support/app';
import { findMediaMtxPorts, startMediaMtx, startRtspCamera } from './support/mediaMtx';
import { startSite } from './support/site';

/** The part of `DEVICE_PASSWORD` that is the same when it is percent-encoded. */
const PASSWORD_SUFFIX = 'x7781';

let stack: AppStack;
beforeAll(async () => {
  stack = await startAppStack();
});
afterAll(() => stack.stop());

async function openCamera() {
  const ports = await findMediaMtxPorts();
  const [camera, mediaMtx] = await Promise.all([startRtspCamera(), startMediaMtx(ports)]);
  onTestFinished(camera.stop);
  onTestFinished(mediaMtx.stop);
  const site = await startSite(stack.backend.url, { mediaMtx: ports, cameras: [camera.config] });

  const context = await createPhoneContext(stack);
  const responseBodies: Promise<string>[] = [];
  context.on('response', (response) => {
    if (response.headers()['content-type']?.includes('json')) responseBodies.push(response.text());
  });
  const phone = await openPhonePage(stack, context, await createMember(site.property, 'operator'));
  await pressButton(phone, 'CCTV');
  await pressButton(phone, 'Car park, Riverside');
  await getText(phone, 'Live').waitFor();
  context.removeAllListeners('response');
  return {
    phone,
    texts: [...(await Promise.all(responseBodies)), site.connector.output, mediaMtx.program.output],
  };
}

describe('CCTV from an RTSP source', () => {
  it('plays in the app', async () => {
    const { phone } = await openCamera();

    const getFrameCount = async () => (await getMediaStatistics(phone)).decodedFrameCount;

    await expect.poll(getFrameCount, POLL_OPTIONS).toBeGreaterThan(30);
  });

  it("puts the camera's password in no response, log or database row", async () => {
    const { texts } = await openCamera();
    const [rows] = await Camera.sequelize!.query("SELECT schema_to_xml('public', true, false, '')");

    const allText = JSON.stringify([texts, rows]);

    expect(allText).toContain('<name>Car park</name>');
    expect(allText).not.toContain(PASSWORD_SUFFIX);
  });
});
