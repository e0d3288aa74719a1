import type { ImageSize } from '@foyer/contract/common';
import type { CaptureTrigger } from '@foyer/contract/logs';
import { isSiteInScope } from '@foyer/contract/roles';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { NotFoundError } from '../../core/errors';
import { CameraCapture } from '../../models/logs';
import type { Auth } from '../auth/sessions';
import { requireMembership } from '../authorization';
import { readImage, storeImage } from '../images';

interface EntranceCamera {
  orgId: string;
  siteId: string;
  siteName: string;
  timezone: string;
  entranceName: string;
  cameraId: string;
  cameraName: string;
  cameraKey: string;
  connectionId: string;
}

const ENTRANCE_CAMERA_SQL = `
  SELECT s.org_id AS "orgId", s.id AS "siteId", s.name AS "siteName", s.timezone, e.name AS "entranceName",
    camera.id AS "cameraId", camera.name AS "cameraName", camera.key AS "cameraKey", c.connection_id AS "connectionId"
  FROM entrances e
  JOIN sites s ON s.id = e.site_id
  JOIN cameras camera ON camera.id = e.camera_id
  JOIN controllers c ON c.id = camera.controller_id
  WHERE e.id = $entranceId AND c.connection_id IS NOT NULL`;

async function storeCapture(
  context: AppContext,
  entranceId: string,
  trigger: CaptureTrigger,
): Promise<void> {
  const [camera] = await selectRows<EntranceCamera>(context, ENTRANCE_CAMERA_SQL, { entranceId });
  if (!camera) return;
  const { connectionId, cameraKey, ...fields } = camera;
  const response = await context.realtime.controllers.sendCommand(connectionId, 'camera:snapshot', {
    cameraKey,
  });
  if (!response.ok) {
    context.logger.warn(
      { cameraId: camera.cameraId, errorCode: response.error.code },
      'camera:snapshot failed',
    );
    return;
  }
  const image = await storeImage(camera.orgId, Buffer.from(response.data.jpegBase64, 'base64'));
  await CameraCapture.create({ ...fields, entranceId, trigger, imageId: image.id });
}

/** Stores a capture in the background, if the entrance has a camera on a connected controller. */
export function captureEntranceCamera(
  context: AppContext,
  entranceId: string,
  trigger: CaptureTrigger,
): void {
  context.backgroundTasks.trackTask('storeCapture', storeCapture(context, entranceId, trigger));
}

export async function getCaptureImage(
  auth: Auth,
  captureId: string,
  size: ImageSize,
): Promise<Buffer> {
  const capture = await CameraCapture.findByPk(captureId);
  if (!capture) throw new NotFoundError('Image');
  const membership = requireMembership(auth, capture.orgId, 'logs:read', 'Image');
  if (!isSiteInScope(membership, capture.siteId)) throw new NotFoundError('Image');
  return readImage(capture.imageId, size);
}
