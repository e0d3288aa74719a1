import type { Cells } from './columns';
import { quoteCell, RowError } from './errors';
import { getNameKey, NameIndex, preferExactName } from './NameIndex';
import type { SiteRecord, StoredStructure } from './storedRecords';

const LIST_SEPARATOR_PATTERN = /[,;|\n]/;

/** "Block A", "Building A" and "A" have the same key. */
function getBuildingKey(name: string): string {
  return getNameKey(name).replace(/^(block|building|bldg) /, '');
}

function filterBySite(records: SiteRecord[], scope: SiteRecord | undefined): SiteRecord[] {
  return scope ? records.filter((record) => record.siteId === scope.siteId) : records;
}

/** Returns the only record that matches `name`, at the site of `scope` if that is given. */
function resolveName(
  label: string,
  index: NameIndex<SiteRecord>,
  name: string,
  scope?: SiteRecord,
): SiteRecord {
  const matches = filterBySite(index.listMatches(name), scope);
  const subject = `${label} called ${quoteCell(name)}`;
  if (label !== 'site' && new Set(matches.map((record) => record.siteId)).size > 1) {
    throw new RowError(
      `There is more than one ${subject}, at different sites. Name the site in a Site column.`,
    );
  }
  const [match, otherMatch] = preferExactName(matches, name);
  if (!match) {
    const siteSuffix = scope ? ` at ${scope.siteName}` : '';
    throw new RowError(
      `There is no ${subject}${siteSuffix}. Check the spelling, or add it in Sites first.`,
    );
  }
  if (otherMatch) {
    throw new RowError(`There is more than one ${subject}. Rename one of them in Sites.`);
  }
  return match;
}

/** Resolves the site, building and entrance groups that a row names. */
export class StructureResolver {
  private readonly siteIndex: NameIndex<SiteRecord>;
  private readonly buildingIndex: NameIndex<SiteRecord>;
  private readonly groupIndex: NameIndex<SiteRecord>;

  constructor(private readonly structure: StoredStructure) {
    this.siteIndex = new NameIndex(structure.sites);
    this.buildingIndex = new NameIndex(structure.buildings, getBuildingKey);
    this.groupIndex = new NameIndex(structure.entranceGroups);
  }

  /** `building` is defined whenever the row names a unit. */
  resolveRow(cells: Cells): { building?: SiteRecord; entranceGroups: SiteRecord[] } {
    const site = this.resolveSite(cells);
    const building = this.resolveBuilding(cells, site);
    return { building, entranceGroups: this.resolveGroups(cells.entranceGroup, building ?? site) };
  }

  /** Returns the site of the row's unit, or undefined if the row has no unit or does not resolve. */
  findUnitSiteId(cells: Cells): string | undefined {
    if (!cells.unit) return undefined;
    try {
      return this.resolveBuilding(cells, this.resolveSite(cells))?.siteId;
    } catch (error) {
      if (error instanceof RowError) return undefined;
      throw error;
    }
  }

  private resolveSite(cells: Cells): SiteRecord | undefined {
    return cells.site ? resolveName('site', this.siteIndex, cells.site) : undefined;
  }

  private resolveBuilding(cells: Cells, site?: SiteRecord): SiteRecord | undefined {
    if (cells.building) return resolveName('building', this.buildingIndex, cells.building, site);
    if (!cells.unit) return undefined;
    const buildings = filterBySite(this.structure.buildings, site);
    if (buildings.length === 1) return buildings[0];
    throw new RowError(
      `Unit ${quoteCell(cells.unit)} has no building. Name it in a Building column.`,
    );
  }

  /** `cell` is one name, which may contain a separator, or a list of names. */
  private resolveGroups(cell: string, scope?: SiteRecord): SiteRecord[] {
    const isSingleName = filterBySite(this.groupIndex.listMatches(cell), scope).some((group) =>
      LIST_SEPARATOR_PATTERN.test(group.name),
    );
    return (isSingleName ? [cell] : cell.split(LIST_SEPARATOR_PATTERN))
      .map((name) => name.trim())
      .filter(Boolean)
      .map((name) => resolveName('entrance group', this.groupIndex, name, scope));
  }
}
