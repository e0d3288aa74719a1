import type { WorkerDefinitions } from '../core/jobs';

export const peopleWorkers: WorkerDefinitions = {};
