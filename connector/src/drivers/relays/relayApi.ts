import type { z } from 'zod';
import type { DeviceRequest } from '../http/requestDevice';

export interface RelayRequest extends DeviceRequest {
  /** Throws unless the body of a 2xx response reports success. Errors never quote the body. */
  assertSuccess(body: string): void;
}

/** One vendor's HTTP API for one output. */
export interface RelayApi {
  supportsPulseSeconds: boolean;
  /** True where only `checkRequest` can confirm that the device will end the pulse. */
  requiresCheckBeforePulse?: boolean;
  checkRequest: RelayRequest;
  createPulseRequest(pulseSeconds: number): RelayRequest;
}

const UNCONFIRMED_MESSAGE = 'the response from the device does not report success';

export function parseJsonBody<Body>(body: string, schema: z.ZodType<Body>): Body {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    throw new Error(UNCONFIRMED_MESSAGE);
  }
}

export function assertBodyMatches(body: string, pattern: RegExp): void {
  if (!pattern.test(body.trim())) throw new Error(UNCONFIRMED_MESSAGE);
}
