import type { Route } from '../route';

export const cameraRoutes: Route[] = [];
