import { PUSH_SOCKET_EVENT } from '@foyer/contract/push';
import type { PushSender } from './PushSender';

/** A disconnected phone is not a failure: it receives the ringing calls when it reconnects. */
export const androidPushSender: PushSender = {
  platform: 'android',
  async sendMessage(context, targets, message) {
    const rooms = targets.map((target) => target.token);
    context.realtime.pushConnections.emitToRooms(rooms, PUSH_SOCKET_EVENT, message);
    return [];
  },
};
