import type { Route } from '../route';

export const guestInviteRoutes: Route[] = [];
