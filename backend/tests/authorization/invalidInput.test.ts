import { describe, expect, it } from 'vitest';
import { setUpBackend } from '../support/testBackend';
import { PERMITTED_CASES, ROUTE_TABLE } from './routeTable';
import { listFields } from './support/fields';
import { EXTREME_CURSORS, listInvalidValues } from './support/invalidValues';
import { sendRequest } from './support/requests';
import { setUpSharedFixtures } from './support/sharedFixtures';

setUpBackend();
const { fixtures, sendObservedRequest } = setUpSharedFixtures();

const ROUTES = Object.keys(ROUTE_TABLE);

const FIELD_CASES = ROUTES.flatMap((route) =>
  listFields(route).flatMap((definition) =>
    listInvalidValues(definition).map(([description, value]) => [
      route,
      description,
      definition.field,
      value,
    ]),
  ),
);

/** Returns a requester who may use the route, so that only the input is wrong. */
function getRequester(route) {
  return PERMITTED_CASES.find(([permittedRoute]) => permittedRoute === route)?.[1] ?? 'signedOut';
}

function sendInvalidRequest(route, overrides) {
  return sendObservedRequest(route, getRequester(route), overrides);
}

it.each(FIELD_CASES)(
  '%s with %s in %s returns 422 and names the field',
  async (route, _description, field, value) => {
    const result = await sendInvalidRequest(route, { [field]: value });

    expect(result).toEqual({
      status: 422,
      fields: expect.arrayContaining([field.replace(/^\w+\./, '')]),
      changes: [],
    });
  },
);

describe.each(ROUTES.filter((route) => ROUTE_TABLE[route].body))('%s', (route) => {
  it.each([
    [400, 'malformed JSON', '{"name":'],
    [400, 'a null body', 'null'],
    [422, 'a list as the body', '[]'],
  ])('returns %i for %s', async (status, _description, body) => {
    expect(await sendInvalidRequest(route, { body })).toMatchObject({ status, changes: [] });
  });
});

it.each(ROUTES.filter((route) => listFields(route).some(({ field }) => field === 'query.cursor')))(
  '%s returns no server error for a cursor with out-of-range keys',
  async (route) => {
    const responses = await Promise.all(
      EXTREME_CURSORS.map((cursor) =>
        sendRequest(fixtures, route, getRequester(route), { 'query.cursor': cursor }),
      ),
    );

    expect(responses.map((response) => response.status)).not.toContain(500);
  },
);
