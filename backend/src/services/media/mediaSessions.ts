import type { CommandPayload } from '@foyer/contract/controllerProtocol';
import type { IceCandidate, MediaSession as MediaSessionBody } from '@foyer/contract/media';
import type { AppContext } from '../../context';
import { HttpError, NotFoundError } from '../../core/errors';
import { MediaSession } from '../../models/calls';
import type { Auth } from '../auth/sessions';
import { sendControllerCommand } from '../controllers/commands';
import { createIceServers } from './iceServers';

interface MediaRequest {
  controllerId: string;
  callId?: string;
  cameraId?: string;
  source: CommandPayload<'media:open'>['source'];
  sdp: string;
}

/** The caller authorises the call or the camera. */
export async function openMediaSession(
  context: AppContext,
  auth: Auth,
  { source, sdp, ...fields }: MediaRequest,
): Promise<MediaSessionBody> {
  const mediaSession = await MediaSession.create({ ...fields, sessionId: auth.sessionId });
  const response = await sendControllerCommand(context, fields.controllerId, 'media:open', {
    mediaSessionId: mediaSession.id,
    viewerId: auth.sessionId,
    iceServers: createIceServers(context.config, fields.controllerId),
    source,
    sdp,
  });
  if (!response.ok) {
    await mediaSession.destroy();
    context.logger.warn(
      { controllerId: fields.controllerId, errorCode: response.error.code },
      'media:open failed',
    );
    throw new HttpError(409, 'media_unavailable', 'Live video is not available right now.');
  }
  return { id: mediaSession.id, sdp: response.data.sdp };
}

export async function getOwnMediaSession(
  auth: Auth,
  mediaSessionId: string,
): Promise<MediaSession> {
  const mediaSession = await MediaSession.findOne({
    where: { id: mediaSessionId, sessionId: auth.sessionId },
  });
  if (!mediaSession) throw new NotFoundError('Stream');
  return mediaSession;
}

export async function addIceCandidates(
  context: AppContext,
  mediaSession: MediaSession,
  candidates: IceCandidate[],
): Promise<void> {
  await sendControllerCommand(context, mediaSession.controllerId, 'media:candidates', {
    mediaSessionId: mediaSession.id,
    candidates,
  });
}

export async function closeMediaSession(
  context: AppContext,
  mediaSession: MediaSession,
): Promise<void> {
  await sendControllerCommand(context, mediaSession.controllerId, 'media:close', {
    mediaSessionId: mediaSession.id,
  });
  await mediaSession.destroy();
}

export async function deleteClosedMediaSession(
  controllerId: string,
  mediaSessionId: string,
): Promise<void> {
  await MediaSession.destroy({ where: { id: mediaSessionId, controllerId } });
}
