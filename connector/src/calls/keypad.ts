import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { BackendClient } from '../client/BackendClient';

/** Resolves with whether the door opened. A code is never stored, logged or resent. */
export async function submitKeypadCode(
  { backend, logger }: { backend: BackendClient; logger: Logger },
  relay: number,
  code: string,
): Promise<boolean> {
  try {
    const payload = { id: randomUUID(), relay, code, sentAt: backend.clock.getDateTime() };
    const { result } = await backend.sendReport('keypad:code', payload);
    return result === 'granted';
  } catch (error) {
    logger.warn({ err: error, relay }, 'keypad:code failed');
    return false;
  }
}
