import type { WorkerDefinitions } from '../core/jobs';

export const callWorkers: WorkerDefinitions = {};
