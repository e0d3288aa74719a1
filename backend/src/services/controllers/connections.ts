import type { ReportPayload } from '@foyer/contract/controllerProtocol';
import { HEARTBEAT_TIMEOUT_MS } from '@foyer/contract/timing';
import { literal, Op } from 'sequelize';
import type { AppContext } from '../../context';
import { hashToken } from '../../core/secrets';
import { Controller } from '../../models/devices';
import { syncCameras } from './cameraSync';
import { emitDeviceStatus, updateStatusFields } from './status';

export interface ControllerConnection {
  controllerId: string;
  connectionId: string;
  /** The controller's `connectionCount` at this handshake. A later handshake supersedes it. */
  connectionCount: number;
}

type Heartbeat = ReportPayload<'controller:heartbeat'>;

export async function authenticateController(
  serial: string,
  secret: string,
): Promise<Omit<ControllerConnection, 'connectionId'> | null> {
  const [, [controller]] = await Controller.update(
    { connectionCount: literal('connection_count + 1') },
    { where: { serial: serial.toUpperCase(), secretHash: hashToken(secret) }, returning: true },
  );
  return controller
    ? { controllerId: controller.id, connectionCount: controller.connectionCount }
    : null;
}

/** A connection receives commands from its first heartbeat on. */
export async function recordHeartbeat(
  context: AppContext,
  { controllerId, connectionId, connectionCount }: ControllerConnection,
  { firmware, relays, cameras, hasActiveAlarm }: Heartbeat,
): Promise<void> {
  const controller = await context.sequelize.transaction(async (transaction) => {
    const [, [updatedController]] = await Controller.update(
      {
        connectionId,
        firmware,
        relays,
        reportedCameras: cameras,
        hasReportedAlarm: hasActiveAlarm,
        lastSeen: new Date(),
      },
      { where: { id: controllerId, connectionCount }, returning: true, transaction },
    );
    if (updatedController) await syncCameras(updatedController, transaction);
    return updatedController;
  });
  if (controller) await emitDeviceStatus(context, controller);
  else context.realtime.controllers.disconnectController(connectionId);
}

export function recordDisconnect(
  context: AppContext,
  { controllerId, connectionId }: ControllerConnection,
): Promise<void> {
  return updateStatusFields(context, { connectionId: null }, { id: controllerId, connectionId });
}

export function markSilentControllersOffline(context: AppContext): Promise<void> {
  const cutoffTime = new Date(Date.now() - HEARTBEAT_TIMEOUT_MS);
  return updateStatusFields(
    context,
    { connectionId: null },
    { connectionId: { [Op.ne]: null }, lastSeen: { [Op.lt]: cutoffTime } },
  );
}
