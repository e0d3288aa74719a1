import { randomUUID } from 'node:crypto';
import { RING_TIMEOUT_MS } from '@foyer/contract/timing';
import dayjs from 'dayjs';
import { Call, CallRecipient } from '../../backend/src/models/calls';
import { Entrance, Unit, type Site } from '../../backend/src/models/properties';
import { getCyclicItem, listOccupants, listPastTimes, seedImage } from './history';

const OUTCOMES = [
  'unlocked',
  'missed',
  'answered',
  'unlocked',
  'unlocked',
  'declined',
  'missed',
] as const;
const VISITOR_ASSET_NAMES = ['visitor-2', 'visitor-3', 'visitor-4', 'visitor-1'];

export async function seedCalls(site: Site): Promise<void> {
  const { id: siteId, orgId, name: siteName, timezone } = site;
  const entrances = await Entrance.findAll({ where: { siteId, type: ['lobby', 'gate', 'door'] } });
  const units = await Unit.findAll({ where: { siteId }, order: ['name'] });
  const snapshotIds = await Promise.all(VISITOR_ASSET_NAMES.map((name) => seedImage(orgId, name)));

  for (const [unitIndex, unit] of units.entries()) {
    const occupants = await listOccupants([unit]);
    if (occupants.length === 0) continue;
    const calls = await Call.bulkCreate(
      listPastTimes(1, unitIndex).map((startedAt, dayIndex) => {
        const index = dayIndex + unitIndex;
        const entrance = getCyclicItem(entrances, index);
        const outcome = getCyclicItem(OUTCOMES, index);
        const answerer =
          outcome === 'unlocked' || outcome === 'answered' ? getCyclicItem(occupants, index) : null;
        return {
          orgId,
          siteId,
          siteName,
          timezone,
          startedAt,
          outcome,
          entranceId: entrance.id,
          entranceName: entrance.name,
          entranceType: entrance.type,
          unitId: unit.id,
          unitName: unit.name,
          controllerId: String(entrance.controllerId),
          sessionId: randomUUID(),
          snapshotId: getCyclicItem(snapshotIds, index),
          ringDeadline: dayjs(startedAt).add(RING_TIMEOUT_MS).toDate(),
          answeredAt: answerer && dayjs(startedAt).add(8, 'seconds').toDate(),
          answeredBy: answerer?.userId,
          answeredByName: answerer?.name,
          endedAt: dayjs(startedAt)
            .add(outcome === 'missed' ? 45 : 15 + dayIndex, 'seconds')
            .toDate(),
        };
      }),
    );
    await CallRecipient.bulkCreate(
      calls.flatMap(({ id: callId, startedAt }) =>
        occupants.map(({ id: membershipId, userId }) => ({
          callId,
          startedAt,
          membershipId,
          userId,
        })),
      ),
    );
  }
}
