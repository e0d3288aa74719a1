import { randomUUID } from 'node:crypto';
import { cameraEndpoints, type Camera } from '@foyer/contract/cameras';
import { mediaEndpoints } from '@foyer/contract/media';
import { buildPage, SITE_ID } from './fixtures';
import { services } from './testApp';
import { api } from './testServers';

export const MEDIA_SESSION_ID = randomUUID();

export function buildCamera(fields: Partial<Camera> = {}): Camera {
  const id = randomUUID();
  return {
    id,
    siteId: SITE_ID,
    siteName: 'Riverside',
    name: 'Porch',
    isOnline: true,
    entranceIds: [],
    streamUrl: `/api/v1/media/cameras/${id}`,
    ...fields,
  };
}

export function setCameras(...cameras: Camera[]) {
  api.setResponse(cameraEndpoints.listCameras, buildPage(cameras));
  api.setResponse(cameraEndpoints.getCameraStill, () => Buffer.from('jpeg'));
  api.setResponse(mediaEndpoints.openCameraMedia, { id: MEDIA_SESSION_ID, sdp: 'fake-answer' });
}

export function listPeerStates() {
  return services.webRtc.peers.map((peer) => (peer.isClosed ? 'closed' : 'open'));
}
