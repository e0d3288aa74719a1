import { callEndpoints } from '@foyer/contract/calls';
import { getVisibleCall, serializeCall } from '../../services/calls/callRows';
import { listCalls, listLiveCalls } from '../../services/calls/history';
import { readCallSnapshot } from '../../services/calls/snapshots';
import { defineRoute, type Route } from '../route';

export const callRoutes: Route[] = [
  defineRoute(callEndpoints.listCalls, ({ context, auth, query }) =>
    listCalls(context, auth, query),
  ),
  defineRoute(callEndpoints.listLiveCalls, async ({ context, auth }) => {
    const calls = await listLiveCalls(context, auth);
    return { items: calls.map((call) => serializeCall(call, auth)), nextCursor: null };
  }),
  defineRoute(callEndpoints.getCall, async ({ context, auth, params }) =>
    serializeCall(await getVisibleCall(context, auth, params.callId), auth),
  ),
  defineRoute(callEndpoints.getCallSnapshot, async ({ context, auth, params, query, response }) => {
    const image = await readCallSnapshot(context, auth, params.callId, query.size);
    response.type('jpeg').send(image);
  }),
];
