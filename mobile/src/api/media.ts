import {
  mediaEndpoints,
  type IceCandidate,
  type IceServer,
  type MediaSession,
} from '@foyer/contract/media';
import { convertToApiError, isAccessEnded } from './ApiError';
import { callApi, getAuthHeaders } from './client';

export type MediaSource = { callId: string } | { cameraId: string };

export async function listIceServers(): Promise<IceServer[]> {
  return (await callApi(mediaEndpoints.listIceServers, {})).iceServers;
}

export function postOffer(source: MediaSource, sdp: string): Promise<MediaSession> {
  return 'callId' in source
    ? callApi(mediaEndpoints.openCallMedia, { params: source, body: { sdp } })
    : callApi(mediaEndpoints.openCameraMedia, { params: source, body: { sdp } });
}

export function addIceCandidates(
  mediaSessionId: string,
  candidates: IceCandidate[],
): Promise<void> {
  return callApi(mediaEndpoints.addIceCandidates, {
    params: { mediaSessionId },
    body: { candidates },
  });
}

export async function closeMediaSession(mediaSessionId: string): Promise<void> {
  // Sign-out closes connections after it has discarded the token that this request requires.
  if (!getAuthHeaders().Authorization) return;
  try {
    await callApi(mediaEndpoints.closeMediaSession, { params: { mediaSessionId } });
  } catch (error) {
    // The backend has already closed the sessions of a call that has ended.
    if (!isAccessEnded(convertToApiError(error))) throw error;
  }
}
