import { entranceSettingsEndpoints } from '@foyer/contract/entranceSettings';
import { siteEndpoints } from '@foyer/contract/sites';
import { unitEndpoints } from '@foyer/contract/units';
import {
  getSiteTree,
  listBuildingGroups,
  listBuildings,
  listEntranceGroups,
  listSites,
  listUnits,
} from '../../services/sites/lists';
import {
  createBuildingGroup,
  deleteBuildingGroup,
  updateBuildingGroup,
} from '../../services/sites/buildingGroups';
import { createSite, deleteSite, updateSite } from '../../services/sites/sites';
import { createBuilding, deleteBuilding, updateBuilding } from '../../services/sites/buildings';
import { createEntrance, deleteEntrance, updateEntrance } from '../../services/sites/entrances';
import {
  createEntranceGroup,
  deleteEntranceGroup,
  updateEntranceGroup,
} from '../../services/sites/entranceGroups';
import { createUnit, deleteUnit, updateUnit } from '../../services/sites/units';
import { listTimezones } from '../../services/sites/timezones';
import { defineRoute, type Route } from '../route';

export const siteRoutes: Route[] = [
  defineRoute(siteEndpoints.getSiteTree, ({ auth, query }) => getSiteTree(auth, query.orgId)),
  defineRoute(siteEndpoints.listBuildingGroups, ({ auth, query }) =>
    listBuildingGroups(auth, query),
  ),
  defineRoute(siteEndpoints.listSites, ({ auth, query }) => listSites(auth, query)),
  defineRoute(siteEndpoints.listBuildings, ({ auth, query }) => listBuildings(auth, query)),
  defineRoute(siteEndpoints.listEntranceGroups, ({ auth, query }) =>
    listEntranceGroups(auth, query),
  ),
  defineRoute(unitEndpoints.listUnits, ({ auth, query }) => listUnits(auth, query)),
  defineRoute(siteEndpoints.listTimezones, async ({ context }) => ({
    items: await listTimezones(context),
    nextCursor: null,
  })),

  defineRoute(siteEndpoints.createBuildingGroup, ({ context, auth, body }) =>
    createBuildingGroup(context, auth, body),
  ),
  defineRoute(siteEndpoints.updateBuildingGroup, ({ context, auth, params, body }) =>
    updateBuildingGroup(context, auth, params.buildingGroupId, body),
  ),
  defineRoute(siteEndpoints.deleteBuildingGroup, ({ context, auth, params }) =>
    deleteBuildingGroup(context, auth, params.buildingGroupId),
  ),

  defineRoute(siteEndpoints.createSite, ({ context, auth, body }) =>
    createSite(context, auth, body),
  ),
  defineRoute(siteEndpoints.updateSite, ({ context, auth, params, body }) =>
    updateSite(context, auth, params.siteId, body),
  ),
  defineRoute(siteEndpoints.deleteSite, ({ context, auth, params }) =>
    deleteSite(context, auth, params.siteId),
  ),

  defineRoute(siteEndpoints.createBuilding, ({ context, auth, body }) =>
    createBuilding(context, auth, body),
  ),
  defineRoute(siteEndpoints.updateBuilding, ({ context, auth, params, body }) =>
    updateBuilding(context, auth, params.buildingId, body),
  ),
  defineRoute(siteEndpoints.deleteBuilding, ({ context, auth, params }) =>
    deleteBuilding(context, auth, params.buildingId),
  ),

  defineRoute(entranceSettingsEndpoints.createEntrance, ({ context, auth, body }) =>
    createEntrance(context, auth, body),
  ),
  defineRoute(entranceSettingsEndpoints.updateEntrance, ({ context, auth, params, body }) =>
    updateEntrance(context, auth, params.entranceId, body),
  ),
  defineRoute(entranceSettingsEndpoints.deleteEntrance, ({ context, auth, params }) =>
    deleteEntrance(context, auth, params.entranceId),
  ),

  defineRoute(siteEndpoints.createEntranceGroup, ({ context, auth, body }) =>
    createEntranceGroup(context, auth, body),
  ),
  defineRoute(siteEndpoints.updateEntranceGroup, ({ context, auth, params, body }) =>
    updateEntranceGroup(context, auth, params.entranceGroupId, body),
  ),
  defineRoute(siteEndpoints.deleteEntranceGroup, ({ context, auth, params }) =>
    deleteEntranceGroup(context, auth, params.entranceGroupId),
  ),

  defineRoute(unitEndpoints.createUnit, ({ context, auth, body }) =>
    createUnit(context, auth, body),
  ),
  defineRoute(unitEndpoints.updateUnit, ({ context, auth, params, body }) =>
    updateUnit(context, auth, params.unitId, body),
  ),
  defineRoute(unitEndpoints.deleteUnit, ({ context, auth, params }) =>
    deleteUnit(context, auth, params.unitId),
  ),
];
