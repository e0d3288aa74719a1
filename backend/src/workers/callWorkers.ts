import type { WorkerDefinitions } from '../core/jobs';
import { disconnectRevokedSockets, recordPushConnectionUse } from '../realtime/socketSessions';
import { confirmCallUnlocks } from '../services/calls/callUnlock';
import { endExpiredCalls } from '../services/calls/deadlines';
import { endRevokedCalls } from '../services/calls/revocation';

const CALL_POLL_INTERVAL_MS = 1_000;
const SOCKET_CHECK_INTERVAL_MS = 10_000;
const SESSION_USE_INTERVAL_MS = 3_600_000;

export const callWorkers: WorkerDefinitions = {
  periodicTasks: [
    { intervalMs: CALL_POLL_INTERVAL_MS, run: endExpiredCalls },
    { intervalMs: CALL_POLL_INTERVAL_MS, run: endRevokedCalls },
    { intervalMs: CALL_POLL_INTERVAL_MS, run: confirmCallUnlocks },
    { intervalMs: SOCKET_CHECK_INTERVAL_MS, run: disconnectRevokedSockets },
    { intervalMs: SESSION_USE_INTERVAL_MS, run: recordPushConnectionUse },
  ],
};
