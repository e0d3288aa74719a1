import { z } from 'zod';
import { parseJsonBody, type RelayApi } from './relayApi';

const MODE_AUTO_CLOSE = 0;
const LEVEL_NORMALLY_OPEN = 0;

function assertSuccess(body: string): void {
  const { retcode } = parseJsonBody(body, z.object({ retcode: z.int() }));
  if (retcode < 0) throw new Error(`the device reported retcode ${retcode}`);
}

export function createAkuvoxApi(output: number): RelayApi {
  return {
    supportsPulseSeconds: true,
    checkRequest: { path: '/api/relay/status', assertSuccess },
    createPulseRequest: (pulseSeconds) => ({
      method: 'POST',
      path: '/api/relay/trig',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        target: 'relay',
        action: 'trig',
        data: {
          num: output,
          mode: MODE_AUTO_CLOSE,
          level: LEVEL_NORMALLY_OPEN,
          delay: pulseSeconds,
        },
      }),
      assertSuccess,
    }),
  };
}
