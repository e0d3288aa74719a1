import type { Acknowledgement } from '@foyer/contract/common';
import type { ReportResponse } from '@foyer/contract/controllerProtocol';
import type { ServerEventPayload } from '@foyer/contract/realtime';
import type { AppContext } from '../../context';
import { CallRecipient } from '../../models/calls';
import { emitToUsers } from '../../realtime/phoneEvents';
import { listSiteStaffUserIds } from '../authorization';
import { pushToUsers } from '../push/delivery';
import type { CallRow } from './callRows';

// A controller that misses a command receives the call's state when it repeats `call:start`.
const PANEL_COMMAND_TIMEOUT_MS = 3_000;

/** The call's state as its controller sees it. */
export function getPanelState(call: CallRow): ReportResponse<'call:start'> {
  if (call.endedAt) return { status: 'ended' };
  if (!call.answererSessionId || !call.callDeadline) {
    return { status: 'ringing', ringDeadline: call.ringDeadline.toISOString() };
  }
  return {
    status: 'answered',
    viewerId: call.answererSessionId,
    callDeadline: call.callDeadline.toISOString(),
  };
}

/** Names the answerer to the controller, which then connects the audio. */
export async function sendAnswerToPanel(
  context: AppContext,
  call: CallRow,
): Promise<Acknowledgement<null>> {
  const state = getPanelState(call);
  if (state.status !== 'answered' || !call.connectionId) {
    throw new Error(`Call ${call.id} must be answered and connected, but is ${state.status}`);
  }
  return context.realtime.controllers.sendCommand(
    call.connectionId,
    'call:answered',
    { sessionId: call.sessionId, viewerId: state.viewerId, callDeadline: state.callDeadline },
    PANEL_COMMAND_TIMEOUT_MS,
  );
}

/** Does not wait for the acknowledgement, so that a stalled controller delays no phone. */
export function notifyPanel(
  context: AppContext,
  { connectionId, sessionId }: CallRow,
  name: 'call:door-open' | 'call:ended',
): void {
  if (!connectionId) return;
  const { controllers } = context.realtime;
  void controllers.sendCommand(connectionId, name, { sessionId }, PANEL_COMMAND_TIMEOUT_MS);
}

export function notifyMonitors(context: AppContext, { id: callId, siteId }: CallRow): void {
  if (!siteId) return;
  const notification = listSiteStaffUserIds(siteId, 'calls:monitor').then((userIds) =>
    emitToUsers(context, userIds, 'call:updated', { callId }),
  );
  context.backgroundTasks.trackTask('notifyMonitors', notification);
}

/** The answerer, and the recipients who have not declined. */
export async function listParticipantUserIds(call: CallRow): Promise<string[]> {
  const recipients = await CallRecipient.findAll({
    attributes: ['userId'],
    where: { callId: call.id, isDeclined: false },
    raw: true,
  });
  const userIds = recipients.map((recipient) => recipient.userId);
  return call.answeredBy ? [...userIds, call.answeredBy] : userIds;
}

/** Stops the ring on the users' phones, including those that have only a push connection. */
export function stopRinging(
  context: AppContext,
  userIds: string[],
  event: ServerEventPayload<'call:ended'>,
): void {
  emitToUsers(context, userIds, 'call:ended', event);
  pushToUsers(context, userIds, { type: 'call:ring-stopped', callId: event.callId });
}
