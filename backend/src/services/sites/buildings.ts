import type { NameFields } from '@foyer/contract/sites';
import type { AppContext } from '../../context';
import { Building } from '../../models/properties';
import type { Auth } from '../auth/sessions';
import { requireSite } from '../authorization';
import { requireSiteRecord, type SiteRecord } from './scope';
import {
  createStructureRow,
  deleteStructureRow,
  updateStructureRow,
  type StructureLevel,
} from './structureChanges';

const BUILDING_LEVEL: StructureLevel<Building> = {
  subjectType: 'building',
  getAuditValues: (building) => ({ Name: building.name }),
  childQueries: [
    {
      singular: 'entrance',
      plural: 'entrances',
      sql: 'SELECT name FROM entrances WHERE building_id = $id',
    },
    { singular: 'unit', plural: 'units', sql: 'SELECT name FROM units WHERE building_id = $id' },
  ],
};

export async function requireBuilding(
  auth: Auth,
  buildingId: string,
): Promise<SiteRecord<Building>> {
  return requireSiteRecord(auth, await Building.findByPk(buildingId), 'sites:manage', 'Building');
}

export async function createBuilding(
  context: AppContext,
  auth: Auth,
  fields: NameFields & { siteId: string },
): Promise<Building> {
  const { membership } = await requireSite(auth, fields.siteId, 'sites:manage');
  return createStructureRow(context, BUILDING_LEVEL, membership, (transaction) =>
    Building.create(fields, { transaction }),
  );
}

export async function updateBuilding(
  context: AppContext,
  auth: Auth,
  buildingId: string,
  changes: Partial<NameFields>,
): Promise<Building> {
  const record = await requireBuilding(auth, buildingId);
  return updateStructureRow(context, BUILDING_LEVEL, record, (building, transaction) =>
    building.update(changes, { transaction }),
  );
}

export async function deleteBuilding(
  context: AppContext,
  auth: Auth,
  buildingId: string,
): Promise<void> {
  await deleteStructureRow(context, BUILDING_LEVEL, await requireBuilding(auth, buildingId));
}
