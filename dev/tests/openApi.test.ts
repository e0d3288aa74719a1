import { describe, expect, it } from 'vitest';
import { routes } from '../../backend/src/api/v1';
import { createOpenApiDocument } from '../openApi/createDocument';

const { paths } = createOpenApiDocument();

describe('the OpenAPI document', () => {
  it('has one operation for each route', () => {
    expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(routes.length);
  });

  it('requires only the body fields that have no default', () => {
    const { content } = paths['/entrances/{entranceId}/unlock'].post.requestBody;

    expect(content['application/json'].schema.required).toEqual(['requestId', 'entranceId']);
  });

  it('describes path and query parameters', () => {
    expect(paths['/calls/{callId}/snapshot'].get.parameters).toMatchObject([
      { in: 'path', name: 'callId', required: true },
      { in: 'query', name: 'size', required: false },
    ]);
  });

  it.each([
    ['/auth/passkey/options', []],
    ['/me/test-ring', [{ sessionToken: [] }]],
  ])('states the authentication of POST %s', (path, expectedSecurity) => {
    expect(paths[path].post.security).toEqual(expectedSecurity);
  });
});
