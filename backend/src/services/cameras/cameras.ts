import type { Camera as CameraResponse, CameraBody } from '@foyer/contract/cameras';
import { idSchema, type Page, type PageQuery } from '@foyer/contract/common';
import { API_PREFIX } from '@foyer/contract/endpoint';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { NotFoundError } from '../../core/errors';
import { createPage, decodeCursor, mapPage } from '../../core/pagination';
import { Camera } from '../../models/devices';
import { Entrance } from '../../models/properties';
import { recordAuditEvent, type AuditValues } from '../audit';
import type { Auth } from '../auth/sessions';
import { requireSite } from '../authorization';
import { listQueriedSites } from '../sites/scope';

type CameraRow = Omit<CameraResponse, 'streamUrl'>;

const CAMERAS_SQL = `
  SELECT camera.id, s.id AS "siteId", s.name AS "siteName", camera.name,
    camera.is_reachable AND c.connection_id IS NOT NULL AS "isOnline",
    ARRAY(SELECT id FROM entrances WHERE camera_id = camera.id ORDER BY name) AS "entranceIds"
  FROM cameras camera
  JOIN sites s ON s.id = camera.site_id
  JOIN controllers c ON c.id = camera.controller_id`;

const SORT_KEY = 's.name, camera.name, camera.id';
const sortKeySchema = z.tuple([z.string(), z.string(), idSchema]);

function serializeCamera(row: CameraRow): CameraResponse {
  return { ...row, streamUrl: `${API_PREFIX}/media/cameras/${row.id}` };
}

export async function listCameras(
  context: AppContext,
  auth: Auth,
  query: PageQuery & { orgId: string; siteId?: string },
): Promise<Page<CameraResponse>> {
  const sites = await listQueriedSites(auth, query, 'cctv:read');
  const [siteName, name, id] = decodeCursor(sortKeySchema, query.cursor) ?? [null, null, null];
  const rows = await selectRows<CameraRow>(
    context,
    `${CAMERAS_SQL}
     WHERE s.id = ANY ($siteIds) AND ($id::uuid IS NULL OR (${SORT_KEY}) > ($siteName, $name, $id))
     ORDER BY ${SORT_KEY} LIMIT $limit`,
    {
      siteIds: sites.map((site) => site.id),
      siteName,
      name,
      id,
      limit: query.limit + 1,
    },
  );
  const page = createPage(rows, query.limit, (row) => [row.siteName, row.name, row.id]);
  return mapPage(page, serializeCamera);
}

async function getCamera(context: AppContext, cameraId: string): Promise<CameraResponse> {
  const [row] = await selectRows<CameraRow>(context, `${CAMERAS_SQL} WHERE camera.id = $cameraId`, {
    cameraId,
  });
  if (!row) throw new NotFoundError('Camera');
  return serializeCamera(row);
}

function getAuditValues(name: string, entrances: Entrance[]): AuditValues {
  return { Name: name, Entrances: entrances.map((entrance) => entrance.name).join(', ') || null };
}

/** An entrance has one camera, so linking it here unlinks it from any other. */
export async function updateCamera(
  context: AppContext,
  auth: Auth,
  cameraId: string,
  { name, entranceIds }: CameraBody,
): Promise<CameraResponse> {
  const { siteId } = await getCamera(context, cameraId);
  const { membership } = await requireSite(auth, siteId, 'sites:manage', 'Camera');
  await context.sequelize.transaction(async (transaction) => {
    // A stronger lock would block the foreign key check of a capture's insert.
    const lock = transaction.LOCK.NO_KEY_UPDATE;
    const camera = await Camera.findByPk(cameraId, { lock, transaction });
    if (!camera) throw new NotFoundError('Camera');
    const siteEntrances = await Entrance.findAll({
      where: { siteId },
      order: ['name'],
      transaction,
    });
    const oldEntrances = siteEntrances.filter((entrance) => entrance.cameraId === cameraId);
    const newEntrances = siteEntrances.filter((entrance) => entranceIds.includes(entrance.id));
    if (newEntrances.length !== entranceIds.length) throw new NotFoundError('Entrance');

    await recordAuditEvent(
      membership,
      {
        action: 'updated',
        subjectType: 'camera',
        subjectId: cameraId,
        subjectName: name,
        oldValues: getAuditValues(camera.name, oldEntrances),
        newValues: getAuditValues(name, newEntrances),
      },
      transaction,
    );
    await camera.update({ name }, { transaction });
    await Entrance.update({ cameraId: null }, { where: { cameraId }, transaction });
    await Entrance.update({ cameraId }, { where: { id: entranceIds }, transaction });
  });
  return getCamera(context, cameraId);
}
