import { mediaEndpoints } from '@foyer/contract/media';
import { openCallMedia } from '../../services/calls/callMedia';
import { createIceServers } from '../../services/media/iceServers';
import {
  addIceCandidates,
  closeMediaSession,
  getOwnMediaSession,
} from '../../services/media/mediaSessions';
import { defineRoute, type Route } from '../route';

export const mediaRoutes: Route[] = [
  defineRoute(mediaEndpoints.listIceServers, ({ context, auth }) => ({
    iceServers: createIceServers(context.config, auth.sessionId),
  })),
  defineRoute(mediaEndpoints.openCallMedia, ({ context, auth, params, body }) =>
    openCallMedia(context, auth, params.callId, body.sdp),
  ),
  defineRoute(mediaEndpoints.addIceCandidates, async ({ context, auth, params, body }) =>
    addIceCandidates(
      context,
      await getOwnMediaSession(auth, params.mediaSessionId),
      body.candidates,
    ),
  ),
  defineRoute(mediaEndpoints.closeMediaSession, async ({ context, auth, params }) =>
    closeMediaSession(context, await getOwnMediaSession(auth, params.mediaSessionId)),
  ),
];
