import { z } from 'zod';
import {
  createPageSchema,
  idListSchema,
  idSchema,
  nameSchema,
  orgPageQuerySchema,
  orgQuerySchema,
  textLineSchema,
} from './common';
import type { EndpointTable } from './endpoint';
import { entranceSchema } from './entrances';

export const TIMEZONE_ERROR = 'Choose a timezone from the list';

export const buildingGroupSchema = z.object({ id: idSchema, orgId: idSchema, name: z.string() });
export type BuildingGroup = z.output<typeof buildingGroupSchema>;

export const siteSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  groupId: idSchema.nullable(),
  name: z.string(),
  timezone: z.string(),
});
export type Site = z.output<typeof siteSchema>;

export const buildingSchema = z.object({ id: idSchema, siteId: idSchema, name: z.string() });
export type Building = z.output<typeof buildingSchema>;

export const entranceGroupSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  name: z.string(),
  entranceIds: z.array(idSchema),
});
export type EntranceGroup = z.output<typeof entranceGroupSchema>;

export const entranceSummarySchema = entranceSchema.pick({
  id: true,
  siteId: true,
  buildingId: true,
  name: true,
  type: true,
  controllerId: true,
  cameraId: true,
});
export type EntranceSummary = z.output<typeof entranceSummarySchema>;

/** Every record in a member's scope except units. Each list is in natural order of `name`. */
export const siteTreeSchema = z.object({
  buildingGroups: z.array(buildingGroupSchema),
  sites: z.array(siteSchema),
  buildings: z.array(buildingSchema.extend({ unitCount: z.int() })),
  entrances: z.array(entranceSummarySchema),
  entranceGroups: z.array(entranceGroupSchema),
});
export type SiteTree = z.output<typeof siteTreeSchema>;

/** Such as `{ name: 'Asia/Kolkata', description: 'India Standard Time' }`. */
export const timezoneSchema = z.object({ name: z.string(), description: z.string() });
export type Timezone = z.output<typeof timezoneSchema>;

export const nameFieldsSchema = z.object({ name: nameSchema });
export type NameFields = z.output<typeof nameFieldsSchema>;

export const siteFieldsSchema = nameFieldsSchema.extend({
  timezone: textLineSchema.min(1, TIMEZONE_ERROR),
  groupId: idSchema.nullish(),
});
export type SiteFields = z.output<typeof siteFieldsSchema>;

export const entranceGroupFieldsSchema = nameFieldsSchema.extend({ entranceIds: idListSchema });
export type EntranceGroupFields = z.output<typeof entranceGroupFieldsSchema>;

export type OrgPageQuery = z.output<typeof orgPageQuerySchema>;

export const sitePageQuerySchema = orgPageQuerySchema.extend({ siteId: idSchema.optional() });
export type SitePageQuery = z.output<typeof sitePageQuerySchema>;

const buildingGroupParamsSchema = z.object({ buildingGroupId: idSchema });
const siteParamsSchema = z.object({ siteId: idSchema });
const buildingParamsSchema = z.object({ buildingId: idSchema });
const entranceGroupParamsSchema = z.object({ entranceGroupId: idSchema });

export const siteEndpoints = {
  getSiteTree: {
    method: 'get',
    path: '/site-tree',
    summary: 'Get the groups, sites, buildings and entrances in scope',
    query: orgQuerySchema,
    response: siteTreeSchema,
  },
  listTimezones: {
    method: 'get',
    path: '/timezones',
    summary: 'List the timezones that a site can have',
    response: createPageSchema(timezoneSchema),
  },
  listBuildingGroups: {
    method: 'get',
    path: '/building-groups',
    summary: 'List the building groups in scope',
    query: orgPageQuerySchema,
    response: createPageSchema(buildingGroupSchema),
  },
  createBuildingGroup: {
    method: 'post',
    path: '/building-groups',
    summary: 'Create a building group',
    status: 201,
    body: nameFieldsSchema.extend({ orgId: idSchema }),
    response: buildingGroupSchema,
  },
  updateBuildingGroup: {
    method: 'patch',
    path: '/building-groups/:buildingGroupId',
    summary: 'Update a building group',
    params: buildingGroupParamsSchema,
    body: nameFieldsSchema.partial(),
    response: buildingGroupSchema,
  },
  deleteBuildingGroup: {
    method: 'delete',
    path: '/building-groups/:buildingGroupId',
    summary: 'Delete a building group that has no sites',
    params: buildingGroupParamsSchema,
  },
  listSites: {
    method: 'get',
    path: '/sites',
    summary: 'List the sites in scope',
    query: orgPageQuerySchema,
    response: createPageSchema(siteSchema),
  },
  createSite: {
    method: 'post',
    path: '/sites',
    summary: 'Create a site',
    status: 201,
    body: siteFieldsSchema.extend({ orgId: idSchema }),
    response: siteSchema,
  },
  updateSite: {
    method: 'patch',
    path: '/sites/:siteId',
    summary: 'Update a site',
    params: siteParamsSchema,
    body: siteFieldsSchema.partial(),
    response: siteSchema,
  },
  deleteSite: {
    method: 'delete',
    path: '/sites/:siteId',
    summary: 'Delete a site that has no buildings, entrance groups or controllers',
    params: siteParamsSchema,
  },
  listBuildings: {
    method: 'get',
    path: '/buildings',
    summary: 'List the buildings in scope',
    query: sitePageQuerySchema,
    response: createPageSchema(buildingSchema),
  },
  createBuilding: {
    method: 'post',
    path: '/buildings',
    summary: 'Create a building',
    status: 201,
    body: nameFieldsSchema.extend({ siteId: idSchema }),
    response: buildingSchema,
  },
  updateBuilding: {
    method: 'patch',
    path: '/buildings/:buildingId',
    summary: 'Update a building',
    params: buildingParamsSchema,
    body: nameFieldsSchema.partial(),
    response: buildingSchema,
  },
  deleteBuilding: {
    method: 'delete',
    path: '/buildings/:buildingId',
    summary: 'Delete a building that has no entrances or units',
    params: buildingParamsSchema,
  },
  listEntranceGroups: {
    method: 'get',
    path: '/entrance-groups',
    summary: 'List the entrance groups in scope',
    query: sitePageQuerySchema,
    response: createPageSchema(entranceGroupSchema),
  },
  createEntranceGroup: {
    method: 'post',
    path: '/entrance-groups',
    summary: 'Create an entrance group',
    status: 201,
    body: entranceGroupFieldsSchema.extend({ siteId: idSchema }),
    response: entranceGroupSchema,
  },
  updateEntranceGroup: {
    method: 'patch',
    path: '/entrance-groups/:entranceGroupId',
    summary: 'Update an entrance group',
    params: entranceGroupParamsSchema,
    body: entranceGroupFieldsSchema.partial(),
    response: entranceGroupSchema,
  },
  deleteEntranceGroup: {
    method: 'delete',
    path: '/entrance-groups/:entranceGroupId',
    summary: 'Delete an entrance group that has no grants',
    params: entranceGroupParamsSchema,
  },
} as const satisfies EndpointTable;
