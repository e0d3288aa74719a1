import type { Route } from '../route';

export const logRoutes: Route[] = [];
