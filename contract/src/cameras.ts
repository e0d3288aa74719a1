import { z } from 'zod';
import { createPageSchema, idSchema, pageQuerySchema } from './common';
import type { EndpointTable } from './endpoint';

export const cameraSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  siteName: z.string(),
  name: z.string(),
  isOnline: z.boolean(),
  streamUrl: z.string(),
});
export type Camera = z.output<typeof cameraSchema>;

export const cameraEndpoints = {
  listCameras: {
    method: 'get',
    path: '/cameras',
    summary: 'List the cameras in scope',
    query: pageQuerySchema.extend({ orgId: idSchema, siteId: idSchema.optional() }),
    response: createPageSchema(cameraSchema),
  },
} as const satisfies EndpointTable;
