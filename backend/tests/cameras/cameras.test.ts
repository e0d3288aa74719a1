import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createEntrance, createMember, createProperty } from '../../../test/support/factories';
import { AuditEvent } from '../../src/models/logs';
import { createCameraEntrance, PORCH_CAMERA } from '../support/cameras';
import { listFieldValues } from '../support/logs';
import { requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

function getCameras(member, { orgId }, query = {}) {
  return requestAs(member)
    .get('/cameras')
    .query({ orgId, ...query });
}

function putCamera(member, camera, fields = {}) {
  return requestAs(member)
    .put(`/cameras/${camera.id}`)
    .send({ name: 'Porch', entranceIds: [], ...fields });
}

describe('GET /cameras', () => {
  it('lists a reported camera with its linked entrances', async () => {
    const { admin, property, camera, entrance } = await createCameraEntrance();

    const response = await getCameras(admin, property);

    expect(response.body.items).toEqual([
      {
        id: camera.id,
        siteId: property.siteId,
        siteName: 'Riverside',
        name: 'Porch',
        isOnline: true,
        entranceIds: [entrance.id],
        streamUrl: `/api/v1/media/cameras/${camera.id}`,
      },
    ]);
  });

  it('continues from the cursor in natural order', async () => {
    const { admin, property, controller } = await createCameraEntrance();
    await controller.sendHeartbeat({
      cameras: [
        { key: 'a', name: 'Lift 10', isOnline: true },
        { key: 'b', name: 'Lift 2', isOnline: true },
      ],
    });
    const firstPage = await getCameras(admin, property, { limit: 1 });

    const response = await getCameras(admin, property, { cursor: firstPage.body.nextCursor });

    expect(listFieldValues(response, 'name')).toEqual(['Lift 10', 'Porch']);
  });

  it("omits cameras outside an operator's scope", async () => {
    const { property } = await createCameraEntrance();
    const operator = await createMember(property, 'operator', { scopeSiteIds: [] });

    expect((await getCameras(operator, property)).body.items).toEqual([]);
  });

  it('reports a camera as offline once its controller disconnects', async () => {
    const { admin, property, controller } = await createCameraEntrance();

    controller.close();

    await expect
      .poll(async () => listFieldValues(await getCameras(admin, property), 'isOnline'))
      .toEqual([false]);
  });
});

describe('PUT /cameras/:cameraId', () => {
  it("keeps an admin's name for a camera after the next heartbeat", async () => {
    const { admin, camera, controller } = await createCameraEntrance();
    await putCamera(admin, camera, { name: ' Front steps ' });

    await controller.sendHeartbeat();

    expect((await camera.reload()).name).toBe('Front steps');
  });

  it('replaces the linked entrances', async () => {
    const { admin, camera, property } = await createCameraEntrance();
    const gate = await createEntrance(property, { name: 'Gate' });

    const response = await putCamera(admin, camera, { entranceIds: [gate.id] });

    expect(response.body.entranceIds).toEqual([gate.id]);
  });

  it('audits the old and new values', async () => {
    const { admin, camera } = await createCameraEntrance();

    await putCamera(admin, camera, { name: 'Front steps', entranceIds: [] });

    expect(await AuditEvent.findOne({ where: { subjectId: camera.id }, raw: true })).toMatchObject({
      actorName: 'Ada Okafor',
      changes: [
        { field: 'Name', oldValue: 'Porch', newValue: 'Front steps' },
        { field: 'Entrances', oldValue: 'Front door', newValue: null },
      ],
    });
  });

  it('refuses an entrance at another site and changes nothing', async () => {
    const { admin, camera, property, entrance } = await createCameraEntrance();
    const otherEntrance = await createEntrance(
      await createProperty({ orgId: property.orgId, name: 'Old Mill' }),
    );

    const response = await putCamera(admin, camera, { entranceIds: [otherEntrance.id] });

    expect(response.status).toBe(404);
    expect((await entrance.reload()).cameraId).toBe(camera.id);
  });

  it('refuses an operator', async () => {
    const { camera, property } = await createCameraEntrance();

    expect((await putCamera(await createMember(property, 'operator'), camera)).status).toBe(403);
  });
});

describe('GET /cameras/:cameraId/still', () => {
  it("returns the camera's snapshot, 640 pixels wide", async () => {
    const { admin, camera } = await createCameraEntrance();

    const response = await requestAs(admin).get(`/cameras/${camera.id}/still`);

    expect(await sharp(response.body).metadata()).toMatchObject({
      format: 'jpeg',
      width: 640,
      height: 360,
    });
  });

  it('returns "Camera offline" for an unreachable camera', async () => {
    const { admin, camera, controller } = await createCameraEntrance();
    await controller.sendHeartbeat({ cameras: [{ ...PORCH_CAMERA, isOnline: false }] });

    const response = await requestAs(admin).get(`/cameras/${camera.id}/still`);

    expect(response.body.error.message).toBe('Camera offline');
  });

  it.each([
    ['an SVG', Buffer.from('<svg width="8" height="8"></svg>')],
    ['a truncated JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ])('rejects %s from the controller', async (_title, content) => {
    const { admin, camera, controller } = await createCameraEntrance();
    controller.commandHandlers['camera:snapshot'] = () => ({
      jpegBase64: content.toString('base64'),
    });

    expect((await requestAs(admin).get(`/cameras/${camera.id}/still`)).status).toBe(422);
  });

  it('refuses a resident without a grant', async () => {
    const { camera, property } = await createCameraEntrance();
    const neighbour = await createMember(property, 'resident');

    expect((await requestAs(neighbour).get(`/cameras/${camera.id}/still`)).status).toBe(404);
  });
});
