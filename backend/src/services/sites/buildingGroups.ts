import type { NameFields } from '@foyer/contract/sites';
import type { AppContext } from '../../context';
import { NotFoundError } from '../../core/errors';
import { BuildingGroup } from '../../models/properties';
import type { Auth, AuthMembership } from '../auth/sessions';
import { requireMembership } from '../authorization';
import {
  createStructureRow,
  deleteStructureRow,
  updateStructureRow,
  type StructureLevel,
} from './structureChanges';

const BUILDING_GROUP_LEVEL: StructureLevel<BuildingGroup> = {
  subjectType: 'buildingGroup',
  getAuditValues: (group) => ({ Name: group.name }),
  childQueries: [
    { singular: 'site', plural: 'sites', sql: 'SELECT name FROM sites WHERE group_id = $id' },
  ],
};

async function requireBuildingGroup(
  auth: Auth,
  groupId: string,
): Promise<{ row: BuildingGroup; membership: AuthMembership }> {
  const row = await BuildingGroup.findByPk(groupId);
  if (!row) throw new NotFoundError('Building group');
  return { row, membership: requireMembership(auth, row.orgId, 'sites:manage', 'Building group') };
}

export function createBuildingGroup(
  context: AppContext,
  auth: Auth,
  fields: NameFields & { orgId: string },
): Promise<BuildingGroup> {
  const membership = requireMembership(auth, fields.orgId, 'sites:manage');
  return createStructureRow(context, BUILDING_GROUP_LEVEL, membership, (transaction) =>
    BuildingGroup.create(fields, { transaction }),
  );
}

export async function updateBuildingGroup(
  context: AppContext,
  auth: Auth,
  groupId: string,
  changes: Partial<NameFields>,
): Promise<BuildingGroup> {
  const record = await requireBuildingGroup(auth, groupId);
  return updateStructureRow(context, BUILDING_GROUP_LEVEL, record, (group, transaction) =>
    group.update(changes, { transaction }),
  );
}

export async function deleteBuildingGroup(
  context: AppContext,
  auth: Auth,
  groupId: string,
): Promise<void> {
  await deleteStructureRow(
    context,
    BUILDING_GROUP_LEVEL,
    await requireBuildingGroup(auth, groupId),
  );
}
