import type { WorkerDefinitions } from '../core/jobs';
import { markSilentControllersOffline } from '../services/controllers/connections';
import { clearExpiredAlarms } from '../services/controllers/status';
import { testReportMailJob } from '../services/devices/reportMail';

// Added to HEARTBEAT_TIMEOUT_MS, this must stay below the 30 s in which a controller shows offline.
const STATUS_CHECK_INTERVAL_MS = 2_000;

export const deviceWorkers: WorkerDefinitions = {
  jobs: [testReportMailJob],
  periodicTasks: [
    { intervalMs: STATUS_CHECK_INTERVAL_MS, run: markSilentControllersOffline },
    { intervalMs: STATUS_CHECK_INTERVAL_MS, run: clearExpiredAlarms },
  ],
};
