import type { UrlRelayConfig } from './config';
import { assertBodyMatches, type RelayApi } from './relayApi';

export function createUrlTemplateApi({
  pulsePath,
  successPattern,
  checkPath,
}: UrlRelayConfig): RelayApi {
  return {
    supportsPulseSeconds: pulsePath.includes('{'),
    // The format of this response is unknown, so only its status is checked.
    checkRequest: { path: checkPath, assertSuccess: () => undefined },
    createPulseRequest: (pulseSeconds) => ({
      path: pulsePath
        .replaceAll('{seconds}', String(pulseSeconds))
        .replaceAll('{milliseconds}', String(pulseSeconds * 1000)),
      assertSuccess: (body) => assertBodyMatches(body, successPattern),
    }),
  };
}
