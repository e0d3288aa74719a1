import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createMember, createProperty } from '../../../test/support/factories';
import { createJpeg } from '../../../test/support/logFactories';
import { Image } from '../../src/models/logs';
import { createRingingCall, startCall } from '../support/calls';
import { requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

const jpeg = await createJpeg(640, 480);

function sendSnapshot(controller, { sessionId }, content = jpeg) {
  return controller.sendReport('call:snapshot', {
    sessionId,
    jpegBase64: content.toString('base64'),
  });
}

async function createCallWithSnapshot() {
  const fixtures = await createRingingCall();
  await sendSnapshot(fixtures.controller, fixtures.call);
  return { ...fixtures, snapshotPath: `/calls/${fixtures.call.id}/snapshot` };
}

describe('call:snapshot', () => {
  it('sends the image URLs to the recipients', async () => {
    const { phone, call } = await createCallWithSnapshot();

    expect(await phone.waitForEvent('call:snapshot')).toEqual({
      callId: call.id,
      snapshotUrl: `/api/v1/calls/${call.id}/snapshot`,
      thumbnailUrl: `/api/v1/calls/${call.id}/snapshot?size=thumbnail`,
    });
  });

  it('stores one image for simultaneous repeats', async () => {
    const { controller, call } = await createRingingCall();

    await Promise.all([sendSnapshot(controller, call), sendSnapshot(controller, call)]);

    expect(await Image.count({ where: { orgId: call.orgId } })).toBe(1);
  });

  it('is stored after the call has ended', async () => {
    const { controller, resident, call } = await createRingingCall();
    await controller.sendReport('call:end', { sessionId: call.sessionId });

    await sendSnapshot(controller, call);

    expect((await requestAs(resident).get(`/calls/${call.id}/snapshot`)).status).toBe(200);
  });

  it('acknowledges an unknown sessionId', async () => {
    const { controller } = await createRingingCall();

    expect(await sendSnapshot(controller, { sessionId: randomUUID() })).toEqual({
      ok: true,
      data: null,
    });
  });

  it("leaves a second call without a snapshot, never the first visitor's, when its upload fails", async () => {
    const { controller, resident } = await createCallWithSnapshot();
    const secondCall = await startCall(controller);

    await sendSnapshot(controller, secondCall, Buffer.from('not a JPEG'));

    expect((await requestAs(resident).get(`/calls/${secondCall.id}`)).body.snapshotUrl).toBeNull();
    expect((await requestAs(resident).get(`/calls/${secondCall.id}/snapshot`)).status).toBe(404);
  });
});

describe('GET /calls/:callId/snapshot', () => {
  it('returns the uploaded JPEG to a recipient', async () => {
    const { resident, snapshotPath } = await createCallWithSnapshot();

    const response = await requestAs(resident)
      .get(snapshotPath)
      .expect('content-type', 'image/jpeg');

    expect(response.body).toEqual(jpeg);
  });

  it('returns a 192-pixel thumbnail', async () => {
    const { resident, snapshotPath } = await createCallWithSnapshot();

    const response = await requestAs(resident).get(`${snapshotPath}?size=thumbnail`);

    expect((await sharp(response.body).metadata()).width).toBe(192);
  });

  it('returns 401 without a token', async () => {
    const { snapshotPath } = await createCallWithSnapshot();

    expect((await requestAs(null).get(snapshotPath)).status).toBe(401);
  });

  it('returns 404 to a resident whom the call did not ring', async () => {
    const { property, entrance, snapshotPath } = await createCallWithSnapshot();
    const neighbour = await createMember(property, 'resident', { entranceIds: [entrance.id] });

    expect((await requestAs(neighbour).get(snapshotPath)).status).toBe(404);
  });

  it('returns 404 to an admin of another organisation', async () => {
    const { snapshotPath } = await createCallWithSnapshot();
    const foreignAdmin = await createMember(await createProperty(), 'admin');

    expect((await requestAs(foreignAdmin).get(snapshotPath)).status).toBe(404);
  });
});
