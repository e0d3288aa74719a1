import { randomUUID } from 'node:crypto';
import { RING_TIMEOUT_MS } from '@foyer/contract/timing';
import type { AppContext } from '../../context';
import { HttpError } from '../../core/errors';
import { consumeRateLimit, type RateLimit } from '../../core/rateLimit';
import { PushToken } from '../../models/calls';
import { deliverPush } from './delivery';

const TEST_RING_LIMIT: RateLimit = { name: 'test-ring', maxAttempts: 5, windowSeconds: 60 };

export async function sendTestRing(context: AppContext, sessionId: string): Promise<void> {
  await consumeRateLimit(context, TEST_RING_LIMIT, sessionId);
  const target = await PushToken.findByPk(sessionId);
  if (!target) {
    const message = 'This phone is not set up to ring yet. Close Foyer, open it and try again.';
    throw new HttpError(409, 'no_push_token', message);
  }
  const failures = await deliverPush(context, [target], {
    type: 'test:ring',
    callId: randomUUID(),
    entranceName: 'Test ring',
    ringDeadline: new Date(Date.now() + RING_TIMEOUT_MS).toISOString(),
  });
  if (failures.length > 0) {
    const message = 'The test ring could not be sent. Try again, or tell your administrator.';
    throw new HttpError(502, 'push_failed', message);
  }
}
