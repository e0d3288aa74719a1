import type { ReportPayload } from '@foyer/contract/controllerProtocol';
import { HEARTBEAT_TIMEOUT_MS } from '@foyer/contract/timing';
import { literal, Op, type WhereOptions } from 'sequelize';
import type { AppContext } from '../../context';
import { hashToken } from '../../core/secrets';
import { Camera, Controller } from '../../models/devices';
import { emitToUsers } from '../../realtime/phoneEvents';
import { listSiteStaffUserIds } from '../authorization';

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

async function emitDeviceStatus(context: AppContext, controller: Controller): Promise<void> {
  if (!controller.siteId) return;
  emitToUsers(
    context,
    await listSiteStaffUserIds(controller.siteId, 'devices:manage'),
    'device:status',
    {
      controllerId: controller.id,
      status: controller.status,
      lastSeen: controller.lastSeen?.toISOString() ?? null,
    },
  );
}

/** A reported name applies only to a new camera, so that an admin's name for it persists. */
async function syncCameras(
  controllerId: string,
  siteId: string,
  cameras: Heartbeat['cameras'],
): Promise<void> {
  await Camera.bulkCreate(
    cameras.map(({ key, name, isOnline }) => ({
      controllerId,
      siteId,
      key,
      name,
      isReachable: isOnline,
    })),
    { conflictAttributes: ['controllerId', 'key'], updateOnDuplicate: ['isReachable'] },
  );
  const reportedKeys = cameras.map((camera) => camera.key);
  await Camera.update(
    { isReachable: false },
    { where: { controllerId, isReachable: true, key: { [Op.notIn]: reportedKeys } } },
  );
}

/** A connection receives commands from its first heartbeat on. */
export async function recordHeartbeat(
  context: AppContext,
  connection: ControllerConnection,
  heartbeat: Heartbeat,
): Promise<void> {
  const { controllerId, connectionId, connectionCount } = connection;
  const { firmware, relays, cameras, hasActiveAlarm } = heartbeat;
  const [, [controller]] = await Controller.update(
    {
      connectionId,
      firmware,
      relays,
      status: hasActiveAlarm ? 'alarm' : 'online',
      lastSeen: new Date(),
    },
    { where: { id: controllerId, connectionCount }, returning: true },
  );
  if (!controller) {
    context.realtime.controllers.disconnectController(connectionId);
    return;
  }
  if (controller.siteId) await syncCameras(controllerId, controller.siteId, cameras);
  await emitDeviceStatus(context, controller);
}

async function markOffline(context: AppContext, where: WhereOptions<Controller>): Promise<void> {
  const [, controllers] = await Controller.update(
    { status: 'offline', connectionId: null },
    { where, returning: true },
  );
  for (const controller of controllers) await emitDeviceStatus(context, controller);
}

export function recordDisconnect(
  context: AppContext,
  { controllerId, connectionId }: ControllerConnection,
): Promise<void> {
  return markOffline(context, { id: controllerId, connectionId });
}

export function markSilentControllersOffline(context: AppContext): Promise<void> {
  const cutoffTime = new Date(Date.now() - HEARTBEAT_TIMEOUT_MS);
  return markOffline(context, {
    status: { [Op.ne]: 'offline' },
    lastSeen: { [Op.lt]: cutoffTime },
  });
}
