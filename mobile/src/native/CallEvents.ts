import { pushMessageSchema, type PushMessage } from '@foyer/contract/push';
import type { NotificationTap, SystemCallAction } from '../services/calling';
import { logError } from '../utils/errors';
import { BufferedEmitter } from './BufferedEmitter';

/** The events that the OS raises, shared by a platform's PushGateway and SystemCallUi. */
export class CallEvents {
  readonly messages = new BufferedEmitter<PushMessage>();
  readonly taps = new BufferedEmitter<NotificationTap>();
  readonly actions = new BufferedEmitter<SystemCallAction>();

  async emitPushPayload(payload: unknown): Promise<void> {
    const result = pushMessageSchema.safeParse(payload);
    if (result.success) await this.messages.emit(result.data);
    else logError(result.error);
  }
}
