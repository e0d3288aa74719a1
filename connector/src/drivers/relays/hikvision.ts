import { assertBodyMatches, type RelayApi } from './relayApi';

export function createHikvisionApi(output: number): RelayApi {
  return {
    supportsPulseSeconds: false,
    checkRequest: {
      path: '/ISAPI/AccessControl/RemoteControl/door/capabilities',
      assertSuccess: (body) => assertBodyMatches(body, /<RemoteControlDoor/),
    },
    createPulseRequest: () => ({
      method: 'PUT',
      path: `/ISAPI/AccessControl/RemoteControl/door/${output}`,
      headers: { 'Content-Type': 'application/xml' },
      body: '<RemoteControlDoor><cmd>open</cmd></RemoteControlDoor>',
      assertSuccess: (body) => assertBodyMatches(body, /<statusCode>1<\/statusCode>/),
    }),
  };
}
