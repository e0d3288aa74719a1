import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import { errorEnvelopeSchema } from '@foyer/contract/common';
import { API_PREFIX, type Endpoint } from '@foyer/contract/endpoint';
import type { z } from 'zod';
import { getSuccessStatus } from '../../backend/src/api/route';
import { routes } from '../../backend/src/api/v1';

const errorResponse: ResponseConfig = {
  description: 'Error',
  content: describeJson(errorEnvelopeSchema.meta({ id: 'ErrorEnvelope' })),
};

function describeJson(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

function describeSuccess({ response, contentType }: Endpoint): ResponseConfig {
  const content = contentType
    ? { [contentType]: { schema: {} } }
    : response && describeJson(response);
  return { description: 'Success', content };
}

function describeEndpoint(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, isPublic, params, query, body } = endpoint;
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    tags: path.split('/').slice(1, 2),
    security: isPublic ? [] : [{ sessionToken: [] }],
    request: {
      params: params as z.ZodObject | undefined,
      query: query as z.ZodObject | undefined,
      body: body && { required: true, content: describeJson(body) },
    },
    responses: { [getSuccessStatus(endpoint)]: describeSuccess(endpoint), default: errorResponse },
  };
}

/** Describes every contract endpoint that the backend serves. */
export function createOpenApiDocument(): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const { endpoint } of routes) registry.registerPath(describeEndpoint(endpoint));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Foyer API', version: '1' },
    servers: [{ url: API_PREFIX }],
  });
}
