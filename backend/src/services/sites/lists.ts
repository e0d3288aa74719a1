import { idSchema, type Page, type PageQuery } from '@foyer/contract/common';
import type {
  EntranceGroup as EntranceGroupBody,
  OrgPageQuery,
  SitePageQuery,
  SiteTree,
} from '@foyer/contract/sites';
import type { UnitPageQuery } from '@foyer/contract/units';
import { Op, type Model, type ModelStatic, type WhereOptions } from 'sequelize';
import { z } from 'zod';
import { createPage, decodeCursor } from '../../core/pagination';
import {
  Building,
  BuildingGroup,
  Entrance,
  EntranceGroup,
  EntranceGroupMember,
  Site,
  Unit,
} from '../../models/properties';
import type { Auth, AuthMembership } from '../auth/sessions';
import { listSitesInScope, requireMembership } from '../authorization';
import { listQueriedSites, requireSiteRecord } from './scope';

const NAME_ORDER = ['name', 'id'];

const sortKeySchema = z.tuple([z.string(), idSchema]);

async function findPageByName<Row extends Model & { id: string; name: string }>(
  model: ModelStatic<Row>,
  filter: WhereOptions,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const [name, id] = decodeCursor(sortKeySchema, cursor) ?? [];
  const cursorFilter = id
    ? { name: { [Op.gte]: name }, [Op.not]: { name, id: { [Op.lte]: id } } }
    : {};
  const where: WhereOptions = { [Op.and]: [filter, cursorFilter] };
  const rows = await model.findAll({ where, order: NAME_ORDER, limit: limit + 1 });
  return createPage(rows, limit, (row) => [row.name, row.id]);
}

async function listQueriedSiteIds(auth: Auth, query: SitePageQuery): Promise<string[]> {
  const sites = await listQueriedSites(auth, query, 'sites:read');
  return sites.map((site) => site.id);
}

/** Operators and engineers see only the groups that contain one of their `sites`. */
function createBuildingGroupFilter({ orgId, role }: AuthMembership, sites: Site[]): WhereOptions {
  return role === 'admin' ? { orgId } : { id: sites.flatMap((site) => site.groupId ?? []) };
}

async function serializeEntranceGroups(groups: EntranceGroup[]): Promise<EntranceGroupBody[]> {
  const bodies = new Map<string, EntranceGroupBody>(
    groups.map(({ id, siteId, name }) => [id, { id, siteId, name, entranceIds: [] }]),
  );
  const members = await EntranceGroupMember.findAll({
    where: { entranceGroupId: [...bodies.keys()] },
    raw: true,
  });
  for (const member of members) {
    bodies.get(member.entranceGroupId)?.entranceIds.push(member.entranceId);
  }
  return [...bodies.values()];
}

export async function listBuildingGroups(
  auth: Auth,
  query: OrgPageQuery,
): Promise<Page<BuildingGroup>> {
  const membership = requireMembership(auth, query.orgId, 'sites:read');
  const filter = createBuildingGroupFilter(membership, await listSitesInScope(membership));
  return findPageByName(BuildingGroup, filter, query);
}

export async function listSites(auth: Auth, query: OrgPageQuery): Promise<Page<Site>> {
  return findPageByName(Site, { id: await listQueriedSiteIds(auth, query) }, query);
}

export async function listBuildings(auth: Auth, query: SitePageQuery): Promise<Page<Building>> {
  return findPageByName(Building, { siteId: await listQueriedSiteIds(auth, query) }, query);
}

export async function listEntranceGroups(
  auth: Auth,
  query: SitePageQuery,
): Promise<Page<EntranceGroupBody>> {
  const page = await findPageByName(
    EntranceGroup,
    { siteId: await listQueriedSiteIds(auth, query) },
    query,
  );
  return { ...page, items: await serializeEntranceGroups(page.items) };
}

export async function listUnits(auth: Auth, query: UnitPageQuery): Promise<Page<Unit>> {
  const { buildingId } = query;
  const siteIds = await listQueriedSiteIds(auth, query);
  if (buildingId) {
    await requireSiteRecord(auth, await Building.findByPk(buildingId), 'sites:read', 'Building');
  }
  return findPageByName(Unit, { siteId: siteIds, ...(buildingId && { buildingId }) }, query);
}

export async function getSiteTree(auth: Auth, orgId: string): Promise<SiteTree> {
  const membership = requireMembership(auth, orgId, 'sites:read');
  const sites = await listSitesInScope(membership);
  const where = { siteId: sites.map((site) => site.id) };
  const options = { where, order: NAME_ORDER, raw: true };
  const [buildingGroups, buildings, entrances, entranceGroups, unitCountRows] = await Promise.all([
    BuildingGroup.findAll({ ...options, where: createBuildingGroupFilter(membership, sites) }),
    Building.findAll(options),
    Entrance.findAll({
      ...options,
      attributes: ['id', 'siteId', 'buildingId', 'name', 'type', 'controllerId', 'cameraId'],
    }),
    EntranceGroup.findAll(options).then(serializeEntranceGroups),
    Unit.count({ where, attributes: ['buildingId'], group: ['buildingId'] }),
  ]);
  const unitCounts = new Map(unitCountRows.map((row) => [row.buildingId, row.count]));
  return {
    buildingGroups,
    sites,
    buildings: buildings.map((building) => ({
      ...building,
      unitCount: unitCounts.get(building.id) ?? 0,
    })),
    entrances,
    entranceGroups,
  };
}
