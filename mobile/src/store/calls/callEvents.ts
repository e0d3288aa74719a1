import type { Call } from '@foyer/contract/calls';
import type { ServerEventPayload } from '@foyer/contract/realtime';
import { onServerEvent } from '../../api/socket';
import type { Unsubscribe } from '../../services/device';
import { logError } from '../../utils/errors';
import { getServerTime } from '../../utils/serverClock';
import { combineSubscriptions } from '../../utils/subscriptions';
import { refreshCallHistory } from './callHistoryStore';
import { finishCall, storeCall } from './callLifecycle';
import { convertOutcomeToEndReason, isRingEventRecent } from './callRules';
import { findOngoingCall } from './callStore';
import { applyCallState, syncCall } from './callSync';
import { markDoorOpen } from './callUnlock';

const HISTORY_EVENT_NAMES = [
  'call:ring',
  'call:snapshot',
  'call:answered-elsewhere',
  'call:door-open',
  'call:ended',
  'call:updated',
] as const;

function handleRing(call: Call): void {
  if (isRingEventRecent(call, getServerTime())) applyCallState(call).catch(logError);
  else syncCall(call.id).catch(logError);
}

function handleSnapshot({ callId, ...imageUrls }: ServerEventPayload<'call:snapshot'>): void {
  const call = findOngoingCall(callId)?.call;
  if (call) storeCall({ ...call, ...imageUrls });
}

function handleEnd({ callId, outcome }: ServerEventPayload<'call:ended'>): void {
  const isAnsweredOnThisPhone = findOngoingCall(callId)?.call.isAnsweredOnThisPhone ?? false;
  finishCall(callId, convertOutcomeToEndReason(outcome, isAnsweredOnThisPhone)).catch(logError);
}

export function observeCallEvents(): Unsubscribe {
  return combineSubscriptions([
    onServerEvent('call:ring', handleRing),
    onServerEvent('call:snapshot', handleSnapshot),
    onServerEvent('call:ended', handleEnd),
    onServerEvent('call:answered-elsewhere', ({ callId }) => {
      finishCall(callId, 'answeredElsewhere').catch(logError);
    }),
    onServerEvent('call:door-open', ({ callId }) => {
      if (findOngoingCall(callId)) markDoorOpen(callId).catch(logError);
    }),
    ...HISTORY_EVENT_NAMES.map((name) => onServerEvent(name, refreshCallHistory)),
  ]);
}
