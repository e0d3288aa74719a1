import {
  SERVER_TIME_HEADER,
  type Endpoint,
  type ParsedRequest,
  type ResponseBody,
} from '@foyer/contract/endpoint';
import { json, Router, type Request, type RequestHandler, type Response } from 'express';
import type { AppContext } from '../context';
import { parseInput } from '../core/errors';
import { DEFAULT_MAX_BODY_BYTES } from '../core/limits';
import { createAuthenticator } from '../middleware/authentication';
import type { Auth } from '../services/auth/sessions';

type HandlerInput<E extends Endpoint> = ParsedRequest<E> & {
  context: AppContext;
  auth: E extends { isPublic: true } ? undefined : Auth;
  request: Request;
  /** The handler of an endpoint with `contentType` writes the body itself. */
  response: Response;
};

export interface Route {
  endpoint: Endpoint;
  createHandler(context: AppContext): RequestHandler;
}

export function getSuccessStatus({ status, response, contentType }: Endpoint): number {
  return status ?? (response || contentType ? 200 : 204);
}

/** Binds a handler to an endpoint. The handler receives validated input and returns the body. */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handleRequest: (input: HandlerInput<E>) => Promise<ResponseBody<E>> | ResponseBody<E>,
): Route {
  return {
    endpoint,
    createHandler: (context) => async (request, response) => {
      const input = {
        context,
        request,
        response,
        auth: response.locals.auth,
        params: endpoint.params && parseInput(endpoint.params, request.params),
        query: endpoint.query && parseInput(endpoint.query, request.query),
        body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
      };
      const responseBody = await handleRequest(input as HandlerInput<E>);
      if (endpoint.contentType) return;
      response.setHeader(SERVER_TIME_HEADER, Date.now());
      response.status(getSuccessStatus(endpoint));
      if (endpoint.response) response.json(responseBody);
      else response.end();
    },
  };
}

export function createRouter(context: AppContext, routes: Route[]): Router {
  const router = Router();
  for (const { endpoint, createHandler } of routes) {
    const middleware: RequestHandler[] = [];
    if (!endpoint.isPublic) middleware.push(createAuthenticator(context));
    if (endpoint.body) {
      middleware.push(json({ limit: endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }));
    }
    router[endpoint.method](endpoint.path, ...middleware, createHandler(context));
  }
  return router;
}
