import {
  unitEndpoints,
  type Unit,
  type UnitFields,
  type UnitPageQuery,
} from '@foyer/contract/units';
import { callApi, fetchAllPages } from './client';

export type UnitFilter = Pick<UnitPageQuery, 'orgId' | 'siteId' | 'buildingId'>;

export function listUnits(filter: UnitFilter): Promise<Unit[]> {
  return fetchAllPages((query) =>
    callApi(unitEndpoints.listUnits, { query: { ...query, ...filter } }),
  );
}

export function createUnit(buildingId: string, fields: UnitFields): Promise<Unit> {
  return callApi(unitEndpoints.createUnit, { body: { ...fields, buildingId } });
}

export function updateUnit(unitId: string, fields: UnitFields): Promise<Unit> {
  return callApi(unitEndpoints.updateUnit, { params: { unitId }, body: fields });
}

export function deleteUnit(unitId: string): Promise<void> {
  return callApi(unitEndpoints.deleteUnit, { params: { unitId } });
}
