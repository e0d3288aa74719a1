import {
  siteTreeSchema,
  timezoneSchema,
  type SiteTree,
  type Timezone,
} from '@foyer/contract/sites';
import { unitSchema, type Unit } from '@foyer/contract/units';
import { z } from 'zod';
import { getSiteTree, listTimezones } from '../api/sites';
import { listUnits, type UnitFilter } from '../api/units';
import type { QueryStore } from './query/queryStore';

/** Keyed by `orgId`. */
export const siteTreeStore: QueryStore<string, SiteTree> = {
  name: 'siteTree',
  schema: siteTreeSchema,
  fetchData: getSiteTree,
};

export const unitListStore: QueryStore<UnitFilter, Unit[]> = {
  name: 'units',
  schema: z.array(unitSchema),
  fetchData: listUnits,
};

export const timezoneListStore: QueryStore<null, Timezone[]> = {
  name: 'timezones',
  schema: z.array(timezoneSchema),
  fetchData: listTimezones,
};
