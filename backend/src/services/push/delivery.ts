import type { PushMessage } from '@foyer/contract/push';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { PushToken } from '../../models/calls';
import { androidPushSender } from './androidPushSender';
import { iosPushSender } from './iosPushSender';
import type { PushFailure, PushTarget } from './PushSender';

const PUSH_SENDERS = [androidPushSender, iosPushSender];

const PUSH_TARGETS_SQL = `
  SELECT t.session_id AS "sessionId", t.platform, t.token
  FROM push_tokens t JOIN active_sessions s ON s.id = t.session_id
  WHERE s.user_id = ANY ($userIds) AND s.id IS DISTINCT FROM $excludedSessionId`;

/** Runs the senders concurrently, deletes the invalid tokens, and returns the failures. */
export async function deliverPush(
  context: AppContext,
  targets: PushTarget[],
  message: PushMessage,
): Promise<PushFailure[]> {
  const results = await Promise.all(
    PUSH_SENDERS.map((sender) => {
      const platformTargets = targets.filter((target) => target.platform === sender.platform);
      return sender.sendMessage(context, platformTargets, message);
    }),
  );
  const failures = results.flat();
  for (const { target, reason, isTokenInvalid } of failures) {
    const { sessionId, platform, token } = target;
    context.logger.warn({ sessionId, platform, reason }, 'Push failed');
    context.metrics.pushFailures.inc({ platform });
    if (isTokenInvalid) await PushToken.destroy({ where: { sessionId, token } });
  }
  return failures;
}

/** Sends `message` to the users' phones in the background. */
export function pushToUsers(
  context: AppContext,
  userIds: string[],
  message: PushMessage,
  excludedSessionId: string | null = null,
): void {
  const delivery = selectRows<PushTarget>(context, PUSH_TARGETS_SQL, {
    userIds,
    excludedSessionId,
  }).then((targets) => deliverPush(context, targets, message));
  context.backgroundTasks.trackTask('deliverPush', delivery);
}
