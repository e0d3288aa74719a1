import { DEVICE_EVENT_KINDS, type DeviceEventCode } from '@foyer/contract/controllerProtocol';
import dayjs from 'dayjs';
import { DeviceEvent } from '../../backend/src/models/devices';
import { Entrance, type Site } from '../../backend/src/models/properties';
import { getCyclicItem, listPastTimes } from './history';

const EVENT_SEQUENCES: DeviceEventCode[][] = [
  ['relay_pulsed', 'door_opened', 'door_closed'],
  ['door_opened', 'door_held_open', 'door_closed', 'door_held_open_cleared'],
  ['relay_pulsed', 'door_opened', 'door_closed'],
  ['panel_unregistered', 'panel_registered'],
  ['relay_pulsed', 'door_opened', 'door_closed'],
];

export async function seedDeviceEvents({ id: siteId, orgId }: Site): Promise<void> {
  const entrances = await Entrance.findAll({ where: { siteId } });
  const events = listPastTimes(1, entrances.length).flatMap((startTime, index) => {
    const entrance = getCyclicItem(entrances, index);
    return getCyclicItem(EVENT_SEQUENCES, index).map((code, stepIndex) => ({
      orgId,
      siteId,
      code,
      controllerId: String(entrance.controllerId),
      entranceName: entrance.name,
      kind: DEVICE_EVENT_KINDS[code],
      detail: '',
      at: dayjs(startTime)
        .add(stepIndex * 30, 'seconds')
        .toDate(),
    }));
  });
  await DeviceEvent.bulkCreate(events);
}
