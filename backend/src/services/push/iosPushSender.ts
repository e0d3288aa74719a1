import type { PushMessage } from '@foyer/contract/push';
import dayjs from 'dayjs';
import { z } from 'zod';
import type { Config } from '../../config';
import type { PushFailure, PushSender, PushTarget } from './PushSender';

type RingMessage = Exclude<PushMessage, { type: 'call:ring-stopped' }>;

const GORUSH_PLATFORM_IOS = 1;
/** The default of Gorush's `core.max_notification`. */
const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const RELAY_TIMEOUT_MS = 10_000;
const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

// `logs` lists the failures. Gorush masks their tokens, so `notif_id` identifies the target.
const relayResponseSchema = z.object({
  counts: z.int(),
  logs: z.array(z.object({ notif_id: z.string().optional(), error: z.string() })),
});

function createNotification(appId: string, target: PushTarget, message: RingMessage): object {
  const bundleId = appId.slice(appId.indexOf('.') + 1);
  return {
    notif_id: target.sessionId,
    tokens: [target.token],
    platform: GORUSH_PLATFORM_IOS,
    topic: `${bundleId}.voip`,
    push_type: 'voip',
    priority: 'high',
    expiration: dayjs(message.ringDeadline).unix(),
    data: message,
  };
}

async function postNotifications(
  { IOS_APP_ID, PUSH_RELAY_URL, PUSH_RELAY_TOKEN }: Config,
  targets: PushTarget[],
  message: RingMessage,
): Promise<PushFailure[]> {
  if (!IOS_APP_ID || !PUSH_RELAY_URL) throw new Error('IOS_APP_ID is not set');
  const response = await fetch(PUSH_RELAY_URL, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(PUSH_RELAY_TOKEN && { authorization: `Bearer ${PUSH_RELAY_TOKEN}` }),
    },
    body: JSON.stringify({
      notifications: targets.map((target) => createNotification(IOS_APP_ID, target, message)),
    }),
    signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`PUSH_RELAY_URL responded with status ${response.status}`);
  const { counts, logs } = relayResponseSchema.parse(JSON.parse(body));
  if (counts === 0) throw new Error('The relay accepted no notification; check its ios.enabled');

  return targets.flatMap((target) => {
    const reason = logs.find((log) => log.notif_id === target.sessionId)?.error;
    return reason ? { target, reason, isTokenInvalid: INVALID_TOKEN_REASONS.includes(reason) } : [];
  });
}

function sendBatch(
  config: Config,
  targets: PushTarget[],
  message: RingMessage,
): Promise<PushFailure[]> {
  return postNotifications(config, targets, message).catch((error: unknown) =>
    targets.map((target) => ({ target, reason: String(error), isTokenInvalid: false })),
  );
}

/** Sends VoIP pushes through a relay that accepts Gorush's `POST /api/push`. */
export const iosPushSender: PushSender = {
  platform: 'ios',
  async sendMessage({ config }, targets, message) {
    // iOS requires a new CallKit call for every VoIP push, so a ring is stopped over the socket.
    if (message.type === 'call:ring-stopped') return [];
    const batches: Promise<PushFailure[]>[] = [];
    for (let index = 0; index < targets.length; index += MAX_NOTIFICATIONS_PER_REQUEST) {
      const batchTargets = targets.slice(index, index + MAX_NOTIFICATIONS_PER_REQUEST);
      batches.push(sendBatch(config, batchTargets, message));
    }
    return (await Promise.all(batches)).flat();
  },
};
