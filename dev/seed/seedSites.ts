import { hashToken } from '../../backend/src/core/secrets';
import { Camera, Controller } from '../../backend/src/models/devices';
import {
  Building,
  BuildingGroup,
  Entrance,
  EntranceGroup,
  EntranceGroupMember,
  Site,
  Unit,
} from '../../backend/src/models/properties';
import { CLAIM_CODE, CONTROLLER_SECRET, ENTRANCE_POSITION, type SampleSite } from './properties';

export function seedController(serial: string, siteId: string | null): Promise<Controller> {
  return Controller.create({
    serial,
    siteId,
    model: 'Foyer Connector',
    secretHash: hashToken(CONTROLLER_SECRET),
    claimCodeHash: hashToken(CLAIM_CODE),
  });
}

async function getOrCreateBuildingId(siteId: string, name: string): Promise<string> {
  const [building] = await Building.findCreateFind({ where: { siteId, name } });
  return building.id;
}

export async function seedSite(orgId: string, sample: SampleSite): Promise<void> {
  const [group] = sample.groupName
    ? await BuildingGroup.findCreateFind({ where: { orgId, name: sample.groupName } })
    : [];
  const { id: siteId } = await Site.create({
    orgId,
    groupId: group?.id,
    name: sample.name,
    timezone: sample.timezone,
  });
  const { id: controllerId } = await seedController(sample.serial, siteId);
  const { id: entranceGroupId } = await EntranceGroup.create({
    siteId,
    name: `${sample.name} doors`,
  });

  for (const [index, { buildingName, camera, ...fields }] of sample.entrances.entries()) {
    const cameraRow =
      camera && (await Camera.create({ ...camera, siteId, controllerId, isReachable: true }));
    const entrance = await Entrance.create({
      ...fields,
      ...(fields.requireNearby && ENTRANCE_POSITION),
      siteId,
      buildingId: await getOrCreateBuildingId(siteId, buildingName),
      controllerId,
      relay: index + 1,
      cameraId: cameraRow?.id,
    });
    await EntranceGroupMember.create({ entranceGroupId, entranceId: entrance.id });
  }
  for (const { buildingName, ...fields } of sample.units) {
    await Unit.create({
      ...fields,
      siteId,
      buildingId: await getOrCreateBuildingId(siteId, buildingName),
    });
  }
}
