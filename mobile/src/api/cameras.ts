import { cameraEndpoints, type Camera, type CameraBody } from '@foyer/contract/cameras';
import { createRequestId } from '../utils/requestId';
import { callApi, fetchAllPages, getEndpointUrl } from './client';

export function listCameras(orgId: string): Promise<Camera[]> {
  return fetchAllPages((query) =>
    callApi(cameraEndpoints.listCameras, { query: { ...query, orgId } }),
  );
}

export function updateCamera(cameraId: string, body: CameraBody): Promise<Camera> {
  return callApi(cameraEndpoints.updateCamera, { params: { cameraId }, body });
}

/** Each call returns a different URL, so that the image cache downloads a new picture. */
export function createStillUrl(cameraId: string): string {
  return getEndpointUrl(cameraEndpoints.getCameraStill, {
    params: { cameraId },
    query: { cacheKey: createRequestId() },
  });
}
