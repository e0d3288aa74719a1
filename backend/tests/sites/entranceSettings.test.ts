import { expect, it } from 'vitest';
import { createController, createEntrance, createProperty } from '../../../test/support/factories';
import { Camera } from '../../src/models/devices';
import { listAuditEventsOfSubject } from '../support/audit';
import { createAdministeredProperty } from '../support/sites';
import { setUpBackend } from '../support/testBackend';

setUpBackend();

function postEntrance(agent, { buildingId }, fields = {}) {
  return agent.post('/entrances').send({ buildingId, name: 'Gate', type: 'gate', ...fields });
}

/** Request fields that reference each kind of record at `property`, by field name. */
async function createReferences(property) {
  const { id: controllerId } = await createController(property);
  const camera = await Camera.create({
    siteId: property.siteId,
    controllerId,
    key: 'gate',
    name: 'Gate',
    isReachable: true,
  });
  return {
    controllerId: { controllerId, relay: 1 },
    cameraId: { cameraId: camera.id },
    buildingId: { buildingId: property.buildingId },
  };
}

it('applies the default settings', async () => {
  const { property, agent } = await createAdministeredProperty();

  const { body } = await postEntrance(agent, property);

  expect(body).toMatchObject({
    controllerId: null,
    pulseSeconds: 5,
    requireNearby: false,
    radiusM: 100,
  });
});

it("links the site's controller and camera", async () => {
  const { property, agent } = await createAdministeredProperty();
  const references = await createReferences(property);
  const fields = { ...references.controllerId, ...references.cameraId };

  const { body } = await postEntrance(agent, property, fields);

  expect(body).toMatchObject(fields);
});

it.each([
  [{ relay: 1 }, 'controllerId'],
  [{ controllerId: '00000000-0000-4000-8000-000000000000' }, 'relay'],
  [{ relay: 9 }, 'relay'],
  [{ pulseSeconds: 31 }, 'pulseSeconds'],
  [{ radiusM: 19 }, 'radiusM'],
  [{ requireNearby: true }, 'lat'],
  [{ lat: 0 }, 'lng'],
  [{ lat: 91, lng: 0 }, 'lat'],
])('rejects %j with an error on %s', async (fields, expectedField) => {
  const { property, agent } = await createAdministeredProperty();

  const { body } = await postEntrance(agent, property, fields);

  expect(body.error.details[0].field).toBe(expectedField);
});

it('rejects removing the position while the stored requireNearby is true', async () => {
  const { property, agent } = await createAdministeredProperty();
  const entrance = await createEntrance(property, { requireNearby: true, lat: 51.5, lng: 0 });

  const { body } = await agent.patch(`/entrances/${entrance.id}`).send({ lat: null, lng: null });

  expect(body.error.message).toBe('Enter the latitude of the entrance');
});

it('gives a relay to one of two concurrent requests, and names that entrance to the other', async () => {
  const { property, agent } = await createAdministeredProperty();
  const fields = { controllerId: (await createController(property)).id, relay: 2 };

  const responses = await Promise.all([
    postEntrance(agent, property, fields),
    postEntrance(agent, property, fields),
  ]);

  expect(responses.flatMap(({ body }) => body.error?.details ?? [])).toEqual([
    { field: 'relay', message: 'Relay 2 already opens Gate' },
  ]);
});

it('audits only the settings that changed', async () => {
  const { property, agent } = await createAdministeredProperty();
  const fields = { controllerId: (await createController(property)).id, relay: 2 };
  const entrance = await createEntrance(property, fields);

  await agent.patch(`/entrances/${entrance.id}`).send({ ...fields, pulseSeconds: 9 });

  expect(await listAuditEventsOfSubject(entrance.id)).toMatchObject([
    { changes: [{ field: 'Unlock time', oldValue: '5 s', newValue: '9 s' }] },
  ]);
});

it.each(['controllerId', 'cameraId', 'buildingId'])(
  "returns 422 for another site's %s",
  async (field) => {
    const { property, agent } = await createAdministeredProperty();
    const references = await createReferences(await createProperty({ orgId: property.orgId }));
    const entrance = await createEntrance(property);

    const { body } = await agent.patch(`/entrances/${entrance.id}`).send(references[field]);

    expect(body.error).toMatchObject({ code: 'invalid_input', details: [{ field }] });
  },
);

it.each(['controllerId', 'cameraId', 'buildingId'])(
  "returns 404 for another organisation's %s",
  async (field) => {
    const { property, agent } = await createAdministeredProperty();
    const references = await createReferences(await createProperty());

    const response = await postEntrance(agent, property, references[field]);

    expect(response.status).toBe(404);
  },
);

it('returns 404 for an unclaimed controller', async () => {
  const { property, agent } = await createAdministeredProperty();
  const controller = await createController({ siteId: null });

  const response = await postEntrance(agent, property, { controllerId: controller.id, relay: 1 });

  expect(response.status).toBe(404);
});
