import { hasPermission, isSiteInScope, type Role } from '@foyer/contract/roles';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { NotFoundError } from '../../core/errors';
import { Camera } from '../../models/devices';
import type { Auth } from '../auth/sessions';

/** A user who watches a camera, or asks to. An id is null after a sign-out or a deletion. */
export interface CameraViewer {
  userId: string | null;
  cameraId: string | null;
}

interface ViewerAccess {
  viewerIndex: number;
  role: Role;
  scopeSiteIds: string[];
  siteId: string;
  canUnlockLinkedEntrance: boolean;
}

const VIEWER_ACCESS_SQL = `
  SELECT viewer.ordinality::integer - 1 AS "viewerIndex", m.role, m.scope_site_ids AS "scopeSiteIds", s.id AS "siteId",
    EXISTS (SELECT FROM entrances e WHERE e.camera_id = camera.id AND can_unlock(m.id, e.id)) AS "canUnlockLinkedEntrance"
  FROM unnest($userIds::uuid[], $cameraIds::uuid[]) WITH ORDINALITY AS viewer(user_id, camera_id)
  JOIN cameras camera ON camera.id = viewer.camera_id
  JOIN sites s ON s.id = camera.site_id
  JOIN memberships m ON m.user_id = viewer.user_id AND m.org_id = s.org_id`;

function canViewCamera(access: ViewerAccess): boolean {
  const isStaffInScope =
    hasPermission(access.role, 'cctv:read') && isSiteInScope(access, access.siteId);
  return isStaffInScope || access.canUnlockLinkedEntrance;
}

/** Returns those of `viewers` who may not see their camera now. */
export async function listUnauthorizedViewers<Viewer extends CameraViewer>(
  context: AppContext,
  viewers: Viewer[],
): Promise<Viewer[]> {
  const rows = await selectRows<ViewerAccess>(context, VIEWER_ACCESS_SQL, {
    userIds: viewers.map((viewer) => viewer.userId),
    cameraIds: viewers.map((viewer) => viewer.cameraId),
  });
  const authorizedIndexes = new Set(rows.filter(canViewCamera).map((row) => row.viewerIndex));
  return viewers.filter((_viewer, index) => !authorizedIndexes.has(index));
}

export async function requireViewableCamera(
  context: AppContext,
  { userId }: Auth,
  cameraId: string,
): Promise<Camera> {
  const unauthorizedViewers = await listUnauthorizedViewers(context, [{ userId, cameraId }]);
  const camera = unauthorizedViewers.length === 0 ? await Camera.findByPk(cameraId) : null;
  if (!camera) throw new NotFoundError('Camera');
  return camera;
}
