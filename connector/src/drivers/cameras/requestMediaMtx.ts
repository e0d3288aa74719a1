export const MEDIAMTX_ADDRESS = '127.0.0.1';

/** Exceeds the 10 s that MediaMTX waits for a source to start. */
const REQUEST_TIMEOUT_MS = 12_000;

interface MediaMtxResponse {
  status: number;
  headers: Headers;
  body: string;
}

/** Resolves for 2xx and 404. Errors omit the response body, which can quote a source's URL. */
export async function requestMediaMtx(
  port: number,
  path: string,
  init: RequestInit = {},
): Promise<MediaMtxResponse> {
  const response = await fetch(`http://${MEDIAMTX_ADDRESS}:${port}${path}`, {
    ...init,
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new Error(`no response from MediaMTX on port ${port}`, { cause });
  });
  const { ok, status, headers } = response;
  const body = await response.text();
  if (!ok && status !== 404) throw new Error(`MediaMTX responded with HTTP ${status}`);
  return { status, headers, body };
}
