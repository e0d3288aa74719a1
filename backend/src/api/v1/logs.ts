import {
  ACCESS_CSV_COLUMNS,
  AUDIT_CSV_COLUMNS,
  CAPTURE_CSV_COLUMNS,
  NEXT_CURSOR_HEADER,
  ROW_COUNT_HEADER,
} from '@foyer/contract/logCsv';
import { logEndpoints } from '@foyer/contract/logs';
import type { Response } from 'express';
import type { AppContext } from '../../context';
import { getCaptureImage } from '../../services/logs/captures';
import { exportLog, type ExportRequest } from '../../services/logs/logExport';
import {
  countRows,
  listAccessEvents,
  listAuditEvents,
  listCaptures,
} from '../../services/logs/logLists';
import {
  selectAccessEvents,
  selectAuditEvents,
  selectCaptures,
} from '../../services/logs/logRanges';
import { defineRoute, type Route } from '../route';

function sendExport<Row>(
  context: AppContext,
  response: Response,
  exportRequest: ExportRequest<Row>,
): Promise<void> {
  return exportLog(context, exportRequest, {
    output: response,
    onStart({ rowCount, nextCursor }) {
      response.type('csv').setHeader(ROW_COUNT_HEADER, rowCount);
      if (nextCursor) response.setHeader(NEXT_CURSOR_HEADER, nextCursor);
    },
  });
}

export const logRoutes: Route[] = [
  defineRoute(logEndpoints.listAccessEvents, ({ context, auth, query }) =>
    listAccessEvents(context, auth, query),
  ),
  defineRoute(logEndpoints.countAccessEvents, async ({ context, auth, query }) =>
    countRows(context, await selectAccessEvents(context, auth, query)),
  ),
  defineRoute(logEndpoints.exportAccessEvents, async ({ context, auth, query, response }) =>
    sendExport(context, response, {
      selection: await selectAccessEvents(context, auth, query),
      columns: ACCESS_CSV_COLUMNS,
      cursor: query.cursor,
    }),
  ),

  defineRoute(logEndpoints.listCaptures, ({ context, auth, query }) =>
    listCaptures(context, auth, query),
  ),
  defineRoute(logEndpoints.countCaptures, async ({ context, auth, query }) =>
    countRows(context, await selectCaptures(context, auth, query)),
  ),
  defineRoute(logEndpoints.exportCaptures, async ({ context, auth, query, response }) =>
    sendExport(context, response, {
      selection: await selectCaptures(context, auth, query),
      columns: CAPTURE_CSV_COLUMNS,
      cursor: query.cursor,
    }),
  ),

  defineRoute(logEndpoints.listAuditEvents, ({ context, auth, query }) =>
    listAuditEvents(context, auth, query),
  ),
  defineRoute(logEndpoints.countAuditEvents, async ({ context, auth, query }) =>
    countRows(context, await selectAuditEvents(context, auth, query)),
  ),
  defineRoute(logEndpoints.exportAuditEvents, async ({ context, auth, query, response }) =>
    sendExport(context, response, {
      selection: await selectAuditEvents(context, auth, query),
      columns: AUDIT_CSV_COLUMNS,
      cursor: query.cursor,
    }),
  ),

  defineRoute(logEndpoints.getCaptureImage, async ({ auth, params, query, response }) => {
    response.type('jpeg').send(await getCaptureImage(auth, params.captureId, query.size));
  }),
];
