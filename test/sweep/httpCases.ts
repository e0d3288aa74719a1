import { MAX_PAGE_SIZE } from '@foyer/contract/common';
import { PERMITTED_CASES } from '../../backend/tests/authorization/routeTable';
import { sendRequest } from '../../backend/tests/authorization/support/requests';
import { getRowId } from '../../bench/support/largeDataset';

// The route table addresses the fixtures' records. These variants address the data set's, which have a history.
const datasetId = getRowId(0);
const searches = {
  'common search': { 'query.search': 'ma' },
  'no match': { 'query.search': 'xqzv' },
};
const oneSite = { 'one site': { 'query.siteId': datasetId } };
const largestPage = { 'largest page': { 'query.limit': MAX_PAGE_SIZE } };

const VARIANTS = {
  'GET /entrances': largestPage,
  'GET /calls': { 'no match': { 'query.outcome': 'declined' } },
  'GET /people': searches,
  'GET /pins': searches,
  'GET /guest-invites': searches,
  'GET /units': { ...oneSite, ...largestPage },
  'GET /cameras': largestPage,
  'GET /devices': largestPage,
  'GET /devices/:controllerId/events': { 'full page': { 'params.controllerId': datasetId } },
  'GET /logs/captures': { 'one entrance': { 'query.entranceId': datasetId } },
  'GET /logs/audit': { 'no match': { 'query.subjectType': 'camera' } },
  'GET /logs/audit/count': { 'no match': { 'query.subjectType': 'camera' } },
};

/** Every route that `role` may use. Reads come first, so that no write has changed their fixtures. */
export function listHttpCases(role) {
  return PERMITTED_CASES.filter(([, requester]) => requester === role)
    .toSorted(([first], [second]) => second.startsWith('GET') - first.startsWith('GET'))
    .flatMap(([route, , expectedStatus]) =>
      Object.entries({ '': {}, ...VARIANTS[route] }).map(([variant, overrides]) => ({
        name: variant ? `${route}, ${variant}` : route,
        async sendRequest({ fixtures }) {
          const response = await sendRequest(fixtures, route, role, overrides);
          return response.status === expectedStatus ? null : `${response.status} ${response.text}`;
        },
      })),
    );
}
