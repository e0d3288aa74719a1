import { createServer } from 'node:http';
import type { FieldError } from '@foyer/contract/common';
import {
  API_PREFIX,
  SERVER_TIME_HEADER,
  type Endpoint,
  type ParsedRequest,
  type ResponseBody,
} from '@foyer/contract/endpoint';
import express, { Router, type Request, type Response } from 'express';
import { listenOnLoopback } from './listenOnLoopback';

type Responder = (request: object, response: Response) => unknown;

/** An HTTP server with fixed responses. It validates both directions against the contract. */
export class FixtureApiServer {
  readonly httpServer = createServer(
    express()
      .use(express.json({ limit: '10mb' }))
      .use(API_PREFIX, (...args) => this.createRouter()(...args)),
  );
  /** Requests and fixtures that do not match the contract. */
  readonly contractViolations: unknown[] = [];
  private readonly responders = new Map<Endpoint, Responder>();
  private readonly requests: { endpoint: Endpoint; parts: object }[] = [];

  start() {
    return listenOnLoopback(this.httpServer);
  }

  /** `body` may be a function of the request, and may return a promise to delay the response. */
  setResponse<E extends Endpoint>(
    endpoint: E,
    body?: ResponseBody<E> | ((request: ParsedRequest<E>) => unknown),
  ) {
    this.setResponder(endpoint, async (request, response) => {
      const responseBody =
        body instanceof Function ? await body(request as ParsedRequest<E>) : body;
      if (endpoint.contentType) response.type(endpoint.contentType).send(responseBody);
      else if (endpoint.response) {
        response.status(endpoint.status ?? 200).json(endpoint.response.parse(responseBody));
      } else response.status(204).end();
    });
  }

  setError(
    endpoint: Endpoint,
    status: number,
    code: string,
    message: string,
    details: FieldError[] = [],
  ) {
    this.setResponder(endpoint, (_request, response) =>
      response.status(status).json({ error: { code, message, details, requestId: 'fixture' } }),
    );
  }

  /** Gives a test the raw response, for example to drop the connection. */
  setResponder(endpoint: Endpoint, responder: Responder) {
    this.responders.set(endpoint, responder);
  }

  listRequests<E extends Endpoint>(endpoint: E) {
    return this.requests
      .filter((request) => request.endpoint === endpoint)
      .map((request) => request.parts as ParsedRequest<E>);
  }

  private createRouter() {
    const router = Router();
    // Descending order puts a literal path segment before a `:parameter` that would also match it.
    const entries = [...this.responders].sort(([first], [second]) =>
      first.path < second.path ? 1 : -1,
    );
    for (const [endpoint, responder] of entries) {
      router[endpoint.method](endpoint.path, (request, response) =>
        this.handleRequest(endpoint, responder, request, response),
      );
    }
    return router;
  }

  private async handleRequest(
    endpoint: Endpoint,
    responder: Responder,
    request: Request,
    response: Response,
  ) {
    try {
      const parts = {
        params: endpoint.params?.parse({ ...request.params }),
        query: endpoint.query?.parse({ ...request.query }),
        body: endpoint.body?.parse(request.body),
      };
      this.requests.push({ endpoint, parts });
      await responder(parts, response.setHeader(SERVER_TIME_HEADER, Date.now()));
    } catch (error) {
      this.contractViolations.push({ path: endpoint.path, error });
      response.status(500).end();
    }
  }
}
