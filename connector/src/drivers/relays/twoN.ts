import { z } from 'zod';
import { parseJsonBody, type RelayApi } from './relayApi';

const responseSchema = z.object({
  success: z.boolean(),
  error: z.object({ code: z.int() }).optional(),
});

const capabilitiesSchema = z.object({
  result: z.object({
    switches: z.array(z.object({ switch: z.int(), mode: z.string().optional() })),
  }),
});

function assertSuccess(body: string): void {
  const { success, error } = parseJsonBody(body, responseSchema);
  if (!success) throw new Error(`the device reported error code ${error?.code}`);
}

export function createTwoNApi(output: number): RelayApi {
  return {
    supportsPulseSeconds: false,
    // `trigger` toggles a bistable switch, which would leave the door unlocked.
    requiresCheckBeforePulse: true,
    checkRequest: {
      path: `/api/switch/caps?switch=${output}`,
      assertSuccess(body) {
        assertSuccess(body);
        const { switches } = parseJsonBody(body, capabilitiesSchema).result;
        if (switches.find((entry) => entry.switch === output)?.mode !== 'monostable') {
          throw new Error(`switch ${output} must be enabled and monostable`);
        }
      },
    },
    createPulseRequest: () => ({
      path: `/api/switch/ctrl?switch=${output}&action=trigger`,
      assertSuccess,
    }),
  };
}
