import { assertBodyMatches, type RelayApi } from './relayApi';

export function createDahuaApi(output: number): RelayApi {
  return {
    supportsPulseSeconds: false,
    checkRequest: {
      path: '/cgi-bin/magicBox.cgi?action=getSystemInfo',
      assertSuccess: (body) => assertBodyMatches(body, /^\w+=/),
    },
    createPulseRequest: () => ({
      path: `/cgi-bin/accessControl.cgi?action=openDoor&channel=${output}&UserID=101&Type=Remote`,
      assertSuccess: (body) => assertBodyMatches(body, /^OK$/i),
    }),
  };
}
