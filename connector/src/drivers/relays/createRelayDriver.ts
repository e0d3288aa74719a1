import { requestDevice } from '../http/requestDevice';
import { NoResponseError } from '../http/sendHttpRequest';
import type { RelayDriver } from '../types';
import { createAkuvoxApi } from './akuvox';
import type { RelayConfig } from './config';
import { createDahuaApi } from './dahua';
import { createHikvisionApi } from './hikvision';
import type { RelayApi, RelayRequest } from './relayApi';
import { createShellyApi } from './shelly';
import { createTwoNApi } from './twoN';
import { createUrlTemplateApi } from './urlTemplate';

const VENDOR_API_FACTORIES = {
  '2n': createTwoNApi,
  akuvox: createAkuvoxApi,
  dahua: createDahuaApi,
  hikvision: createHikvisionApi,
  shelly: createShellyApi,
};

function createRelayApi(config: RelayConfig): RelayApi {
  if (config.type === 'url') return createUrlTemplateApi(config);
  return VENDOR_API_FACTORIES[config.type](config.output);
}

export function createRelayDriver(config: RelayConfig): RelayDriver {
  const api = createRelayApi(config);

  async function sendRequest(request: RelayRequest, signal?: AbortSignal): Promise<void> {
    const body = await requestDevice(config, request, signal);
    request.assertSuccess(body.toString());
  }

  return {
    supportsPulseSeconds: api.supportsPulseSeconds,
    checkConnection: () => sendRequest(api.checkRequest),
    async pulseRelay(pulseSeconds, signal) {
      if (api.requiresCheckBeforePulse) await sendRequest(api.checkRequest, signal);
      try {
        await sendRequest(api.createPulseRequest(pulseSeconds), signal);
        return 'pulsed';
      } catch (error) {
        if (error instanceof NoResponseError) return 'unknown';
        throw error;
      }
    },
  };
}
