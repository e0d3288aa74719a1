import { allowAdmin, allowSignedIn, allowStaff, type RouteTable } from './statuses';

const orgId = ':orgId';
const siteId = ':siteId';
const buildingId = ':buildingId';
const name = 'New name';
const site = { name, timezone: 'Europe/Paris', groupId: ':buildingGroupId' };
const entrance = {
  name,
  buildingId,
  type: 'gate',
  controllerId: ':controllerId',
  relay: 2,
  cameraId: ':cameraId',
};
const entranceGroup = { name, entranceIds: [':entranceId'] };
const unit = { name, dialCode: '99' };

export const SITE_ROUTES: RouteTable = {
  'GET /timezones': { statuses: allowSignedIn(200) },
  'GET /site-tree': { statuses: allowStaff(200, 200), query: { orgId } },

  'GET /building-groups': { statuses: allowStaff(200, 200), query: { orgId } },
  'POST /building-groups': { statuses: allowAdmin(201), body: { name, orgId } },
  'PATCH /building-groups/:buildingGroupId': { statuses: allowAdmin(200), body: { name } },
  'DELETE /building-groups/:buildingGroupId': {
    statuses: allowAdmin(204),
    params: { buildingGroupId: ':emptyBuildingGroupId' },
  },

  'GET /sites': { statuses: allowStaff(200, 200), query: { orgId } },
  'POST /sites': { statuses: allowAdmin(201), body: { ...site, orgId } },
  'PATCH /sites/:siteId': { statuses: allowAdmin(200), body: site },
  'DELETE /sites/:siteId': { statuses: allowAdmin(204), params: { siteId: ':emptySiteId' } },

  'GET /buildings': { statuses: allowStaff(200, 200), query: { orgId } },
  'POST /buildings': { statuses: allowAdmin(201), body: { name, siteId } },
  'PATCH /buildings/:buildingId': { statuses: allowAdmin(200), body: { name } },
  'DELETE /buildings/:buildingId': {
    statuses: allowAdmin(204),
    params: { buildingId: ':emptyBuildingId' },
  },

  'POST /entrances': { statuses: allowAdmin(201), body: entrance },
  'PATCH /entrances/:entranceId': { statuses: allowAdmin(200), body: entrance },
  'DELETE /entrances/:entranceId': {
    statuses: allowAdmin(204),
    params: { entranceId: ':emptyEntranceId' },
  },

  'GET /entrance-groups': { statuses: allowStaff(200, 200), query: { orgId } },
  'POST /entrance-groups': { statuses: allowAdmin(201), body: { ...entranceGroup, siteId } },
  'PATCH /entrance-groups/:entranceGroupId': { statuses: allowAdmin(200), body: entranceGroup },
  'DELETE /entrance-groups/:entranceGroupId': { statuses: allowAdmin(204) },

  'GET /units': { statuses: allowStaff(200, 200), query: { orgId } },
  'POST /units': { statuses: allowAdmin(201), body: { ...unit, buildingId } },
  'PATCH /units/:unitId': { statuses: allowAdmin(200), body: unit },
  'DELETE /units/:unitId': { statuses: allowAdmin(204), params: { unitId: ':emptyUnitId' } },
};
