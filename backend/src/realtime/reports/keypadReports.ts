import type { ReportHandlers } from './types';

export const keypadReportHandlers: ReportHandlers = {};
