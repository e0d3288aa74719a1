/**
 * The first five requesters belong to the addressed site; the resident and the guest may open its
 * entrance. The next three belong to another site, and `otherAdmin` to another organisation.
 */
const DENIAL_STATUSES = {
  admin: 403,
  operator: 403,
  engineer: 403,
  resident: 403,
  guest: 403,
  otherResident: 403,
  outOfScopeOperator: 403,
  outOfScopeEngineer: 403,
  otherAdmin: 404,
  signedOut: 401,
};

export type Requester = keyof typeof DENIAL_STATUSES;
type Statuses = Record<Requester, number>;

/** A string such as `:siteId` is a placeholder for that value of the site's fixtures. */
export interface RouteEntry {
  statuses: Statuses;
  /** By default, each path parameter is the placeholder of the same name. */
  params?: object;
  query?: object;
  /** Includes every nested object and list, so that their fields can be replaced. */
  body?: object;
}

export type RouteTable = Record<string, RouteEntry>;

export function expectForEveryone(status: number) {
  return Object.fromEntries(Object.keys(DENIAL_STATUSES).map((name) => [name, status])) as Statuses;
}

export function allowSignedIn(status: number) {
  return { ...expectForEveryone(status), signedOut: 401 };
}

/** The record is hidden from everyone else, whatever their role. */
export function allowOnly(status: number, ...requesters: Requester[]) {
  return { ...allowSignedIn(404), ...Object.fromEntries(requesters.map((name) => [name, status])) };
}

export function allowAdmin(status: number) {
  return { ...DENIAL_STATUSES, admin: status };
}

export function allowAdminAndOperator(status: number, outOfScopeStatus = 404) {
  return { ...allowAdmin(status), operator: status, outOfScopeOperator: outOfScopeStatus };
}

export function allowAdminAndEngineer(status: number, outOfScopeStatus = 404) {
  return { ...allowAdmin(status), engineer: status, outOfScopeEngineer: outOfScopeStatus };
}

export function allowStaff(status: number, outOfScopeStatus = 404) {
  return {
    ...allowAdminAndOperator(status, outOfScopeStatus),
    engineer: status,
    outOfScopeEngineer: outOfScopeStatus,
  };
}

export function allowResident(status: number, otherResidentStatus = 404) {
  return { ...DENIAL_STATUSES, resident: status, otherResident: otherResidentStatus };
}
