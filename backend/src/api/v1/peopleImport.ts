import type { Route } from '../route';

export const peopleImportRoutes: Route[] = [];
