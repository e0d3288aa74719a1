import { idSchema, type Page } from '@foyer/contract/common';
import type { PeopleSearchQuery, Person, PersonSummary } from '@foyer/contract/people';
import type { Transaction } from 'sequelize';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { NotFoundError } from '../../core/errors';
import { createPage, decodeCursor, mapPage } from '../../core/pagination';
import type { Auth, AuthMembership } from '../auth/sessions';
import { requireMembership } from '../authorization';
import { listAccessInScope, serializeGrant, type PersonAccess } from './access';
import { requirePeopleManager } from './scope';
import { createSearchCondition } from './search';

export type PersonRecord = Omit<Person, 'unitIds' | 'grants'> & PersonAccess;

const UNIT_NAMES_SQL = `
  ARRAY(
    SELECT units.name FROM unit_occupants JOIN units ON units.id = unit_id
    WHERE membership_id = m.id AND ($scopeSiteIds::uuid[] IS NULL OR site_id = ANY ($scopeSiteIds))
    ORDER BY units.name, units.id
  )`;

const SUMMARY_COLUMNS = `
  m.id, m.user_id AS "userId", m.name, (SELECT email FROM users WHERE id = m.user_id), m.role,
  m.move_in_date AS "moveInDate", m.move_out_date AS "moveOutDate", ${UNIT_NAMES_SQL} AS "unitNames"`;

const MEMBER_SITES_SQL = 'FROM membership_sites WHERE membership_id = m.id';

// An operator sees residents with access at a site in scope, and residents with no access anywhere.
const OPERATOR_CONDITION = `
  m.role = 'resident' AND (
    EXISTS (SELECT ${MEMBER_SITES_SQL} AND site_id = ANY ($scopeSiteIds::uuid[]))
    OR (cardinality($scopeSiteIds) > 0 AND NOT EXISTS (SELECT ${MEMBER_SITES_SQL}))
  )`;

function getVisibilityCondition(actor: AuthMembership): string {
  return actor.role === 'admin' ? 'true' : OPERATOR_CONDITION;
}

/** `$scopeSiteIds` is NULL for an admin, whom no scope restricts. */
function getScopeBind({ orgId, role, scopeSiteIds }: AuthMembership): Record<string, unknown> {
  return { orgId, scopeSiteIds: role === 'admin' ? null : scopeSiteIds };
}

const sortKeySchema = z.tuple([z.string(), idSchema]);

export async function listPeople(
  context: AppContext,
  auth: Auth,
  query: PeopleSearchQuery,
): Promise<Page<PersonSummary>> {
  const actor = requireMembership(auth, query.orgId, 'people:manage');
  const [sortText, id] = decodeCursor(sortKeySchema, query.cursor) ?? [null, null];
  const search = createSearchCondition(query.search);
  // The subquery reads only indexed columns, so that a common term is matched without reading the table.
  const rows = await selectRows<PersonSummary & { sortText: string }>(
    context,
    `SELECT ${SUMMARY_COLUMNS}, m.search_text AS "sortText"
     FROM (
       SELECT m.id, m.search_text FROM memberships m
       WHERE m.org_id = $orgId AND ${getVisibilityCondition(actor)} AND ${search.sql}
         AND ($id::uuid IS NULL OR (m.search_text, m.id) > ($sortText, $id))
       ORDER BY m.search_text, m.id LIMIT $limit
     ) page JOIN memberships m USING (id) ORDER BY page.search_text, page.id`,
    { ...getScopeBind(actor), ...search.bind, sortText, id, limit: query.limit + 1 },
  );
  const page = createPage(rows, query.limit, (row) => [row.sortText, row.id]);
  return mapPage(page, ({ sortText, ...person }) => person);
}

async function selectPerson(
  context: AppContext,
  actor: AuthMembership,
  personId: string,
  condition: string,
  transaction?: Transaction,
): Promise<PersonRecord> {
  const [row] = await selectRows<Omit<PersonRecord, keyof PersonAccess>>(
    context,
    `SELECT ${SUMMARY_COLUMNS}, m.org_id AS "orgId", m.scope_site_ids AS "scopeSiteIds",
       NOT EXISTS (SELECT ${MEMBER_SITES_SQL} AND site_id <> ALL ($scopeSiteIds)) AS "isFullyInScope"
     FROM memberships m WHERE m.id = $personId AND m.org_id = $orgId AND ${condition}`,
    { ...getScopeBind(actor), personId },
    transaction,
  );
  if (!row) throw new NotFoundError('Person');
  return { ...row, ...(await listAccessInScope(context, actor, personId, transaction)) };
}

/** Returns the part of a person that `actor` may see. Throws 404 if `actor` may not see them at all. */
export function loadPerson(
  context: AppContext,
  actor: AuthMembership,
  personId: string,
  transaction?: Transaction,
): Promise<PersonRecord> {
  return selectPerson(context, actor, personId, getVisibilityCondition(actor), transaction);
}

/** Like `loadPerson`, but also returns a person whom the actor's own change has moved out of scope. */
export function reloadPerson(
  context: AppContext,
  actor: AuthMembership,
  person: PersonRecord,
  transaction: Transaction,
): Promise<PersonRecord> {
  return selectPerson(context, actor, person.id, 'true', transaction);
}

export function serializePerson({ units, grants, ...person }: PersonRecord): Person {
  return { ...person, unitIds: units.map((unit) => unit.id), grants: grants.map(serializeGrant) };
}

export async function getPerson(
  context: AppContext,
  auth: Auth,
  personId: string,
): Promise<Person> {
  const actor = await requirePeopleManager(auth, personId);
  return serializePerson(await loadPerson(context, actor, personId));
}
