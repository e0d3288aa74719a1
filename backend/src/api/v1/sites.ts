import type { Route } from '../route';

export const siteRoutes: Route[] = [];
