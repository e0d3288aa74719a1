import type { Role } from '@foyer/contract/roles';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';

/** A site, a building or an entrance group. */
export interface SiteRecord {
  id: string;
  name: string;
  siteId: string;
  siteName: string;
}

export interface UnitRecord {
  id: string;
  name: string;
  dialCode: string;
  siteId: string;
  buildingId: string;
  /** The names of the site and the building. */
  location: string;
}

export interface Member {
  id: string;
  email: string;
  name: string;
  role: Role;
  moveInDate: string | null;
  moveOutDate: string | null;
}

export interface StoredMember extends Member {
  userId: string;
  unitIds: string[];
  entranceGroupIds: string[];
}

export interface StoredStructure {
  sites: SiteRecord[];
  buildings: SiteRecord[];
  entranceGroups: SiteRecord[];
}

export interface StoredRecords {
  units: UnitRecord[];
  members: StoredMember[];
}

const SITES_SQL =
  'SELECT id, name, id AS "siteId", name AS "siteName" FROM sites WHERE org_id = $orgId';

function createSiteRecordsSql(tableName: 'buildings' | 'entrance_groups'): string {
  return `
    SELECT r.id, r.name, s.id AS "siteId", s.name AS "siteName"
    FROM ${tableName} r JOIN sites s ON s.id = r.site_id WHERE s.org_id = $orgId ORDER BY s.name, r.name`;
}

const UNITS_SQL = `
  SELECT u.id, u.name, u.dial_code AS "dialCode", s.id AS "siteId", b.id AS "buildingId",
    concat_ws(', ', s.name, b.name) AS location
  FROM units u JOIN buildings b ON b.id = u.building_id JOIN sites s ON s.id = u.site_id
  WHERE u.site_id = ANY ($siteIds) OR u.id = ANY ($unitIds)`;

const MEMBERS_SQL = `
  SELECT m.id, u.id AS "userId", u.email, m.name, m.role,
    m.move_in_date AS "moveInDate", m.move_out_date AS "moveOutDate",
    to_json(ARRAY(SELECT unit_id FROM unit_occupants WHERE membership_id = m.id ORDER BY unit_id)) AS "unitIds",
    to_json(ARRAY(
      SELECT entrance_group_id FROM access_grants WHERE membership_id = m.id AND entrance_id IS NULL
    )) AS "entranceGroupIds"
  FROM memberships m JOIN users u ON u.id = m.user_id
  WHERE m.org_id = $orgId AND u.email = ANY ($emails)`;

export async function loadStructure(
  context: AppContext,
  orgId: string,
  transaction?: Transaction,
): Promise<StoredStructure> {
  function selectRecords(sql: string): Promise<SiteRecord[]> {
    return selectRows<SiteRecord>(context, sql, { orgId }, transaction);
  }

  return {
    sites: await selectRecords(SITES_SQL),
    buildings: await selectRecords(createSiteRecordsSql('buildings')),
    entranceGroups: await selectRecords(createSiteRecordsSql('entrance_groups')),
  };
}

/** Loads the members with one of `emails`, their units, and every unit at `siteIds`. */
export async function loadStoredRecords(
  context: AppContext,
  { orgId, emails, siteIds }: { orgId: string; emails: string[]; siteIds: string[] },
  transaction?: Transaction,
): Promise<StoredRecords> {
  const members = await selectRows<StoredMember>(
    context,
    MEMBERS_SQL,
    { orgId, emails },
    transaction,
  );
  const unitIds = members.flatMap((member) => member.unitIds);
  const units = await selectRows<UnitRecord>(context, UNITS_SQL, { siteIds, unitIds }, transaction);
  return { members, units };
}
