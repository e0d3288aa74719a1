import { randomUUID } from 'node:crypto';
import type { AccessResult } from '@foyer/contract/unlock';
import { Camera } from '../../backend/src/models/devices';
import { AccessEvent, CameraCapture } from '../../backend/src/models/logs';
import { Entrance, Unit, type Site } from '../../backend/src/models/properties';
import { selectCameraAssetName } from '../hardware/assets';
import { getCyclicItem, listOccupants, listPastTimes, seedImage } from './history';

const METHODS = ['app', 'app', 'pin', 'app', 'watch'] as const;

function chooseResult(entrance: Entrance, index: number): AccessResult {
  if (entrance.requireNearby && index % 10 === 3) return 'denied_location';
  if (index % 37 === 20) return 'denied_offline';
  return index % 23 === 8 ? 'denied_scope' : 'granted';
}

export async function seedAccessLog(site: Site): Promise<void> {
  const residents = await listOccupants(await Unit.findAll({ where: { siteId: site.id } }));
  for (const entrance of await Entrance.findAll({ where: { siteId: site.id } })) {
    const location = {
      orgId: site.orgId,
      siteId: site.id,
      siteName: site.name,
      timezone: site.timezone,
      entranceId: entrance.id,
      entranceName: entrance.name,
    };
    const seed = entrance.name.length + Number(entrance.relay) * site.name.length;
    const events = listPastTimes(3, seed).map((at, index) => {
      const { userId, name: userName } = getCyclicItem(residents, index + seed);
      return {
        ...location,
        at,
        userId,
        userName,
        requestId: randomUUID(),
        method: getCyclicItem(METHODS, index),
        result: chooseResult(entrance, index),
      };
    });
    await AccessEvent.bulkCreate(events);

    const camera = entrance.cameraId ? await Camera.findByPk(entrance.cameraId) : null;
    if (!camera) continue;
    const capture = {
      ...location,
      cameraId: camera.id,
      cameraName: camera.name,
      imageId: await seedImage(site.orgId, selectCameraAssetName(camera.name)),
    };
    await CameraCapture.bulkCreate(
      events.map(({ at, result }) => ({
        ...capture,
        at,
        trigger: result === 'granted' ? 'unlock' : 'denial',
      })),
    );
  }
}
