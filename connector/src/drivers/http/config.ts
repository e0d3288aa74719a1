import { z } from 'zod';
import { createUrlSchema, fileContentSchema } from '../configFields';

export const httpDeviceSchema = z.strictObject({
  url: createUrlSchema('http'),
  username: z.string().min(1).default('admin'),
  password: z.string().min(1).optional(),
  authentication: z.enum(['digest', 'basic']).default('digest'),
  /** The device's self-signed certificate, which is then the only one accepted from it. */
  certificate: fileContentSchema.optional(),
});
export type HttpDevice = z.output<typeof httpDeviceSchema>;
