import type { UnitFields } from '@foyer/contract/units';
import type { AppContext } from '../../context';
import { ValidationError } from '../../core/errors';
import { Building, Unit } from '../../models/properties';
import type { Auth } from '../auth/sessions';
import { requireBuilding } from './buildings';
import { requireSiteRecord, type SiteRecord } from './scope';
import {
  createStructureRow,
  deleteStructureRow,
  updateStructureRow,
  type StructureLevel,
} from './structureChanges';

const UNIT_LEVEL: StructureLevel<Unit> = {
  subjectType: 'unit',
  getAuditValues: (unit) => ({ Name: unit.name, 'Dial code': unit.dialCode }),
  childQueries: [
    {
      singular: 'occupant',
      plural: 'occupants',
      sql: 'SELECT m.name FROM unit_occupants o JOIN memberships m ON m.id = o.membership_id WHERE o.unit_id = $id',
    },
  ],
};

async function requireUnit(auth: Auth, unitId: string): Promise<SiteRecord<Unit>> {
  return requireSiteRecord(auth, await Unit.findByPk(unitId), 'sites:manage', 'Unit');
}

async function assertDialCodeIsUnused(siteId: string, dialCode: string): Promise<void> {
  const unit = await Unit.findOne({ where: { siteId, dialCode } });
  if (!unit) return;
  const building = await Building.findByPk(unit.buildingId, { rejectOnEmpty: true });
  throw new ValidationError({
    field: 'dialCode',
    message: `${unit.name} in ${building.name} already has the dial code ${dialCode}`,
  });
}

export async function createUnit(
  context: AppContext,
  auth: Auth,
  fields: UnitFields & { buildingId: string },
): Promise<Unit> {
  const { site, membership } = await requireBuilding(auth, fields.buildingId);
  await assertDialCodeIsUnused(site.id, fields.dialCode);
  return createStructureRow(context, UNIT_LEVEL, membership, (transaction) =>
    Unit.create({ ...fields, siteId: site.id }, { transaction }),
  );
}

export async function updateUnit(
  context: AppContext,
  auth: Auth,
  unitId: string,
  changes: Partial<UnitFields>,
): Promise<Unit> {
  const record = await requireUnit(auth, unitId);
  if (changes.dialCode && changes.dialCode !== record.row.dialCode) {
    await assertDialCodeIsUnused(record.site.id, changes.dialCode);
  }
  return updateStructureRow(context, UNIT_LEVEL, record, (unit, transaction) =>
    unit.update(changes, { transaction }),
  );
}

export async function deleteUnit(context: AppContext, auth: Auth, unitId: string): Promise<void> {
  await deleteStructureRow(context, UNIT_LEVEL, await requireUnit(auth, unitId));
}
