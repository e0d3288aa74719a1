import { DigestClient } from 'digest-fetch';
import type { HttpDevice } from './config';
import { sendHttpRequest, type HttpRequest, type HttpResponse } from './sendHttpRequest';

export const DEVICE_TIMEOUT_MS = 5_000;

export interface DeviceRequest extends Pick<HttpRequest, 'method' | 'headers' | 'body'> {
  /** Resolved against the device's `url`. */
  path: string;
}

async function sendAuthenticatedRequest(
  device: HttpDevice,
  { path, ...request }: DeviceRequest,
  signal: AbortSignal,
): Promise<HttpResponse> {
  const { username, password, authentication, certificate } = device;
  const url = new URL(path, device.url);
  // DigestClient mutates `headers`.
  const options = { ...request, headers: { ...request.headers }, certificate, signal };
  if (password === undefined) return sendHttpRequest(url, options);
  if (authentication === 'basic') {
    options.headers.Authorization = `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
    return sendHttpRequest(url, options);
  }

  const response = await sendHttpRequest(url, options);
  // Only a 401 proves that the device did not execute the request, and permits a second one.
  if (response.status !== 401) return response;
  const challenge = response.headers['www-authenticate']?.find((value) => /^digest /i.test(value));
  if (!challenge) throw new Error('the device does not offer digest authentication');
  // DigestClient uses MD5 unless it is given the challenge's algorithm.
  const algorithm = DigestClient.parse(challenge, 'algorithm');
  const client = new DigestClient(username, password, { algorithm });
  client.parseAuth(challenge);
  return sendHttpRequest(url, client.addAuth(url.href, options));
}

/** Returns the body of a 2xx response. Its errors contain no address and no credentials. */
export async function requestDevice(
  device: HttpDevice,
  request: DeviceRequest,
  signal = AbortSignal.timeout(DEVICE_TIMEOUT_MS),
): Promise<Buffer> {
  const { status, body } = await sendAuthenticatedRequest(device, request, signal);
  if (status === 401) throw new Error('the device rejected the username or password (HTTP 401)');
  if (status < 200 || status > 299) throw new Error(`the device responded with HTTP ${status}`);
  return body;
}
