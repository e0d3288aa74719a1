import type { ReportHandlers } from './types';

export const callReportHandlers: ReportHandlers = {};
