import type { Route } from '../route';

export const pinRoutes: Route[] = [];
