import { describe, expect, it } from 'vitest';
import { setUpBackend } from '../support/testBackend';
import { PERMITTED_CASES, REFUSED_CASES } from './routeTable';
import { listIdFields } from './support/fields';
import { setUpSharedFixtures } from './support/sharedFixtures';

setUpBackend();
const { fixtures, sendObservedRequest } = setUpSharedFixtures();

const UNLOCK_ROUTE = 'POST /entrances/:entranceId/unlock';
const PERSON_ROUTES = ['POST /people', 'PATCH /people/:personId'];

function isDeniedUnlock([route, , status]) {
  return route === UNLOCK_ROUTE && status === 403;
}

describe('a requester without access', () => {
  it.each(REFUSED_CASES.filter((testCase) => !isDeniedUnlock(testCase)))(
    '%s as %s returns %i and changes nothing',
    async (route, requester, status) => {
      expect(await sendObservedRequest(route, requester)).toMatchObject({ status, changes: [] });
    },
  );

  it.each(REFUSED_CASES.filter(isDeniedUnlock))(
    '%s as %s returns %i and only logs the denial',
    async (route, requester, status) => {
      expect(await sendObservedRequest(route, requester)).toMatchObject({
        status,
        changes: ['access_events'],
      });
    },
  );
});

describe('an id in a body or a query', () => {
  const cases = PERMITTED_CASES.filter(
    ([route, requester]) =>
      route !== UNLOCK_ROUTE && /^(admin|operator|engineer|resident)$/.test(requester),
  ).flatMap(([route, requester]) =>
    listIdFields(route).map(({ field, valueName }) => [route, requester, field, valueName]),
  );

  it.each(cases)(
    "%s as %s returns 404 for another organisation's %s",
    async (route, requester, field, valueName) => {
      const { values } = await fixtures.getSite('otherOrganisation');

      const result = await sendObservedRequest(route, requester, { [field]: values[valueName] });

      expect(result).toMatchObject({ status: 404, changes: [] });
    },
  );

  it.each(
    cases.filter(([, requester, , valueName]) => requester !== 'admin' && valueName !== 'orgId'),
  )('%s as %s returns 404 for an out-of-scope %s', async (route, requester, field, valueName) => {
    const { values } = await fixtures.getSite('outOfScope');

    const result = await sendObservedRequest(route, requester, { [field]: values[valueName] });

    expect(result).toMatchObject({ status: 404, changes: [] });
  });

  it.each(PERSON_ROUTES)(
    "%s returns 404 for another organisation's site in scopeSiteIds",
    async (route) => {
      const { values } = await fixtures.getSite('otherOrganisation');

      const result = await sendObservedRequest(route, 'admin', {
        'body.role': 'operator',
        'body.scopeSiteIds': [values.siteId],
      });

      expect(result).toMatchObject({ status: 404, changes: [] });
    },
  );

  it("refuses an unlock whose body.entranceId differs from the path's", async () => {
    const { values } = await fixtures.getSite('otherOrganisation');

    const result = await sendObservedRequest(UNLOCK_ROUTE, 'admin', {
      'body.entranceId': values.entranceId,
    });

    expect(result).toEqual({ status: 422, fields: ['entranceId'], changes: [] });
  });
});

describe.each(PERSON_ROUTES)('%s as operator', (route) => {
  it.each(['admin', 'operator', 'engineer'])('returns 403 for the role %s', async (role) => {
    const result = await sendObservedRequest(route, 'operator', { 'body.role': role });

    expect(result).toMatchObject({ status: 403, changes: [] });
  });
});
