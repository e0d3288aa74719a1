import dayjs from 'dayjs';
import { Membership } from '../../backend/src/models/accounts';
import { UnitOccupant, type Unit } from '../../backend/src/models/properties';
import { storeImage } from '../../backend/src/services/images';
import { readAsset } from '../hardware/assets';

const HISTORY_DAY_COUNT = 28;
const FIRST_HOUR = 7;
const ACTIVE_MINUTES_PER_DAY = 15 * 60;

/** Irregular but repeatable daytime instants over the last four weeks. `seed` varies them. */
export function listPastTimes(countPerDay: number, seed: number): Date[] {
  const times = Array.from({ length: HISTORY_DAY_COUNT * countPerDay }, (_, index) => {
    const day = dayjs()
      .startOf('day')
      .subtract(Math.floor(index / countPerDay), 'days');
    return day
      .add(FIRST_HOUR * 60 + ((index * 337 + seed * 211) % ACTIVE_MINUTES_PER_DAY), 'minutes')
      .toDate();
  });
  return times.filter((time) => time < new Date());
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** Stores a JPEG from the simulated hardware's assets, and returns the image's id. */
export async function seedImage(orgId: string, assetName: string): Promise<string> {
  const image = await storeImage(orgId, readAsset(`${assetName}.jpg`));
  return image.id;
}

export async function listOccupants(units: Unit[]): Promise<Membership[]> {
  const occupants = await UnitOccupant.findAll({ where: { unitId: units.map((unit) => unit.id) } });
  return Membership.findAll({
    where: { id: occupants.map((occupant) => occupant.membershipId) },
    order: ['name'],
  });
}
