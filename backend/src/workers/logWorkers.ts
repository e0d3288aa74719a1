import type { WorkerDefinitions } from '../core/jobs';

export const logWorkers: WorkerDefinitions = {};
