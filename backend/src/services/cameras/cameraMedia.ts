import type { MediaSession as MediaSessionBody } from '@foyer/contract/media';
import type { AppContext } from '../../context';
import { HttpError } from '../../core/errors';
import { Controller, type Camera } from '../../models/devices';
import type { Auth } from '../auth/sessions';
import { sendControllerCommand } from '../controllers/commands';
import { resizeImage } from '../images';
import { openMediaSession } from '../media/mediaSessions';
import { requireViewableCamera } from './cameraAccess';

const STILL_WIDTH_PX = 640;

class CameraOfflineError extends HttpError {
  constructor() {
    super(409, 'camera_offline', 'Camera offline');
  }
}

async function requireOnlineCamera(
  context: AppContext,
  auth: Auth,
  cameraId: string,
): Promise<Camera> {
  const camera = await requireViewableCamera(context, auth, cameraId);
  const controller = await Controller.findByPk(camera.controllerId, {
    attributes: ['connectionId'],
  });
  if (!camera.isReachable || !controller?.connectionId) throw new CameraOfflineError();
  return camera;
}

export async function getCameraStill(
  context: AppContext,
  auth: Auth,
  cameraId: string,
): Promise<Buffer> {
  const { controllerId, key } = await requireOnlineCamera(context, auth, cameraId);
  const response = await sendControllerCommand(context, controllerId, 'camera:snapshot', {
    cameraKey: key,
  });
  if (!response.ok) throw new CameraOfflineError();
  return resizeImage(Buffer.from(response.data.jpegBase64, 'base64'), {
    width: STILL_WIDTH_PX,
    withoutEnlargement: true,
  });
}

export async function openCameraMedia(
  context: AppContext,
  auth: Auth,
  cameraId: string,
  sdp: string,
): Promise<MediaSessionBody> {
  const { controllerId, key } = await requireOnlineCamera(context, auth, cameraId);
  return openMediaSession(context, auth, {
    controllerId,
    cameraId,
    source: { type: 'camera', cameraKey: key },
    sdp,
  });
}
