import { z } from 'zod';
import { parseJsonBody, type RelayApi } from './relayApi';

/** The RPC API of Shelly's second and later generations. */
export function createShellyApi(output: number): RelayApi {
  return {
    supportsPulseSeconds: true,
    checkRequest: {
      path: `/rpc/Switch.GetStatus?id=${output}`,
      assertSuccess: (body) => parseJsonBody(body, z.object({ output: z.boolean() })),
    },
    createPulseRequest: (pulseSeconds) => ({
      path: `/rpc/Switch.Set?id=${output}&on=true&toggle_after=${pulseSeconds}`,
      assertSuccess: (body) => parseJsonBody(body, z.object({ was_on: z.boolean() })),
    }),
  };
}
