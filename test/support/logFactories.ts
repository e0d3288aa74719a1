import { randomUUID } from 'node:crypto';
import type { CreationAttributes } from 'sequelize';
import sharp from 'sharp';
import { Camera } from '../../backend/src/models/devices';
import { AccessEvent, AuditEvent, CameraCapture } from '../../backend/src/models/logs';
import { Site, type Entrance } from '../../backend/src/models/properties';
import { storeImage } from '../../backend/src/services/images';

export function createJpeg(width = 320, height = 180) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
}

async function getLocationFields(entrance: Entrance) {
  const site = await Site.findByPk(entrance.siteId, { rejectOnEmpty: true });
  return {
    orgId: site.orgId,
    siteId: site.id,
    siteName: site.name,
    timezone: site.timezone,
    entranceId: entrance.id,
    entranceName: entrance.name,
  };
}

/** Inserts one event for each element of `events`, by default a granted unlock from the app. */
export async function createAccessEvents(
  entrance: Entrance,
  events: Partial<CreationAttributes<AccessEvent>>[],
) {
  const defaults = {
    ...(await getLocationFields(entrance)),
    userName: 'Sam Taylor',
    method: 'app',
    result: 'granted',
    at: new Date(),
  } as const;
  return AccessEvent.bulkCreate(
    events.map((fields) => ({ ...defaults, requestId: randomUUID(), ...fields })),
  );
}

export async function createCapture(
  entrance: Entrance,
  fields: Partial<CreationAttributes<CameraCapture>> = {},
) {
  const location = await getLocationFields(entrance);
  const image = await storeImage(location.orgId, await createJpeg());
  return CameraCapture.create({
    ...location,
    cameraName: 'Porch',
    imageId: image.id,
    trigger: 'call',
    ...fields,
  });
}

export function createAuditEvent(
  { orgId }: { orgId: string },
  fields: Partial<CreationAttributes<AuditEvent>> = {},
) {
  return AuditEvent.create({
    orgId,
    actorName: 'Ada Okafor',
    action: 'updated',
    subjectType: 'person',
    subjectId: randomUUID(),
    subjectName: 'Sam Taylor',
    changes: [{ field: 'Role', oldValue: 'Resident', newValue: 'Operator' }],
    ...fields,
  });
}

/** Links `entrance` to the camera with `key`, which its controller must already have reported. */
export async function linkCamera(entrance: Entrance, key: string) {
  const camera = await Camera.findOne({
    where: { siteId: entrance.siteId, key },
    rejectOnEmpty: true,
  });
  await entrance.update({ cameraId: camera.id });
  return camera;
}
