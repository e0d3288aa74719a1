import type { ReportPayload } from '@foyer/contract/controllerProtocol';
import { Op } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { ControllerRelease } from '../../models/devices';
import { emitToDeviceStaff, raiseTimedAlarm } from '../controllers/status';
import { captureEntranceCamera } from '../logs/captures';

// An alarm that an outage delayed gets no capture, because the picture would show a later scene.
const MAX_CAPTURE_DELAY_MS = 30_000;

export type NewDeviceEvent = ReportPayload<'device:event'> & {
  /** For an alarm that the backend raises: the controller's status is `alarm` until this time. */
  alarmUntil?: Date;
};

interface EventOwner {
  orgId: string;
  siteId: string | null;
  entranceId: string | null;
  entranceName: string | null;
}

const CURRENT_OWNER_SQL = `
  SELECT s.org_id AS "orgId", s.id AS "siteId", e.id AS "entranceId", e.name AS "entranceName"
  FROM controllers c
  JOIN sites s ON s.id = c.site_id
  LEFT JOIN entrances e ON e.controller_id = c.id AND e.relay = $relay
  WHERE c.id = $controllerId`;

const INSERT_EVENT_SQL = `
  INSERT INTO device_events (id, controller_id, org_id, site_id, entrance_name, kind, code, detail, at)
  VALUES ($id, $controllerId, $orgId, $siteId, $entranceName, $kind, $code, $detail, $at)
  ON CONFLICT DO NOTHING
  RETURNING id`;

/** An event can wait on the controller's disk until after a release, so `at` decides its owner. */
async function findEventOwner(
  context: AppContext,
  controllerId: string,
  { relay, at }: NewDeviceEvent,
): Promise<EventOwner | undefined> {
  const release = await ControllerRelease.findOne({
    where: { controllerId, releasedAt: { [Op.gt]: at } },
    order: ['releasedAt'],
  });
  if (release) {
    return { orgId: release.orgId, siteId: release.siteId, entranceId: null, entranceName: null };
  }
  const [owner] = await selectRows<EventOwner>(context, CURRENT_OWNER_SQL, { controllerId, relay });
  return owner;
}

function isRecentAlarm({ kind, code, at }: NewDeviceEvent): boolean {
  return (
    kind === 'alarm' &&
    !code.endsWith('_cleared') &&
    Date.now() - Date.parse(at) <= MAX_CAPTURE_DELAY_MS
  );
}

/** Stores an event once per `id`. An unclaimed controller's event has no owner, and is discarded. */
export async function recordDeviceEvent(
  context: AppContext,
  controllerId: string,
  event: NewDeviceEvent,
): Promise<void> {
  const owner = await findEventOwner(context, controllerId, event);
  if (!owner) return;
  const insertedRows = await selectRows(context, INSERT_EVENT_SQL, {
    ...event,
    ...owner,
    controllerId,
    at: new Date(event.at),
  });
  if (insertedRows.length === 0) return;

  if (owner.entranceId && isRecentAlarm(event)) {
    captureEntranceCamera(context, owner.entranceId, 'alarm');
  }
  if (event.alarmUntil) await raiseTimedAlarm(context, controllerId, event.alarmUntil);
  await emitToDeviceStaff(context, owner.siteId, 'device:event', { controllerId });
}
