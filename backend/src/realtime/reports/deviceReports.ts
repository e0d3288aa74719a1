import { recordRelayResult } from '../../services/access/relayCommands';
import { recordHeartbeat } from '../../services/controllers/connections';
import { recordDeviceEvent } from '../../services/devices/deviceEvents';
import { deleteClosedMediaSession } from '../../services/media/mediaSessions';
import type { ReportHandlers } from './types';

export const deviceReportHandlers: ReportHandlers = {
  'controller:heartbeat': async (context, connection, heartbeat) => {
    await recordHeartbeat(context, connection, heartbeat);
    return { serverTime: new Date().toISOString() };
  },
  'device:event': async (context, { controllerId }, event) => {
    await recordDeviceEvent(context, controllerId, event);
    return null;
  },
  'relay:result': async (context, { controllerId }, { commandId, status }) => {
    await recordRelayResult(context, controllerId, commandId, status);
    return null;
  },
  'media:closed': async (_context, { controllerId }, { mediaSessionId }) => {
    await deleteClosedMediaSession(controllerId, mediaSessionId);
    return null;
  },
};
