import type { Entrance } from '@foyer/contract/entrances';
import type { SiteTree } from '@foyer/contract/sites';
import { groupBySiteId } from '../../utils/siteTree';
import { ENTRANCE_TYPES } from '../entrances/entranceLabels';
import type { Option } from '../ui/options';

export type EntranceChoice = Pick<
  Entrance,
  'id' | 'name' | 'type' | 'siteId' | 'siteName' | 'buildingName' | 'timezone'
>;

/** An entrance or an entrance group. */
export interface GrantTarget extends Option<string> {
  field: 'entranceId' | 'entranceGroupId';
  timezone: string;
}

export function listEntranceChoices({ sites, buildings, entrances }: SiteTree): EntranceChoice[] {
  const buildingNames = new Map(buildings.map(({ id, name }) => [id, name]));
  const entrancesBySiteId = groupBySiteId(entrances);
  return sites.flatMap(({ id: siteId, name: siteName, timezone }) =>
    (entrancesBySiteId.get(siteId) ?? []).map((entrance) => {
      const buildingName = buildingNames.get(entrance.buildingId) ?? '';
      return { ...entrance, siteName, timezone, buildingName };
    }),
  );
}

export function createEntranceOption(entrance: EntranceChoice): Option<string> {
  return {
    value: entrance.id,
    label: entrance.name,
    caption: `${entrance.buildingName} · ${entrance.siteName}`,
    icon: ENTRANCE_TYPES[entrance.type].icon,
  };
}

/** Returns the timezone of the first selected entrance, or with no selection of the first entrance. */
export function getSelectionTimezone(entrances: EntranceChoice[], selectedIds: string[]): string {
  const entrance = entrances.find(({ id }) => id === selectedIds[0]) ?? entrances[0];
  return entrance?.timezone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function listGrantTargets(tree: SiteTree): GrantTarget[] {
  const groupsBySiteId = groupBySiteId(tree.entranceGroups);
  const groups = tree.sites.flatMap((site) =>
    (groupsBySiteId.get(site.id) ?? []).map((group): GrantTarget => ({
      value: group.id,
      label: group.name,
      caption: `Group · ${site.name}`,
      icon: 'key-chain-variant',
      field: 'entranceGroupId',
      timezone: site.timezone,
    })),
  );
  const entrances = listEntranceChoices(tree).map((entrance): GrantTarget => ({
    ...createEntranceOption(entrance),
    field: 'entranceId',
    timezone: entrance.timezone,
  }));
  return [...groups, ...entrances];
}
