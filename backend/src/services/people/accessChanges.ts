import type { AppContext } from '../../context';
import { emitToUsers } from '../../realtime/phoneEvents';
import { endRevokedCalls } from '../calls/revocation';
import { closeUnauthorizedStreams } from '../cameras/streamCleanup';

/** Call it after committing a change that may have reduced the access of `userIds`. */
export async function publishAccessChange(context: AppContext, userIds: string[]): Promise<void> {
  emitToUsers(context, userIds, 'access:changed', {});
  await endRevokedCalls(context);
  await closeUnauthorizedStreams(context);
}
