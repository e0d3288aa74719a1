import { errorEnvelopeSchema, MAX_PAGE_SIZE, type Page } from '@foyer/contract/common';
import {
  API_PREFIX,
  SERVER_TIME_HEADER,
  type Endpoint,
  type RequestInput,
  type ResponseBody,
} from '@foyer/contract/endpoint';
import { REQUEST_TIMEOUT_MS } from '@foyer/contract/timing';
import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import { getServices } from '../services';
import { setServerTime } from '../utils/serverClock';
import { ApiError, createConnectionError, createTimeoutError } from './ApiError';

export interface Credentials {
  token: string;
  /** Called when the backend rejects `token`. */
  onRevoked(): void;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  validateStatus: () => true,
});

let currentCredentials: Credentials | null = null;

export function setCredentials(credentials: Credentials | null): void {
  currentCredentials = credentials;
}

export function getAuthHeaders(): Record<string, string> {
  return currentCredentials ? { Authorization: `Bearer ${currentCredentials.token}` } : {};
}

function createRequestConfig(
  endpoint: Endpoint,
  { params = {}, query, body }: RequestParts,
): AxiosRequestConfig {
  const { apiUrl, mediaUrl } = getServices().config;
  return {
    method: endpoint.method,
    baseURL: `${endpoint.path.startsWith('/media/') ? mediaUrl : apiUrl}${API_PREFIX}`,
    url: endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
      encodeURIComponent(String(params[name])),
    ),
    params: query,
    data: body,
    headers: getAuthHeaders(),
  };
}

/** For responses that native code downloads, such as images and exports. */
export function getEndpointUrl<E extends Endpoint>(endpoint: E, input: RequestInput<E>): string {
  return httpClient.getUri(createRequestConfig(endpoint, input as RequestParts));
}

/** Sends a request and validates its response against `endpoint`. */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<ResponseBody<E>> {
  const credentials = currentCredentials;
  const response = await httpClient
    .request({ ...createRequestConfig(endpoint, input as RequestParts), timeout: timeoutMs })
    .catch((error: AxiosError) => {
      throw error.code === AxiosError.ETIMEDOUT ? createTimeoutError() : createConnectionError();
    });

  const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
  if (serverTime) setServerTime(serverTime);
  if (response.status < 300) return endpoint.response?.parse(response.data) as ResponseBody<E>;

  const error = errorEnvelopeSchema.safeParse(response.data).data?.error;
  if (!error) {
    throw new ApiError('unavailable', 'Foyer is unavailable right now. Try again shortly.');
  }
  if (error.code === 'unauthenticated' && credentials === currentCredentials) {
    credentials?.onRevoked();
  }
  throw new ApiError(error.code, error.message, error.details);
}

/** For lists that are searched on the phone, and so must be complete. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
