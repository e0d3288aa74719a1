import { routes } from '../../../src/api/v1';
import { getRouteName } from '../routeTable';
import { getRequestTemplate } from './requests';

function listSchemaFields(schema, field: string) {
  // The first alternative of a nullable field is its type.
  const { type, format, properties = {}, items } = schema.anyOf?.[0] ?? schema;
  const children = Object.entries(items ? { 0: items } : properties);
  return [
    { field, type, format },
    ...children.flatMap(([key, child]) => listSchemaFields(child, `${field}.${key}`)),
  ];
}

/** Lists every field that the contract declares for `route`, so that a new field needs no table entry. */
export function listFields(route: string): { field: string; type: string; format?: string }[] {
  const { endpoint } = routes.find((candidate) => getRouteName(candidate.endpoint) === route);
  return ['params', 'query', 'body']
    .filter((part) => endpoint[part])
    .flatMap((part) =>
      listSchemaFields(endpoint[part].toJSONSchema({ io: 'input' }), part).slice(1),
    );
}

function listIdPlaceholders(value: unknown, field: string) {
  if (typeof value === 'object') {
    return Object.entries(value).flatMap(([key, child]) =>
      listIdPlaceholders(child, `${field}.${key}`),
    );
  }
  const valueName = String(value).match(/^:(\w+Id)$/)?.[1];
  return valueName ? [{ field, valueName }] : [];
}

/** Lists the query and body fields that reference a record, each with the name of its fixture value. */
export function listIdFields(route: string): { field: string; valueName: string }[] {
  const queryFields = listFields(route)
    .filter(({ field }) => /^query\.\w+Id$/.test(field))
    .map(({ field }) => ({ field, valueName: field.replace('query.', '') }));
  return [...queryFields, ...listIdPlaceholders(getRequestTemplate(route).body, 'body')];
}
