import type { ImageSize } from '@foyer/contract/common';
import type { ReportPayload } from '@foyer/contract/controllerProtocol';
import type { AppContext } from '../../context';
import { Call } from '../../models/calls';
import { emitToUsers } from '../../realtime/phoneEvents';
import { readImage, storeImage } from '../images';
import { listParticipantUserIds, notifyMonitors } from './callEvents';
import { getSnapshotUrls, getVisibleCall, type Phone } from './callRows';

/** Stores a call's first snapshot. Does nothing for a repeat or an unknown `sessionId`. */
export async function storeCallSnapshot(
  context: AppContext,
  controllerId: string,
  { sessionId, jpegBase64 }: ReportPayload<'call:snapshot'>,
): Promise<void> {
  const where = { controllerId, sessionId, snapshotId: null };
  const call = await Call.findOne({ where });
  if (!call) return;
  const image = await storeImage(call.orgId, Buffer.from(jpegBase64, 'base64'));
  const [updatedCount] = await Call.update({ snapshotId: image.id }, { where });
  if (updatedCount === 0) return image.destroy();

  const event = { callId: call.id, ...getSnapshotUrls(call.id) };
  emitToUsers(context, await listParticipantUserIds(call), 'call:snapshot', event);
  notifyMonitors(context, call);
}

export async function readCallSnapshot(
  context: AppContext,
  phone: Phone,
  callId: string,
  size: ImageSize,
): Promise<Buffer> {
  const call = await getVisibleCall(context, phone, callId);
  return readImage(call.snapshotId, size);
}
