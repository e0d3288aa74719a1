import { randomUUID } from 'node:crypto';
import type { Site, SiteTree } from '@foyer/contract/sites';
import type { Unit } from '@foyer/contract/units';
import { BUILDING_ID, ORG_ID, SITE_ID } from './fixtures';

export function buildSite(fields: Partial<Site> = {}): Site {
  return {
    id: SITE_ID,
    orgId: ORG_ID,
    groupId: null,
    name: 'Riverside',
    timezone: 'Europe/London',
    ...fields,
  };
}

/** Riverside with Block A. `entrances` accepts the results of `buildEntrance`. */
export function buildSiteTree(fields: Partial<SiteTree> = {}): SiteTree {
  return {
    buildingGroups: [],
    sites: [buildSite()],
    buildings: [{ id: BUILDING_ID, siteId: SITE_ID, name: 'Block A', unitCount: 0 }],
    entrances: [],
    entranceGroups: [],
    ...fields,
  };
}

export function buildUnit(fields: Partial<Unit> = {}): Unit {
  return {
    id: randomUUID(),
    siteId: SITE_ID,
    buildingId: BUILDING_ID,
    name: 'Flat 1',
    dialCode: '101',
    ...fields,
  };
}
