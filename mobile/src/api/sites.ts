import {
  siteEndpoints,
  type Building,
  type BuildingGroup,
  type EntranceGroup,
  type EntranceGroupFields,
  type NameFields,
  type Site,
  type SiteFields,
  type SiteTree,
  type Timezone,
} from '@foyer/contract/sites';
import { callApi } from './client';

export function getSiteTree(orgId: string): Promise<SiteTree> {
  return callApi(siteEndpoints.getSiteTree, { query: { orgId } });
}

export async function listTimezones(): Promise<Timezone[]> {
  const page = await callApi(siteEndpoints.listTimezones, {});
  return page.items;
}

export function createBuildingGroup(orgId: string, fields: NameFields): Promise<BuildingGroup> {
  return callApi(siteEndpoints.createBuildingGroup, { body: { ...fields, orgId } });
}

export function updateBuildingGroup(
  buildingGroupId: string,
  fields: NameFields,
): Promise<BuildingGroup> {
  return callApi(siteEndpoints.updateBuildingGroup, { params: { buildingGroupId }, body: fields });
}

export function deleteBuildingGroup(buildingGroupId: string): Promise<void> {
  return callApi(siteEndpoints.deleteBuildingGroup, { params: { buildingGroupId } });
}

export function createSite(orgId: string, fields: SiteFields): Promise<Site> {
  return callApi(siteEndpoints.createSite, { body: { ...fields, orgId } });
}

export function updateSite(siteId: string, fields: SiteFields): Promise<Site> {
  return callApi(siteEndpoints.updateSite, { params: { siteId }, body: fields });
}

export function deleteSite(siteId: string): Promise<void> {
  return callApi(siteEndpoints.deleteSite, { params: { siteId } });
}

export function createBuilding(siteId: string, fields: NameFields): Promise<Building> {
  return callApi(siteEndpoints.createBuilding, { body: { ...fields, siteId } });
}

export function updateBuilding(buildingId: string, fields: NameFields): Promise<Building> {
  return callApi(siteEndpoints.updateBuilding, { params: { buildingId }, body: fields });
}

export function deleteBuilding(buildingId: string): Promise<void> {
  return callApi(siteEndpoints.deleteBuilding, { params: { buildingId } });
}

export function createEntranceGroup(
  siteId: string,
  fields: EntranceGroupFields,
): Promise<EntranceGroup> {
  return callApi(siteEndpoints.createEntranceGroup, { body: { ...fields, siteId } });
}

export function updateEntranceGroup(
  entranceGroupId: string,
  fields: EntranceGroupFields,
): Promise<EntranceGroup> {
  return callApi(siteEndpoints.updateEntranceGroup, { params: { entranceGroupId }, body: fields });
}

export function deleteEntranceGroup(entranceGroupId: string): Promise<void> {
  return callApi(siteEndpoints.deleteEntranceGroup, { params: { entranceGroupId } });
}
