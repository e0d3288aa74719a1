import { handleKeypadCode } from '../../services/pins/keypad';
import type { ReportHandlers } from './types';

export const keypadReportHandlers: ReportHandlers = {
  'keypad:code': async (context, { controllerId }, report) => ({
    result: await handleKeypadCode(context, controllerId, report),
  }),
};
