import {
  allowAdmin,
  allowAdminAndEngineer,
  allowAdminAndOperator,
  allowOnly,
  type RouteTable,
} from './statuses';

const query = { orgId: ':orgId' };

export const DEVICE_ROUTES: RouteTable = {
  'GET /devices': { statuses: allowAdminAndEngineer(200, 200), query },
  'POST /devices/claim': {
    statuses: allowAdminAndEngineer(201),
    body: { serial: ':serial', claimCode: ':claimCode', siteId: ':siteId' },
  },
  'GET /devices/:controllerId': { statuses: allowAdminAndEngineer(200) },
  'DELETE /devices/:controllerId': { statuses: allowAdmin(204) },
  'GET /devices/:controllerId/events': { statuses: allowAdminAndEngineer(200) },
  'POST /devices/:controllerId/tests': {
    statuses: allowAdminAndEngineer(201),
    body: { pulseRelays: true },
  },
  'GET /devices/:controllerId/tests': { statuses: allowAdminAndEngineer(200) },
  'GET /devices/:controllerId/tests/:reportId': { statuses: allowAdminAndEngineer(200) },
  'POST /devices/:controllerId/tests/:reportId/resend': { statuses: allowAdminAndEngineer(200) },

  'GET /cameras': { statuses: allowAdminAndOperator(200, 200), query },
  'PUT /cameras/:cameraId': {
    statuses: allowAdmin(200),
    body: { name: 'Lobby', entranceIds: [':entranceId'] },
  },
  // The camera is linked to no entrance, so no grant gives access to it.
  'GET /cameras/:cameraId/still': { statuses: allowOnly(200, 'admin', 'operator') },
  'POST /media/cameras/:cameraId': {
    statuses: allowOnly(201, 'admin', 'operator'),
    body: { sdp: 'v=0' },
  },
};
