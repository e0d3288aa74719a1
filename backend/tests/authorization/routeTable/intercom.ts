import { allowOnly, allowSignedIn, type RouteTable } from './statuses';

const CALL_VIEWERS = ['admin', 'operator', 'resident'] as const;
const ENTRANCE_USERS = ['admin', 'operator', 'resident', 'guest'] as const;

export const INTERCOM_ROUTES: RouteTable = {
  'GET /entrances': { statuses: allowSignedIn(200) },
  'GET /entrances/:entranceId': { statuses: allowOnly(200, ...ENTRANCE_USERS, 'engineer') },
  'POST /entrances/:entranceId/unlock': {
    statuses: {
      ...allowSignedIn(403),
      admin: 200,
      operator: 200,
      resident: 200,
      guest: 200,
      otherAdmin: 404,
    },
    body: {
      entranceId: ':entranceId',
      requestId: '5b0c8f0e-3a52-4c7e-9d51-0e6f2a7b9c14',
      location: { lat: 51.5, lng: 0, accuracyM: 10 },
    },
  },
  'GET /favourites': { statuses: allowSignedIn(200) },
  'PUT /favourites/:entranceId': { statuses: allowOnly(204, ...ENTRANCE_USERS) },
  // It removes only the requester's own favourite, and succeeds if there is none.
  'DELETE /favourites/:entranceId': { statuses: allowSignedIn(204) },

  'GET /calls': { statuses: allowSignedIn(200) },
  'GET /calls/live': { statuses: allowSignedIn(200) },
  'GET /calls/:callId': { statuses: allowOnly(200, ...CALL_VIEWERS) },
  'GET /calls/:callId/snapshot': { statuses: allowOnly(200, ...CALL_VIEWERS) },

  'GET /media/ice-servers': { statuses: allowSignedIn(200) },
  'POST /media/calls/:callId': { statuses: allowOnly(201, ...CALL_VIEWERS), body: { sdp: 'v=0' } },
  'PATCH /media/sessions/:mediaSessionId': {
    statuses: allowOnly(204, 'resident'),
    body: { candidates: [{ candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 }] },
  },
  'DELETE /media/sessions/:mediaSessionId': { statuses: allowOnly(204, 'resident') },
};
