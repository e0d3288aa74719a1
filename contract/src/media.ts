import { z } from 'zod';
import { callParamsSchema } from './calls';
import { cameraParamsSchema } from './cameras';
import { idSchema } from './common';
import type { EndpointTable } from './endpoint';

// SDP is UTF-8 without NUL. With the u flag, the range matches only unpaired surrogates.
const sdpTextSchema = z.string().regex(/^[^\0\ud800-\udfff]*$/u, 'must be text without NUL');

export const sdpSchema = sdpTextSchema.min(1).max(32_000);

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string().optional(),
  credential: z.string().optional(),
});
export type IceServer = z.output<typeof iceServerSchema>;

export const iceCandidateSchema = z.object({
  candidate: sdpTextSchema.max(1000),
  sdpMid: sdpTextSchema.max(100).nullable(),
  sdpMLineIndex: z.int().min(0).max(100).nullable(),
});
export type IceCandidate = z.output<typeof iceCandidateSchema>;

export const iceCandidateListSchema = z.array(iceCandidateSchema).max(50);

const offerSchema = z.object({ sdp: sdpSchema });
const mediaSessionParamsSchema = z.object({ mediaSessionId: idSchema });

/** `sdp` is the controller's answer, with all of its candidates. */
export const mediaSessionSchema = z.object({ id: idSchema, sdp: sdpSchema });
export type MediaSession = z.output<typeof mediaSessionSchema>;

/** The exchange follows WHEP (POST an offer, PATCH candidates, DELETE to end), with JSON bodies. */
export const mediaEndpoints = {
  listIceServers: {
    method: 'get',
    path: '/media/ice-servers',
    summary: 'Get ICE servers with short-lived TURN credentials',
    response: z.object({ iceServers: z.array(iceServerSchema) }),
  },
  openCallMedia: {
    method: 'post',
    path: '/media/calls/:callId',
    summary: "Open a call's media session, replacing this phone's previous one",
    status: 201,
    params: callParamsSchema,
    body: offerSchema,
    response: mediaSessionSchema,
  },
  openCameraMedia: {
    method: 'post',
    path: '/media/cameras/:cameraId',
    summary: "Open a camera's video stream",
    status: 201,
    params: cameraParamsSchema,
    body: offerSchema,
    response: mediaSessionSchema,
  },
  addIceCandidates: {
    method: 'patch',
    path: '/media/sessions/:mediaSessionId',
    summary: 'Add ICE candidates to a media session',
    params: mediaSessionParamsSchema,
    body: z.object({ candidates: iceCandidateListSchema }),
  },
  closeMediaSession: {
    method: 'delete',
    path: '/media/sessions/:mediaSessionId',
    summary: 'End a media session',
    params: mediaSessionParamsSchema,
  },
} as const satisfies EndpointTable;
