import type {
  EntranceGroup as EntranceGroupBody,
  EntranceGroupFields,
} from '@foyer/contract/sites';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { Entrance, EntranceGroup, EntranceGroupMember, type Site } from '../../models/properties';
import type { Auth } from '../auth/sessions';
import { requireSite } from '../authorization';
import { assertRowIsAtSite, requireSiteRecord, type SiteRecord } from './scope';
import {
  createStructureRow,
  deleteStructureRow,
  updateStructureRow,
  type StructureLevel,
} from './structureChanges';

const ENTRANCE_GROUP_LEVEL: StructureLevel<EntranceGroup> = {
  subjectType: 'entranceGroup',
  async getAuditValues(group, transaction) {
    const { entranceIds } = await serializeEntranceGroup(group, transaction);
    const entrances = await Entrance.findAll({
      where: { id: entranceIds },
      order: ['name'],
      transaction,
    });
    return { Name: group.name, Entrances: entrances.map(({ name }) => name).join(', ') || null };
  },
  childQueries: [
    {
      singular: 'person with access',
      plural: 'people with access',
      sql: 'SELECT name FROM memberships WHERE id IN (SELECT membership_id FROM access_grants WHERE entrance_group_id = $id)',
    },
  ],
};

async function serializeEntranceGroup(
  { id, siteId, name }: EntranceGroup,
  transaction?: Transaction,
): Promise<EntranceGroupBody> {
  const members = await EntranceGroupMember.findAll({
    where: { entranceGroupId: id },
    transaction,
  });
  return { id, siteId, name, entranceIds: members.map((member) => member.entranceId) };
}

async function requireEntranceGroup(
  auth: Auth,
  groupId: string,
): Promise<SiteRecord<EntranceGroup>> {
  return requireSiteRecord(
    auth,
    await EntranceGroup.findByPk(groupId),
    'sites:manage',
    'Entrance group',
  );
}

async function replaceMembers(
  site: Site,
  entranceGroupId: string,
  entranceIds: string[],
  transaction: Transaction,
): Promise<void> {
  const entrances = await Entrance.findAll({ where: { id: entranceIds }, transaction });
  for (const entranceId of entranceIds) {
    const row = entrances.find(({ id }) => id === entranceId);
    await assertRowIsAtSite(
      site,
      { row, field: 'entranceIds', resourceName: 'Entrance' },
      transaction,
    );
  }
  await EntranceGroupMember.destroy({ where: { entranceGroupId }, transaction });
  await EntranceGroupMember.bulkCreate(
    entranceIds.map((entranceId) => ({ entranceGroupId, entranceId })),
    { transaction },
  );
}

export async function createEntranceGroup(
  context: AppContext,
  auth: Auth,
  { siteId, name, entranceIds }: EntranceGroupFields & { siteId: string },
): Promise<EntranceGroupBody> {
  const { site, membership } = await requireSite(auth, siteId, 'sites:manage');
  const createdGroup = await createStructureRow(
    context,
    ENTRANCE_GROUP_LEVEL,
    membership,
    async (transaction) => {
      const group = await EntranceGroup.create({ siteId, name }, { transaction });
      await replaceMembers(site, group.id, entranceIds, transaction);
      return group;
    },
  );
  return serializeEntranceGroup(createdGroup);
}

export async function updateEntranceGroup(
  context: AppContext,
  auth: Auth,
  groupId: string,
  { name, entranceIds }: Partial<EntranceGroupFields>,
): Promise<EntranceGroupBody> {
  const record = await requireEntranceGroup(auth, groupId);
  await updateStructureRow(context, ENTRANCE_GROUP_LEVEL, record, async (group, transaction) => {
    await group.update({ name }, { transaction });
    if (entranceIds) await replaceMembers(record.site, groupId, entranceIds, transaction);
  });
  return serializeEntranceGroup(record.row);
}

export async function deleteEntranceGroup(
  context: AppContext,
  auth: Auth,
  groupId: string,
): Promise<void> {
  await deleteStructureRow(
    context,
    ENTRANCE_GROUP_LEVEL,
    await requireEntranceGroup(auth, groupId),
  );
}
