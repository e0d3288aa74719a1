import { cameraSchema, type Camera } from '@foyer/contract/cameras';
import { z } from 'zod';
import { listCameras } from '../api/cameras';
import type { QueryStore } from './query/queryStore';

export { updateCamera } from '../api/cameras';

/** Every camera in scope. The parameter is the `orgId`. */
export const cameraListStore: QueryStore<string, Camera[]> = {
  name: 'cameras',
  schema: z.array(cameraSchema),
  fetchData: listCameras,
};
