import type { WorkerDefinitions } from '../core/jobs';

export const deviceWorkers: WorkerDefinitions = {};
