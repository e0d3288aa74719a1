import type { ReportPayload } from '@foyer/contract/controllerProtocol';
import { HEARTBEAT_TIMEOUT_MS } from '@foyer/contract/timing';
import { literal, Op } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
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

// The app shows lastSeen to the minute, so a new minute counts as a change.
const UNCHANGED_HEARTBEAT_SQL = `
  UPDATE controllers SET last_seen = $lastSeen
  WHERE id = $controllerId AND last_seen >= date_trunc('minute', $lastSeen::timestamptz)
    AND (connection_count, connection_id, firmware, relays, reported_cameras, has_reported_alarm)
      = ($connectionCount, $connectionId, $firmware, $relays, $cameras, $hasActiveAlarm)
  RETURNING id`;

/** Updates only `lastSeen`. Returns false, and stores nothing, if the heartbeat is a change. */
async function recordUnchangedHeartbeat(
  context: AppContext,
  connection: ControllerConnection,
  heartbeat: Heartbeat,
): Promise<boolean> {
  const rows = await selectRows(context, UNCHANGED_HEARTBEAT_SQL, {
    ...connection,
    ...heartbeat,
    relays: JSON.stringify(heartbeat.relays),
    cameras: JSON.stringify(heartbeat.cameras),
    lastSeen: new Date(),
  });
  return rows.length > 0;
}

/** A connection receives commands from its first heartbeat on. Only a change is emitted. */
export async function recordHeartbeat(
  context: AppContext,
  connection: ControllerConnection,
  heartbeat: Heartbeat,
): Promise<void> {
  if (await recordUnchangedHeartbeat(context, connection, heartbeat)) return;

  const { controllerId, connectionId, connectionCount } = connection;
  const { firmware, relays, cameras, hasActiveAlarm } = heartbeat;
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
