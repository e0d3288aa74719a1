import { requestAs } from '../../support/testBackend';
import { ROUTE_TABLE } from '../routeTable';
import type { Requester } from '../routeTable/statuses';
import type { Fixtures, SiteKey } from './fixtures';

const MEMBERS_BY_REQUESTER: Record<Exclude<Requester, 'signedOut'>, [SiteKey, string]> = {
  admin: ['target', 'admin'],
  operator: ['target', 'operator'],
  engineer: ['target', 'engineer'],
  resident: ['target', 'resident'],
  guest: ['target', 'guest'],
  otherResident: ['outOfScope', 'resident'],
  outOfScopeOperator: ['outOfScope', 'operator'],
  outOfScopeEngineer: ['outOfScope', 'engineer'],
  otherAdmin: ['otherOrganisation', 'admin'],
};

const PATH_PARAMETER_PATTERN = /:(\w+)/g;

/** Returns the route's valid `params`, `query` and `body`, with placeholders. */
export function getRequestTemplate(route: string) {
  const { params, query, body } = ROUTE_TABLE[route];
  const defaultParams = [...route.matchAll(PATH_PARAMETER_PATTERN)].map(([placeholder, name]) => [
    name,
    placeholder,
  ]);
  return { params: { ...Object.fromEntries(defaultParams), ...params }, query, body };
}

function resolvePlaceholders(template: object, values: Record<string, string>) {
  return JSON.parse(JSON.stringify(template), (_key, value) => {
    if (typeof value !== 'string' || !value.startsWith(':')) return value;
    if (!(value.slice(1) in values)) throw new Error(`No fixture value exists for ${value}`);
    return values[value.slice(1)];
  });
}

function setField(parent, [key, ...childKeys]: string[], value: unknown) {
  if (childKeys.length > 0) setField(parent[key], childKeys, value);
  else parent[key] = value;
}

/** `overrides` replaces fields of the valid request. Its keys are paths such as `body.unitIds.0`. */
export async function sendRequest(
  fixtures: Fixtures,
  route: string,
  requester: Requester,
  overrides: Record<string, unknown> = {},
) {
  const { values } = await fixtures.getSite('target');
  const request = { query: {}, ...resolvePlaceholders(getRequestTemplate(route), values) };
  for (const [field, value] of Object.entries(overrides)) {
    setField(request, field.split('.'), value);
  }

  const [siteKey, role] = MEMBERS_BY_REQUESTER[requester] ?? [];
  const agent = requestAs(siteKey ? (await fixtures.getSite(siteKey)).members[role] : null);
  const [method, pathTemplate] = route.split(' ');
  const path = pathTemplate.replace(PATH_PARAMETER_PATTERN, (_match, name) =>
    encodeURIComponent(request.params[name]),
  );
  return agent[method.toLowerCase()](path).query(request.query).type('json').send(request.body);
}
