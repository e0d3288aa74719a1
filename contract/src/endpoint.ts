import type { z } from 'zod';

export const API_PREFIX = '/api/v1';

/** Response header with the backend's clock, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** One HTTP operation. The backend's router, the app's client and OpenAPI all derive from it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express path below `API_PREFIX`. */
  path: string;
  summary: string;
  /** A public endpoint requires no bearer token. */
  isPublic?: true;
  /** Success status. The default is 200, or 204 without a response body. */
  status?: 201 | 202;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Overrides the default limit on the request body. */
  maxBodyBytes?: number;
  /** Schema of a JSON response. */
  response?: z.ZodType;
  /** Media type of a response that is not JSON. */
  contentType?: 'image/jpeg' | 'text/csv';
}

export type EndpointTable = Record<string, Endpoint>;

type RequestPart = 'params' | 'query' | 'body';

/** The request as a client writes it. */
export type RequestInput<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.input<E[Part]>;
};

/** The request after validation. */
export type ParsedRequest<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type ResponseBody<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;
