import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createMember, createProperty } from '../../../test/support/factories';
import { createCapture } from '../../../test/support/logFactories';
import { CameraCapture } from '../../src/models/logs';
import { sendCallStart } from '../support/calls';
import { createCameraEntrance } from '../support/cameras';
import { buildDeviceEvent } from '../support/devices';
import { createLogFixtures } from '../support/logs';
import { backend, requestAs, setUpBackend } from '../support/testBackend';
import { postUnlock } from '../support/unlock';

setUpBackend();

async function ringEntrance({ controller }) {
  return (await sendCallStart(controller)).data.status;
}

async function unlockAsResident({ resident, entrance }, fields = {}) {
  return (await postUnlock(resident, entrance, fields)).body.result;
}

async function unlockWithoutGrant({ property, entrance }) {
  return postUnlock(await createMember(property, 'resident'), entrance);
}

function raiseAlarm({ controller }) {
  return controller.sendReport('device:event', buildDeviceEvent());
}

async function listStoredCaptures({ entrance }) {
  await backend.context.backgroundTasks.waitUntilIdle();
  return CameraCapture.findAll({ where: { entranceId: entrance.id }, raw: true });
}

describe('storing a capture', () => {
  it.each([
    ['call', ringEntrance],
    ['unlock', unlockAsResident],
    ['denial', unlockWithoutGrant],
    ['alarm', raiseAlarm],
  ])('stores an image with the trigger %s', async (trigger, causeEvent) => {
    const fixtures = await createCameraEntrance();

    await causeEvent(fixtures);

    expect(await listStoredCaptures(fixtures)).toMatchObject([
      { trigger, cameraName: 'Porch', imageId: expect.any(String) },
    ]);
  });

  it.each([
    ['granted', unlockAsResident],
    ['ringing', ringEntrance],
  ])('reaches "%s" before the camera responds', async (expectedStatus, causeEvent) => {
    const fixtures = await createCameraEntrance();
    const { commandHandlers } = fixtures.controller;
    const getSnapshot = commandHandlers['camera:snapshot'];
    commandHandlers['camera:snapshot'] = () => pendingStatus.then(getSnapshot);

    const pendingStatus = causeEvent(fixtures);

    expect(await pendingStatus).toBe(expectedStatus);
    expect(await listStoredCaptures(fixtures)).toHaveLength(1);
  });

  it('stores one capture for a repeated requestId', async () => {
    const fixtures = await createCameraEntrance();
    const requestId = randomUUID();

    await unlockAsResident(fixtures, { requestId });
    await unlockAsResident(fixtures, { requestId });

    expect(await listStoredCaptures(fixtures)).toHaveLength(1);
  });
});

describe('reading captures', () => {
  it('lists the captures with the chosen trigger', async () => {
    const { entrance, getLog } = await createLogFixtures();
    await createCapture(entrance, { trigger: 'call' });
    const { id } = await createCapture(entrance, { trigger: 'alarm' });

    expect((await getLog('captures', { trigger: 'alarm' })).body.items).toMatchObject([
      { id, cameraName: 'Porch', imageUrl: `/api/v1/logs/captures/${id}/image` },
    ]);
  });

  it.each([
    ['full', 320],
    ['thumbnail', 192],
  ])('serves the %s image, %i pixels wide, to staff in scope', async (size, expectedWidth) => {
    const { entrance, property } = await createLogFixtures();
    const { id } = await createCapture(entrance);

    const response = await requestAs(await createMember(property, 'operator')).get(
      `/logs/captures/${id}/image?size=${size}`,
    );

    expect((await sharp(response.body).metadata()).width).toBe(expectedWidth);
  });

  it.each([
    [
      'an operator out of scope',
      404,
      (property) => createMember(property, 'operator', { scopeSiteIds: [] }),
    ],
    [
      "another organisation's admin",
      404,
      async () => createMember(await createProperty(), 'admin'),
    ],
    ['a resident', 403, (property) => createMember(property, 'resident')],
  ])('refuses the image to %s with status %i', async (_title, expectedStatus, createViewer) => {
    const { entrance, property, getLog } = await createLogFixtures();
    const { id } = await createCapture(entrance);

    expect((await getLog(`captures/${id}/image`, {}, await createViewer(property))).status).toBe(
      expectedStatus,
    );
  });

  it.each([
    ['admin', 200],
    ['operator', 404],
  ] as const)("gives an %s status %i for a deleted site's image", async (role, expectedStatus) => {
    const { entrance, property, getLog } = await createLogFixtures();
    const { id } = await createCapture(entrance, { siteId: randomUUID() });

    expect(
      (await getLog(`captures/${id}/image`, {}, await createMember(property, role))).status,
    ).toBe(expectedStatus);
  });
});
