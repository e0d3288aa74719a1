import { callEndpoints, type Call } from '@foyer/contract/calls';
import { mediaEndpoints } from '@foyer/contract/media';
import { createRingMessage } from '../../../../../backend/src/services/push/messages';
import { buildAnsweredCall, buildCall } from '../../support/callFixtures';
import { api, socketServer } from '../../support/testServers';

/** Serves a call from the test servers, and returns the ring message that the backend sends for it. */
export function serveCall(fields: Partial<Call> = {}) {
  const call = buildCall(fields);
  api.setResponse(callEndpoints.getCall, call);
  api.setResponse(mediaEndpoints.openCallMedia, { id: call.id, sdp: 'v=0 answer' });
  socketServer.setResponse('call:answer', buildAnsweredCall(call));
  return createRingMessage({ ...call, ringDeadline: new Date(call.ringDeadline) });
}
