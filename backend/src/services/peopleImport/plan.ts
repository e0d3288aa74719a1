import { createHash } from 'node:crypto';
import type { ImportFile, ImportRow, ImportSummary } from '@foyer/contract/peopleImport';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { iterateBatches } from './batches';
import type { FileRow } from './csvFile';
import { ImportPlanner, type RowGroup } from './ImportPlanner';
import type { PersonChange } from './PersonDraft';
import { normalizeEmail } from './rowValues';
import { loadStoredRecords, loadStructure, type UnitRecord } from './storedRecords';
import { StructureResolver } from './StructureResolver';

const BATCH_SIZE = 100;

export interface ImportPlan {
  rows: ImportRow[];
  /** The SHA-256 of `rows`, which describe every change. */
  planHash: string;
  needsDateOrder: boolean;
  personChanges: PersonChange[];
  newUnits: UnitRecord[];
}

function hasDialCode(group: RowGroup): boolean {
  return group.rows.some((row) => row.cells.dialCode);
}

/** Groups with a dial code come first, so that it applies whichever row of a unit states it. */
function groupRows(rows: FileRow[]): RowGroup[] {
  const groupsByKey = new Map<string | number, RowGroup>();
  for (const row of rows) {
    const email = normalizeEmail(row.cells.email);
    const group = groupsByKey.get(email);
    if (group) group.rows.push(row);
    else groupsByKey.set(email || row.rowNumber, { email, rows: [row] });
  }
  const groups = [...groupsByKey.values()];
  return [...groups.filter(hasDialCode), ...groups.filter((group) => !hasDialCode(group))];
}

async function listUnitSiteIds(resolver: StructureResolver, rows: FileRow[]): Promise<string[]> {
  const siteIds: string[] = [];
  for await (const batch of iterateBatches(rows, BATCH_SIZE)) {
    siteIds.push(...batch.flatMap((row) => resolver.findUnitSiteId(row.cells) ?? []));
  }
  return [...new Set(siteIds)];
}

async function hashRows(rows: ImportRow[]): Promise<string> {
  const hash = createHash('sha256');
  for await (const batch of iterateBatches(rows, BATCH_SIZE)) hash.update(JSON.stringify(batch));
  return hash.digest('hex');
}

export async function createPlan(
  context: AppContext,
  { orgId, dateOrder }: ImportFile,
  fileRows: FileRow[],
  transaction?: Transaction,
): Promise<ImportPlan> {
  const groups = groupRows(fileRows);
  const emails = groups.map((group) => group.email);
  const resolver = new StructureResolver(await loadStructure(context, orgId, transaction));
  const siteIds = await listUnitSiteIds(resolver, fileRows);
  const records = await loadStoredRecords(context, { orgId, emails, siteIds }, transaction);
  const planner = new ImportPlanner(resolver, records, dateOrder);
  for await (const batch of iterateBatches(groups, BATCH_SIZE)) {
    for (const group of batch) planner.planGroup(group);
  }

  const rows = planner.rows.toSorted((first, second) => first.rowNumber - second.rowNumber);
  return {
    rows,
    planHash: await hashRows(rows),
    needsDateOrder: planner.needsDateOrder,
    personChanges: planner.personChanges,
    newUnits: planner.unitPlanner.newUnits,
  };
}

export function listNewPeople({ personChanges }: ImportPlan): PersonChange[] {
  return personChanges.filter((change) => !change.storedMember);
}

export function summarizePlan(plan: ImportPlan): ImportSummary {
  const rowCounts = { created: 0, updated: 0, unchanged: 0, rejected: 0 };
  for (const { outcome } of plan.rows) rowCounts[outcome]++;
  const createdPersonCount = listNewPeople(plan).length;
  return {
    rowCounts,
    createdPersonCount,
    updatedPersonCount: plan.personChanges.length - createdPersonCount,
    createdUnitCount: plan.newUnits.length,
  };
}
