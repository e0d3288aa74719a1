import type { WorkerDefinitions } from '../core/jobs';
import { closeStaleStreams, closeUnauthorizedStreams } from '../services/cameras/streamCleanup';
import { deleteExpiredImages } from '../services/logs/imageRetention';

const STREAM_ACCESS_CHECK_INTERVAL_MS = 1_000;
const CLEANUP_INTERVAL_MS = 60_000;

export const logWorkers: WorkerDefinitions = {
  periodicTasks: [
    { intervalMs: STREAM_ACCESS_CHECK_INTERVAL_MS, run: closeUnauthorizedStreams },
    { intervalMs: CLEANUP_INTERVAL_MS, run: closeStaleStreams },
    { intervalMs: CLEANUP_INTERVAL_MS, run: deleteExpiredImages },
  ],
};
