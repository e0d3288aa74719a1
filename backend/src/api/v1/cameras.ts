import { cameraEndpoints } from '@foyer/contract/cameras';
import { mediaEndpoints } from '@foyer/contract/media';
import { getCameraStill, openCameraMedia } from '../../services/cameras/cameraMedia';
import { listCameras, updateCamera } from '../../services/cameras/cameras';
import { defineRoute, type Route } from '../route';

export const cameraRoutes: Route[] = [
  defineRoute(cameraEndpoints.listCameras, ({ context, auth, query }) =>
    listCameras(context, auth, query),
  ),
  defineRoute(cameraEndpoints.updateCamera, ({ context, auth, params, body }) =>
    updateCamera(context, auth, params.cameraId, body),
  ),
  defineRoute(cameraEndpoints.getCameraStill, async ({ context, auth, params, response }) => {
    response.type('jpeg').send(await getCameraStill(context, auth, params.cameraId));
  }),
  defineRoute(mediaEndpoints.openCameraMedia, ({ context, auth, params, body }) =>
    openCameraMedia(context, auth, params.cameraId, body.sdp),
  ),
];
