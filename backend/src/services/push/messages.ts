import type { PushMessage } from '@foyer/contract/push';

interface RingingCall {
  id: string;
  entranceName: string;
  ringDeadline: Date;
}

export function createRingMessage({ id, entranceName, ringDeadline }: RingingCall): PushMessage {
  return { type: 'call:ring', callId: id, entranceName, ringDeadline: ringDeadline.toISOString() };
}
