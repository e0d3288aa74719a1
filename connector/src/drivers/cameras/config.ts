import { nameSchema } from '@foyer/contract/common';
import { deviceKeySchema } from '@foyer/contract/controllerProtocol';
import { z } from 'zod';
import { createUrlSchema, portSchema } from '../configFields';
import { httpDeviceSchema } from '../http/config';

/** MediaMTX receives camera passwords, so its host is always 127.0.0.1. */
export const mediaMtxConfigSchema = z.strictObject({
  apiPort: portSchema.default(9997),
  webrtcPort: portSchema.default(8889),
});
export type MediaMtxConfig = z.output<typeof mediaMtxConfigSchema>;

export const cameraConfigSchema = httpDeviceSchema.omit({ url: true }).extend({
  key: deviceKeySchema,
  name: nameSchema,
  rtspUrl: createUrlSchema('rtsp'),
  snapshotUrl: createUrlSchema('http'),
});
export type CameraConfig = z.output<typeof cameraConfigSchema>;
