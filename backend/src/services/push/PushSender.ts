import type { PushMessage, PushPlatform } from '@foyer/contract/push';
import type { AppContext } from '../../context';

export interface PushTarget {
  sessionId: string;
  platform: PushPlatform;
  token: string;
}

export interface PushSender {
  platform: PushPlatform;
  /** Returns the targets that failed. `isTokenInvalid` means that the failure is permanent. */
  sendMessage(
    context: AppContext,
    targets: PushTarget[],
    message: PushMessage,
  ): Promise<PushFailure[]>;
}

export interface PushFailure {
  target: PushTarget;
  reason: string;
  isTokenInvalid: boolean;
}
