import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { createMember, createProperty } from '../../../test/support/factories';
import { waitUntil } from '../../../test/support/waitUntil';
import { Membership } from '../../src/models/accounts';
import { MediaSession } from '../../src/models/calls';
import { Controller } from '../../src/models/devices';
import { AccessGrant } from '../../src/models/grants';
import {
  closeStaleStreams,
  closeUnauthorizedStreams,
} from '../../src/services/cameras/streamCleanup';
import { createCameraEntrance, postCameraOffer } from '../support/cameras';
import { backend, connectPhone, requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

async function openResidentStream() {
  const fixtures = await createCameraEntrance();
  const response = await postCameraOffer(fixtures.resident, fixtures.camera).expect(201);
  return { ...fixtures, mediaSessionId: response.body.id };
}

function updateGrant({ membershipId }, fields) {
  return AccessGrant.update(fields, { where: { membershipId } });
}

async function runWorker(runTask) {
  await runTask(backend.context);
  await backend.context.backgroundTasks.waitUntilIdle();
}

describe('opening a camera stream', () => {
  it("forwards the offer to the camera's controller", async () => {
    const { resident, camera, controller } = await createCameraEntrance();

    await postCameraOffer(resident, camera);

    expect(controller.listEvents('media:open')).toMatchObject([
      { sdp: 'fake-offer', source: { type: 'camera', cameraKey: 'porch' } },
    ]);
  });

  it("returns the controller's answer", async () => {
    const { resident, camera } = await createCameraEntrance();

    const response = await postCameraOffer(resident, camera);

    expect(response.body.sdp).toBe('fake-answer');
  });

  it.each([
    ['an admin', 201, 'admin', {}],
    ['an operator in scope', 201, 'operator', {}],
    ['an operator out of scope', 404, 'operator', { scopeSiteIds: [] }],
    ['an engineer in scope', 404, 'engineer', {}],
    ['a resident', 404, 'resident', {}],
    ['a guest', 404, 'guest', {}],
  ] as const)(
    'gives %s status %i for an unlinked camera',
    async (_title, expectedStatus, role, fields) => {
      const { property, camera, entrance } = await createCameraEntrance();
      const member = await createMember(property, role, { entranceIds: [entrance.id], ...fields });
      await entrance.update({ cameraId: null });

      expect((await postCameraOffer(member, camera)).status).toBe(expectedStatus);
    },
  );

  it("refuses another organisation's admin", async () => {
    const { camera } = await createCameraEntrance();
    const otherAdmin = await createMember(await createProperty(), 'admin');

    expect((await postCameraOffer(otherAdmin, camera)).status).toBe(404);
  });

  it('refuses a resident whose access has not started', async () => {
    const { resident, camera } = await createCameraEntrance();
    await updateGrant(resident, { validFrom: dayjs().add(1, 'hour').toDate() });

    expect((await postCameraOffer(resident, camera)).status).toBe(404);
  });
});

describe('an open camera stream', () => {
  it.each([
    [
      'the member is removed',
      ({ resident }) => Membership.destroy({ where: { id: resident.membershipId } }),
    ],
    [
      'the resident has moved out',
      ({ resident }) =>
        Membership.update({ moveOutDate: '2020-01-01' }, { where: { id: resident.membershipId } }),
    ],
    ["the grant's window ends", ({ resident }) => updateGrant(resident, { validTo: new Date() })],
    ['the phone signs out', ({ resident }) => requestAs(resident).post('/auth/sign-out')],
    ['the camera is unlinked', ({ entrance }) => entrance.update({ cameraId: null })],
    ['the camera is deleted', ({ camera }) => camera.destroy()],
    [
      'the controller is released',
      ({ admin, credentials }) => requestAs(admin).delete(`/devices/${credentials.id}`).expect(204),
    ],
  ])('closes when %s', async (_title, endAccess) => {
    const fixtures = await openResidentStream();

    await endAccess(fixtures);

    expect(await fixtures.controller.waitForEvent('media:close')).toEqual({
      mediaSessionId: fixtures.mediaSessionId,
    });
  });

  it("stays open when another viewer's access ends", async () => {
    const { admin, camera, mediaSessionId } = await openResidentStream();
    await postCameraOffer(admin, camera);
    await requestAs(admin).post('/auth/sign-out');

    await runWorker(closeUnauthorizedStreams);

    expect(await MediaSession.findAll({ where: { cameraId: camera.id }, raw: true })).toMatchObject(
      [{ id: mediaSessionId }],
    );
  });

  it('sends access:changed to the phone when its access ends', async () => {
    const { resident } = await openResidentStream();
    const phone = await connectPhone(resident);

    await updateGrant(resident, { validTo: new Date() });

    expect(await phone.waitForEvent('access:changed')).toEqual({});
  });

  it('repeats media:close after an invalid acknowledgement', async () => {
    const { camera, controller, mediaSessionId } = await openResidentStream();
    controller.commandHandlers['media:close'] = () => 'invalid';

    await camera.destroy();

    expect(await controller.waitForEvent('media:close', 1)).toEqual({ mediaSessionId });
  });

  it.each([
    [11, 1],
    [13, 0],
  ])('after %i hours leaves %i rows', async (ageHours, expectedRowCount) => {
    const where = { id: (await openResidentStream()).mediaSessionId };
    await MediaSession.update(
      { createdAt: dayjs().subtract(ageHours, 'hours').toDate() },
      { where },
    );

    await runWorker(closeStaleStreams);

    expect(await MediaSession.count({ where })).toBe(expectedRowCount);
  });

  it('is deleted once its controller has been offline for five minutes', async () => {
    const { controller, credentials, mediaSessionId } = await openResidentStream();
    const where = { id: credentials.id, connectionId: null };
    controller.close();
    await waitUntil(() => Controller.count({ where }));
    await Controller.update({ lastSeen: dayjs().subtract(6, 'minutes').toDate() }, { where });

    await runWorker(closeStaleStreams);

    expect(await MediaSession.findByPk(mediaSessionId)).toBeNull();
  });
});
