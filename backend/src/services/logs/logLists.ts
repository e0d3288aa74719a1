import type { Page, PageQuery } from '@foyer/contract/common';
import { API_PREFIX } from '@foyer/contract/endpoint';
import type {
  AccessEvent,
  AccessFilter,
  AuditEvent,
  AuditFilter,
  CameraCapture,
  CaptureFilter,
  LogRow,
  RowCount,
} from '@foyer/contract/logs';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { createPage, mapPage } from '../../core/pagination';
import type { Auth } from '../auth/sessions';
import { selectAccessEvents, selectAuditEvents, selectCaptures } from './logRanges';
import {
  buildCountSql,
  buildRowsSql,
  getSortKey,
  type LogSelection,
  type LogSortKey,
} from './logSql';

const ENTRANCE_COLUMNS =
  'site_name AS "siteName", entrance_id AS "entranceId", entrance_name AS "entranceName"';
const ACCESS_COLUMNS = `${ENTRANCE_COLUMNS}, user_id AS "userId", user_name AS "userName", method, result`;
const CAPTURE_COLUMNS = `${ENTRANCE_COLUMNS}, camera_id AS "cameraId", camera_name AS "cameraName",
  trigger, image_id IS NOT NULL AS "hasImage"`;
const AUDIT_COLUMNS = `actor_name AS "actorName", action, subject_type AS "subjectType",
  subject_name AS "subjectName", changes`;

type CaptureRow = Omit<CameraCapture, 'imageUrl' | 'thumbnailUrl'> & { hasImage: boolean };

async function listRows<Row extends LogRow>(
  context: AppContext,
  selection: LogSelection,
  columns: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Omit<Row, 'at'> & { at: string }>> {
  const sql = buildRowsSql(selection, `id, at, timezone, ${columns}`, { cursor, limit: limit + 1 });
  const rows = await selectRows<Omit<Row, 'at'> & LogSortKey>(context, sql, {});
  return mapPage(createPage(rows, limit, getSortKey), (row) => ({
    ...row,
    at: row.at.toISOString(),
  }));
}

export async function countRows(context: AppContext, selection: LogSelection): Promise<RowCount> {
  const [row] = await selectRows<RowCount>(context, buildCountSql(selection), {});
  return row ?? { rowCount: 0 };
}

export async function listAccessEvents(
  context: AppContext,
  auth: Auth,
  query: AccessFilter & PageQuery,
): Promise<Page<AccessEvent>> {
  const selection = await selectAccessEvents(context, auth, query);
  return listRows<AccessEvent>(context, selection, ACCESS_COLUMNS, query);
}

function serializeCapture({ hasImage, ...capture }: CaptureRow): CameraCapture {
  const imageUrl = hasImage ? `${API_PREFIX}/logs/captures/${capture.id}/image` : null;
  return { ...capture, imageUrl, thumbnailUrl: imageUrl && `${imageUrl}?size=thumbnail` };
}

export async function listCaptures(
  context: AppContext,
  auth: Auth,
  query: CaptureFilter & PageQuery,
): Promise<Page<CameraCapture>> {
  const selection = await selectCaptures(context, auth, query);
  return mapPage(
    await listRows<CaptureRow>(context, selection, CAPTURE_COLUMNS, query),
    serializeCapture,
  );
}

export async function listAuditEvents(
  context: AppContext,
  auth: Auth,
  query: AuditFilter & PageQuery,
): Promise<Page<AuditEvent>> {
  const selection = await selectAuditEvents(context, auth, query);
  return listRows<AuditEvent>(context, selection, AUDIT_COLUMNS, query);
}
