import type { WorkerDefinitions } from '../core/jobs';
import { deleteExpiredRateLimits } from '../core/rateLimit';
import { enrolmentCodeJob, newPasskeyNoticeJob } from '../services/auth/enrolmentMail';
import { deleteExpiredChallenges } from '../services/auth/passkeySignIn';

const CLEANUP_INTERVAL_MS = 600_000;

export const accountWorkers: WorkerDefinitions = {
  jobs: [enrolmentCodeJob, newPasskeyNoticeJob],
  periodicTasks: [
    { intervalMs: CLEANUP_INTERVAL_MS, run: deleteExpiredChallenges },
    { intervalMs: CLEANUP_INTERVAL_MS, run: deleteExpiredRateLimits },
  ],
};
