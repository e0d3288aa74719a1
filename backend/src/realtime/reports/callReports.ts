import { endPanelCall } from '../../services/calls/end';
import { startCall } from '../../services/calls/ring';
import { storeCallSnapshot } from '../../services/calls/snapshots';
import type { ReportHandlers } from './types';

export const callReportHandlers: ReportHandlers = {
  'call:start': startCall,
  'call:snapshot': async (context, { controllerId }, report) => {
    await storeCallSnapshot(context, controllerId, report);
    return null;
  },
  'call:end': async (context, { controllerId }, { sessionId }) => {
    await endPanelCall(context, controllerId, sessionId);
    return null;
  },
};
