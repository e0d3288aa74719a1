import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { routes } from '../../src/api/v1';
import { setUpBackend } from '../support/testBackend';
import { getRouteName, PERMITTED_CASES, ROUTE_TABLE } from './routeTable';
import { Fixtures } from './support/fixtures';
import { sendRequest } from './support/requests';

setUpBackend();

const READ_CASES = PERMITTED_CASES.filter(([route]) => route.startsWith('GET'));
const OWN_ACCOUNT_ROUTES = Object.keys(ROUTE_TABLE).filter((route) =>
  /^(POST|PUT|DELETE) \/(me|favourites|auth\/sign-out)\b/.test(route),
);
const WRITE_CASES = PERMITTED_CASES.filter(
  ([route]) => !route.startsWith('GET') && !OWN_ACCOUNT_ROUTES.includes(route),
);
const OUTSIDER_READ_CASES = READ_CASES.filter(([, requester]) =>
  /^(other|outOfScope)/.test(requester),
);

it('has exactly one table entry for each route', () => {
  const routeNames = routes.map((route) => getRouteName(route.endpoint));

  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(routeNames.sort());
});

describe('reads', () => {
  const fixtures = new Fixtures();
  afterAll(() => fixtures.closeControllers());

  it.each(READ_CASES)('%s as %s returns %i', async (route, requester, expectedStatus) => {
    const response = await sendRequest(fixtures, route, requester);

    expect(response.status, response.text).toBe(expectedStatus);
  });

  it.each(OUTSIDER_READ_CASES)(
    '%s as %s returns nothing about the site',
    async (route, requester) => {
      const { orgId, ...siteValues } = (await fixtures.getSite('target')).values;

      const response = await sendRequest(fixtures, route, requester);

      expect(
        Object.entries(siteValues).filter(([, value]) => response.text.includes(value)),
      ).toEqual([]);
    },
  );
});

// These writes affect only the requester, so a route's requesters share fixtures.
describe.each(OWN_ACCOUNT_ROUTES)('writes to the own account: %s', (accountRoute) => {
  const fixtures = new Fixtures();
  beforeAll(() => fixtures.createAllSites());
  afterAll(() => fixtures.closeControllers());

  it.each(PERMITTED_CASES.filter(([route]) => route === accountRoute))(
    '%s as %s returns %i',
    async (route, requester, expectedStatus) => {
      const response = await sendRequest(fixtures, route, requester);

      expect(response.status, response.text).toBe(expectedStatus);
    },
  );
});

describe('other writes', () => {
  it.each(WRITE_CASES)('%s as %s returns %i', async (route, requester, expectedStatus) => {
    const fixtures = new Fixtures();
    onTestFinished(() => fixtures.closeControllers());

    const response = await sendRequest(fixtures, route, requester);

    expect(response.status, response.text).toBe(expectedStatus);
  });
});
