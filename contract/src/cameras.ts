import { z } from 'zod';
import { createPageSchema, idListSchema, idSchema, nameSchema } from './common';
import type { EndpointTable } from './endpoint';
import { sitePageQuerySchema } from './sites';

export const cameraSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  siteName: z.string(),
  name: z.string(),
  isOnline: z.boolean(),
  /** The entrances that show this camera and store captures from it. */
  entranceIds: z.array(idSchema),
  /** The path of `openCameraMedia` for this camera, on the media origin. */
  streamUrl: z.string(),
});
export type Camera = z.output<typeof cameraSchema>;

export const cameraBodySchema = z.object({ name: nameSchema, entranceIds: idListSchema });
export type CameraBody = z.output<typeof cameraBodySchema>;

export const cameraParamsSchema = z.object({ cameraId: idSchema });

export const cameraEndpoints = {
  listCameras: {
    method: 'get',
    path: '/cameras',
    summary: 'List the cameras in scope',
    query: sitePageQuerySchema,
    response: createPageSchema(cameraSchema),
  },
  updateCamera: {
    method: 'put',
    path: '/cameras/:cameraId',
    summary: 'Rename a camera and link it to entrances at its site',
    params: cameraParamsSchema,
    body: cameraBodySchema,
    response: cameraSchema,
  },
  getCameraStill: {
    method: 'get',
    path: '/cameras/:cameraId/still',
    summary: "Get a camera's current picture, which is not stored",
    params: cameraParamsSchema,
    // The backend ignores cacheKey. It gives each still its own URL in a client's image cache.
    query: z.object({ cacheKey: idSchema.optional() }),
    contentType: 'image/jpeg',
  },
} as const satisfies EndpointTable;
