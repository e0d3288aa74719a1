import type { Grant, PersonChanges } from '@foyer/contract/people';
import { isSiteInScope } from '@foyer/contract/roles';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { AccessGrant } from '../../models/grants';
import { UnitOccupant } from '../../models/properties';
import type { AuthMembership } from '../auth/sessions';
import { parseOptionalDate, type SiteWindow } from './accessWindows';
import { assertRecordsInScope } from './scope';

interface SiteRecord {
  id: string;
  name: string;
  siteId: string;
  /** The site's name, followed by the building's if the record has one. */
  location: string;
}

type GrantRecord = SiteRecord & SiteWindow & Omit<Grant, 'validFrom' | 'validTo'>;

export interface PersonAccess {
  units: SiteRecord[];
  grants: GrantRecord[];
}

const UNITS_SQL = `
  SELECT u.id, u.name, s.id AS "siteId", concat_ws(', ', s.name, b.name) AS location
  FROM unit_occupants o
  JOIN units u ON u.id = o.unit_id
  JOIN buildings b ON b.id = u.building_id
  JOIN sites s ON s.id = u.site_id
  WHERE o.membership_id = $membershipId ORDER BY u.name, u.id`;

const GRANTS_SQL = `
  SELECT g.id, g.entrance_id AS "entranceId", g.entrance_group_id AS "entranceGroupId",
    g.valid_from AS "validFrom", g.valid_to AS "validTo", g.schedule, coalesce(e.name, eg.name) AS name,
    s.id AS "siteId", concat_ws(', ', s.name, b.name) AS location, s.timezone
  FROM access_grants g
  LEFT JOIN entrances e ON e.id = g.entrance_id
  LEFT JOIN buildings b ON b.id = e.building_id
  LEFT JOIN entrance_groups eg ON eg.id = g.entrance_group_id
  JOIN sites s ON s.id = coalesce(e.site_id, eg.site_id)
  WHERE g.membership_id = $membershipId AND g.invite_id IS NULL
  ORDER BY name, location, g.valid_from, g.valid_to, g.schedule`;

export async function listAccessInScope(
  context: AppContext,
  actor: AuthMembership,
  membershipId: string,
  transaction?: Transaction,
): Promise<PersonAccess> {
  const units = await selectRows<SiteRecord>(context, UNITS_SQL, { membershipId }, transaction);
  const grants = await selectRows<GrantRecord>(context, GRANTS_SQL, { membershipId }, transaction);
  return {
    units: units.filter((unit) => isSiteInScope(actor, unit.siteId)),
    grants: grants.filter((grant) => isSiteInScope(actor, grant.siteId)),
  };
}

export function serializeGrant(grant: GrantRecord): Grant {
  return {
    entranceId: grant.entranceId,
    entranceGroupId: grant.entranceGroupId,
    validFrom: grant.validFrom?.toISOString() ?? null,
    validTo: grant.validTo?.toISOString() ?? null,
    schedule: grant.schedule,
  };
}

/** Replaces only the units and grants listed in `person`, which are those in the actor's scope. */
export async function replaceAccessInScope(
  context: AppContext,
  actor: AuthMembership,
  person: PersonAccess & { id: string },
  { unitIds, grants }: PersonChanges,
  transaction: Transaction,
): Promise<void> {
  const membershipId = person.id;
  if (unitIds) {
    await assertRecordsInScope(context, actor, 'Unit', unitIds, transaction);
    const oldUnitIds = person.units.map((unit) => unit.id);
    await UnitOccupant.destroy({ where: { membershipId, unitId: oldUnitIds }, transaction });
    const occupants = unitIds.map((unitId) => ({ membershipId, unitId }));
    await UnitOccupant.bulkCreate(occupants, { transaction });
  }
  if (grants) {
    const entranceIds = grants.flatMap((grant) => grant.entranceId ?? []);
    const groupIds = grants.flatMap((grant) => grant.entranceGroupId ?? []);
    await assertRecordsInScope(context, actor, 'Entrance', entranceIds, transaction);
    await assertRecordsInScope(context, actor, 'Entrance group', groupIds, transaction);
    const oldGrantIds = person.grants.map((grant) => grant.id);
    await AccessGrant.destroy({ where: { id: oldGrantIds }, transaction });
    const newGrants = grants.map((grant) => ({
      ...grant,
      membershipId,
      validFrom: parseOptionalDate(grant.validFrom),
      validTo: parseOptionalDate(grant.validTo),
    }));
    await AccessGrant.bulkCreate(newGrants, { transaction });
  }
}
