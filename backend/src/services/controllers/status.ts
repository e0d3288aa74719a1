import type { ServerEventPayload } from '@foyer/contract/realtime';
import { Op, type WhereOptions } from 'sequelize';
import type { AppContext } from '../../context';
import { Controller } from '../../models/devices';
import { emitToUsers } from '../../realtime/phoneEvents';
import { listSiteStaffUserIds } from '../authorization';

/** Emits to the admins and engineers who have `siteId` in scope, and to nobody if it is null. */
export async function emitToDeviceStaff<Name extends 'device:status' | 'device:event'>(
  context: AppContext,
  siteId: string | null,
  name: Name,
  payload: ServerEventPayload<Name>,
): Promise<void> {
  if (!siteId) return;
  emitToUsers(context, await listSiteStaffUserIds(siteId, 'devices:manage'), name, payload);
}

export function emitDeviceStatus(context: AppContext, controller: Controller): Promise<void> {
  return emitToDeviceStaff(context, controller.siteId, 'device:status', {
    controllerId: controller.id,
    status: controller.status,
    lastSeen: controller.lastSeen?.toISOString() ?? null,
  });
}

/** Updates fields that `status` derives from, and emits each updated controller's status. */
export async function updateStatusFields(
  context: AppContext,
  fields: Partial<Pick<Controller, 'connectionId' | 'alarmUntil'>>,
  where: WhereOptions<Controller>,
): Promise<void> {
  const [, controllers] = await Controller.update(fields, { where, returning: true });
  for (const controller of controllers) await emitDeviceStatus(context, controller);
}

/** Never shortens an alarm in progress. */
export function raiseTimedAlarm(
  context: AppContext,
  controllerId: string,
  alarmUntil: Date,
): Promise<void> {
  return updateStatusFields(
    context,
    { alarmUntil },
    {
      id: controllerId,
      [Op.or]: [{ alarmUntil: null }, { alarmUntil: { [Op.lt]: alarmUntil } }],
    },
  );
}

export function clearExpiredAlarms(context: AppContext): Promise<void> {
  return updateStatusFields(
    context,
    { alarmUntil: null },
    { alarmUntil: { [Op.lte]: new Date() } },
  );
}
