import { ACCOUNT_ROUTES } from './accounts';
import { DEVICE_ROUTES } from './devices';
import { INTERCOM_ROUTES } from './intercom';
import { LOG_ROUTES } from './logs';
import { PEOPLE_ROUTES } from './people';
import { SITE_ROUTES } from './sites';
import type { Requester, RouteTable } from './statuses';

/** A valid request for every route, and the status that each requester gets for it. */
export const ROUTE_TABLE: RouteTable = {
  ...ACCOUNT_ROUTES,
  ...DEVICE_ROUTES,
  ...INTERCOM_ROUTES,
  ...LOG_ROUTES,
  ...PEOPLE_ROUTES,
  ...SITE_ROUTES,
};

const CASES = Object.entries(ROUTE_TABLE).flatMap(([route, { statuses }]) =>
  Object.entries(statuses).map(
    ([requester, status]) => [route, requester as Requester, status] as const,
  ),
);

export const PERMITTED_CASES = CASES.filter(([, , status]) => status < 400);
export const REFUSED_CASES = CASES.filter(([, , status]) => status >= 400);

export function getRouteName({ method, path }: { method: string; path: string }) {
  return `${method.toUpperCase()} ${path}`;
}
