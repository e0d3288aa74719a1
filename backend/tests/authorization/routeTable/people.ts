import { DAY_MS, getRelativeTime } from '../../../../test/support/time';
import { IMPORT_FILE } from '../support/fixtures';
import { allowAdmin, allowAdminAndOperator, allowResident, type RouteTable } from './statuses';

const orgId = ':orgId';
// The first item selects the organisation, so a foreign id is also tried in second position.
const entranceIds = [':entranceId', ':entranceId'];
const validTo = getRelativeTime(DAY_MS);
const schedule = [{ weekday: 2, start: '09:00', end: '12:00' }];
const person = {
  name: 'Nina Novak',
  scopeSiteIds: [],
  unitIds: [':unitId'],
  grants: [{ entranceId: ':entranceId', schedule }, { entranceGroupId: ':entranceGroupId' }],
};
const invite = { entranceIds, validFrom: getRelativeTime(0), validTo };
const importFile = { orgId, contentBase64: btoa(IMPORT_FILE) };

export const PEOPLE_ROUTES: RouteTable = {
  'GET /organisations/:orgId': { statuses: allowAdmin(200) },
  'PATCH /organisations/:orgId': { statuses: allowAdmin(200), body: { name: 'New Estates' } },

  'GET /people': { statuses: allowAdminAndOperator(200, 200), query: { orgId } },
  'POST /people': {
    statuses: allowAdminAndOperator(201),
    body: { ...person, orgId, email: ':unusedEmail', role: 'resident' },
  },
  'GET /people/:personId': { statuses: allowAdminAndOperator(200) },
  'PATCH /people/:personId': { statuses: allowAdminAndOperator(200), body: person },
  'DELETE /people/:personId': { statuses: allowAdminAndOperator(204) },
  'POST /people/import/preview': { statuses: allowAdmin(200), body: importFile },
  'POST /people/import': {
    statuses: allowAdmin(200),
    body: { ...importFile, planHash: ':planHash' },
  },

  'GET /pins': { statuses: allowAdminAndOperator(200, 200), query: { orgId } },
  'POST /pins/suggestions': { statuses: allowAdminAndOperator(200, 200), body: { orgId } },
  'POST /pins': {
    statuses: allowAdminAndOperator(201),
    body: { code: '482913', userId: ':userId', entranceIds, schedule },
  },
  'POST /pins/:pinId/revoke': { statuses: allowAdminAndOperator(200) },

  'GET /visitor-pins': { statuses: allowResident(200, 200), query: { orgId } },
  'POST /visitor-pins': {
    statuses: { ...allowResident(201), outOfScopeOperator: 404, outOfScopeEngineer: 404 },
    body: { kind: 'delivery', label: 'Parcel', entranceIds, validTo },
  },
  'POST /visitor-pins/:pinId/revoke': {
    statuses: allowResident(200),
    params: { pinId: ':visitorPinId' },
  },

  'GET /guest-invites': { statuses: allowAdmin(200), query: { orgId } },
  'POST /guest-invites': { statuses: allowAdmin(201), body: { ...invite, email: ':unusedEmail' } },
  'GET /guest-invites/:inviteId': { statuses: allowAdmin(200) },
  'PATCH /guest-invites/:inviteId': { statuses: allowAdmin(200), body: invite },
  'POST /guest-invites/:inviteId/resend': { statuses: allowAdmin(200) },
  'POST /guest-invites/:inviteId/revoke': { statuses: allowAdmin(200) },
};
