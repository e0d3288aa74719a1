import { allowAdmin, allowStaff, type RouteTable } from './statuses';

const query = { orgId: ':orgId' };

export const LOG_ROUTES: RouteTable = {
  'GET /logs/access': { statuses: allowStaff(200, 200), query },
  'GET /logs/access/count': { statuses: allowStaff(200, 200), query },
  'GET /logs/access/export': { statuses: allowStaff(200, 200), query },
  'GET /logs/captures': { statuses: allowStaff(200, 200), query },
  'GET /logs/captures/count': { statuses: allowStaff(200, 200), query },
  'GET /logs/captures/export': { statuses: allowStaff(200, 200), query },
  'GET /logs/captures/:captureId/image': { statuses: allowStaff(200) },
  'GET /logs/audit': { statuses: allowAdmin(200), query },
  'GET /logs/audit/count': { statuses: allowAdmin(200), query },
  'GET /logs/audit/export': { statuses: allowAdmin(200), query },
};
