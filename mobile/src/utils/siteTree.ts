import type {
  Building,
  BuildingGroup,
  EntranceGroup,
  EntranceSummary,
  Site,
  SiteTree,
} from '@foyer/contract/sites';
import { matchesSearch } from './text';

export interface BuildingNode extends Building {
  unitCount: number;
  entrances: EntranceSummary[];
}

export interface EntranceGroupNode extends EntranceGroup {
  entranceNames: string[];
}

/** The counts cover the whole site. The lists hold only what matches the search. */
export interface SiteNode extends Site {
  kind: 'site';
  buildingCount: number;
  entranceCount: number;
  buildings: BuildingNode[];
  entranceGroups: EntranceGroupNode[];
  /** True if the search matches a record in the site but not the site itself. */
  isFiltered: boolean;
}

/** `group` is null for the heading above the sites that are in no group. */
export interface HeadingNode {
  kind: 'heading';
  id: string;
  group: BuildingGroup | null;
  isEmpty: boolean;
}

export type TreeNode = HeadingNode | SiteNode;

export function groupBySiteId<Item extends { siteId: string }>(items: Item[]): Map<string, Item[]> {
  const itemsBySiteId = new Map<string, Item[]>();
  for (const item of items) {
    const siteItems = itemsBySiteId.get(item.siteId) ?? [];
    siteItems.push(item);
    itemsBySiteId.set(item.siteId, siteItems);
  }
  return itemsBySiteId;
}

export function buildSiteNodes(tree: SiteTree): SiteNode[] {
  const entrancesBySiteId = groupBySiteId(tree.entrances);
  const buildingsBySiteId = groupBySiteId(tree.buildings);
  const groupsBySiteId = groupBySiteId(tree.entranceGroups);

  return tree.sites.map((site) => {
    const entrances = entrancesBySiteId.get(site.id) ?? [];
    const buildings = (buildingsBySiteId.get(site.id) ?? []).map((building) => ({
      ...building,
      entrances: entrances.filter(({ buildingId }) => buildingId === building.id),
    }));
    const entranceGroups = (groupsBySiteId.get(site.id) ?? []).map((group) => ({
      ...group,
      entranceNames: entrances
        .filter(({ id }) => group.entranceIds.includes(id))
        .map(({ name }) => name),
    }));

    return {
      ...site,
      kind: 'site',
      isFiltered: false,
      buildingCount: buildings.length,
      entranceCount: entrances.length,
      buildings,
      entranceGroups,
    };
  });
}

/** A record matches if every word of `search` is in its name or in an ancestor's. */
function filterSiteNode(site: SiteNode, groupName: string, search: string): SiteNode | null {
  function matchesPath(...names: string[]): boolean {
    return matchesSearch([groupName, site.name, ...names].join(' '), search);
  }

  if (matchesPath()) return site;
  const buildings = site.buildings
    .map((building) => ({
      ...building,
      entrances: building.entrances.filter(({ name }) => matchesPath(building.name, name)),
    }))
    .filter((building) => building.entrances.length > 0 || matchesPath(building.name));
  const entranceGroups = site.entranceGroups.filter(({ name }) => matchesPath(name));
  if (buildings.length === 0 && entranceGroups.length === 0) return null;
  return { ...site, buildings, entranceGroups, isFiltered: true };
}

/** Flattens the groups and their sites into list rows. Sites in no group come last. */
export function listTreeNodes(
  groups: BuildingGroup[],
  sites: SiteNode[],
  search: string,
): TreeNode[] {
  return [...groups, null].flatMap((group): TreeNode[] => {
    const matchingSites = sites
      .filter((site) => site.groupId === (group?.id ?? null))
      .flatMap((site) => filterSiteNode(site, group?.name ?? '', search) ?? []);
    const isEmpty = matchingSites.length === 0;
    const hasHeading = group
      ? !isEmpty || matchesSearch(group.name, search)
      : !isEmpty && groups.length > 0;
    if (!hasHeading) return matchingSites;
    return [{ kind: 'heading', id: group?.id ?? 'ungrouped', group, isEmpty }, ...matchingSites];
  });
}
