import type { Entrance as EntranceBody } from '@foyer/contract/entrances';
import {
  DEFAULT_ENTRANCE_SETTINGS,
  entranceSettingsSchema,
  type EntranceSettings,
  type NewEntrance,
} from '@foyer/contract/entranceSettings';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { parseInput, ValidationError } from '../../core/errors';
import { Camera, Controller } from '../../models/devices';
import { Building, Entrance, type Site } from '../../models/properties';
import { getEntrance } from '../access/entrances';
import type { Auth } from '../auth/sessions';
import { requireBuilding } from './buildings';
import { ENTRANCE_LEVEL } from './entranceLevel';
import { assertRowIsAtSite, requireSiteRecord, type SiteRecord } from './scope';
import { createStructureRow, deleteStructureRow, updateStructureRow } from './structureChanges';

async function requireEntrance(auth: Auth, entranceId: string): Promise<SiteRecord<Entrance>> {
  return requireSiteRecord(auth, await Entrance.findByPk(entranceId), 'sites:manage', 'Entrance');
}

async function assertReferencesAreAtSite(
  site: Site,
  entrance: Entrance,
  transaction: Transaction,
): Promise<void> {
  if (entrance.changed('buildingId')) {
    const row = await Building.findByPk(entrance.buildingId, { transaction });
    const reference = { row, field: 'buildingId', resourceName: 'Building' };
    await assertRowIsAtSite(site, reference, transaction);
  }

  if (entrance.changed('controllerId') && entrance.controllerId) {
    // The lock prevents a concurrent release from leaving the entrance linked to the controller.
    const lock = transaction.LOCK.NO_KEY_UPDATE;
    const row = await Controller.findByPk(entrance.controllerId, { lock, transaction });
    const reference = { row, field: 'controllerId', resourceName: 'Controller' };
    await assertRowIsAtSite(site, reference, transaction);
  }

  if (entrance.changed('cameraId') && entrance.cameraId) {
    const row = await Camera.findByPk(entrance.cameraId, { transaction });
    const reference = { row, field: 'cameraId', resourceName: 'Camera' };
    await assertRowIsAtSite(site, reference, transaction);
  }
}

async function assertRelayIsUnused(
  { id, controllerId, relay }: Entrance,
  transaction: Transaction,
): Promise<void> {
  if (!controllerId) return;
  const assignedEntrance = await Entrance.findOne({ where: { controllerId, relay }, transaction });
  if (assignedEntrance && assignedEntrance.id !== id) {
    const message = `Relay ${relay} already opens ${assignedEntrance.name}`;
    throw new ValidationError({ field: 'relay', message });
  }
}

async function saveEntrance(
  site: Site,
  entrance: Entrance,
  transaction: Transaction,
): Promise<Entrance> {
  await assertReferencesAreAtSite(site, entrance, transaction);
  await assertRelayIsUnused(entrance, transaction);
  return entrance.save({ transaction });
}

export async function createEntrance(
  context: AppContext,
  auth: Auth,
  fields: NewEntrance,
): Promise<EntranceBody> {
  const { site, membership } = await requireBuilding(auth, fields.buildingId);
  const settings = parseInput(entranceSettingsSchema, { ...DEFAULT_ENTRANCE_SETTINGS, ...fields });
  const entrance = await createStructureRow(context, ENTRANCE_LEVEL, membership, (transaction) =>
    saveEntrance(site, Entrance.build({ ...settings, siteId: site.id }), transaction),
  );
  return getEntrance(context, auth, entrance.id);
}

export async function updateEntrance(
  context: AppContext,
  auth: Auth,
  entranceId: string,
  changes: Partial<EntranceSettings>,
): Promise<EntranceBody> {
  const record = await requireEntrance(auth, entranceId);
  await updateStructureRow(context, ENTRANCE_LEVEL, record, (entrance, transaction) => {
    entrance.set(parseInput(entranceSettingsSchema, { ...entrance.get(), ...changes }));
    return saveEntrance(record.site, entrance, transaction);
  });
  return getEntrance(context, auth, entranceId);
}

export async function deleteEntrance(
  context: AppContext,
  auth: Auth,
  entranceId: string,
): Promise<void> {
  await deleteStructureRow(context, ENTRANCE_LEVEL, await requireEntrance(auth, entranceId));
}
