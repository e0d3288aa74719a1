import type { Page } from '@foyer/contract/common';
import { serialSchema } from '@foyer/contract/controllerLabel';
import type { Controller as ControllerBody } from '@foyer/contract/devices';
import type { Permission } from '@foyer/contract/roles';
import type { SitePageQuery } from '@foyer/contract/sites';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { NotFoundError } from '../../core/errors';
import { createPage, decodeCursor, mapPage } from '../../core/pagination';
import { Controller } from '../../models/devices';
import type { Auth } from '../auth/sessions';
import { requireSite } from '../authorization';
import { listQueriedSites, requireSiteRecord, type SiteRecord } from '../sites/scope';

type ControllerRow = Omit<ControllerBody, 'lastSeen'> & { lastSeen: Date | null };

const CONTROLLERS_SQL = `
  SELECT c.id, s.org_id AS "orgId", s.id AS "siteId", s.name AS "siteName", s.timezone, c.serial, c.model,
    c.status, c.last_seen AS "lastSeen", c.firmware, c.relays,
    to_json(ARRAY(
      SELECT json_build_object('id', e.id, 'name', e.name, 'relay', e.relay)
      FROM entrances e WHERE e.controller_id = c.id ORDER BY e.relay
    )) AS entrances
  FROM controllers c
  JOIN sites s ON s.id = c.site_id`;

const sortKeySchema = z.tuple([serialSchema]);

function serializeController(row: ControllerRow): ControllerBody {
  return { ...row, lastSeen: row.lastSeen?.toISOString() ?? null };
}

export async function requireController(
  auth: Auth,
  controllerId: string,
  permission: Permission,
): Promise<SiteRecord<Controller>> {
  return requireSiteRecord(auth, await Controller.findByPk(controllerId), permission, 'Controller');
}

export async function listControllers(
  context: AppContext,
  auth: Auth,
  query: SitePageQuery,
): Promise<Page<ControllerBody>> {
  const sites = await listQueriedSites(auth, query, 'devices:manage');
  const [serial] = decodeCursor(sortKeySchema, query.cursor) ?? [''];
  const rows = await selectRows<ControllerRow>(
    context,
    `${CONTROLLERS_SQL} WHERE s.id = ANY ($siteIds) AND c.serial > $serial ORDER BY c.serial LIMIT $limit`,
    { siteIds: sites.map((site) => site.id), serial, limit: query.limit + 1 },
  );
  const page = createPage(rows, query.limit, (row) => [row.serial]);
  return mapPage(page, serializeController);
}

export async function getController(
  context: AppContext,
  auth: Auth,
  controllerId: string,
): Promise<ControllerBody> {
  const sql = `${CONTROLLERS_SQL} WHERE c.id = $controllerId`;
  const [row] = await selectRows<ControllerRow>(context, sql, { controllerId });
  if (!row) throw new NotFoundError('Controller');
  await requireSite(auth, row.siteId, 'devices:manage', 'Controller');
  return serializeController(row);
}
