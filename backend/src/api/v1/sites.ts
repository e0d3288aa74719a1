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
];
