import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '@foyer/contract/common';
import type { DateOrder, ImportOutcome, ImportRow } from '@foyer/contract/peopleImport';
import type { FileRow } from './csvFile';
import { AmbiguousDateError, RowError } from './errors';
import { PersonDraft, type PersonChange } from './PersonDraft';
import { PersonValueParser } from './rowValues';
import type { StoredMember, StoredRecords, UnitRecord } from './storedRecords';
import type { StructureResolver } from './StructureResolver';
import { formatUnit, UnitPlanner } from './UnitPlanner';

/** The rows of one person, or one row without an email. A group is accepted or rejected as a whole. */
export interface RowGroup {
  email: string;
  rows: [FileRow, ...FileRow[]];
}

/** Decides the outcome of each row. It does not access the database. */
export class ImportPlanner {
  readonly rows: ImportRow[] = [];
  readonly personChanges: PersonChange[] = [];
  readonly unitPlanner: UnitPlanner;
  needsDateOrder = false;
  private readonly valueParser: PersonValueParser;
  private readonly membersByEmail: Map<string, StoredMember>;
  private readonly unitsById: Map<string, UnitRecord>;

  constructor(
    private readonly structureResolver: StructureResolver,
    records: StoredRecords,
    dateOrder: DateOrder | undefined,
  ) {
    this.unitPlanner = new UnitPlanner(records.units);
    this.valueParser = new PersonValueParser(dateOrder);
    this.membersByEmail = new Map(records.members.map((member) => [member.email, member]));
    this.unitsById = new Map(records.units.map((unit) => [unit.id, unit]));
  }

  planGroup(group: RowGroup): void {
    const { email, rows } = group;
    const draft = email ? this.createDraft(email) : undefined;
    const initialUnitCount = this.unitPlanner.newUnits.length;
    const detailsByRow = new Map<FileRow, string[]>();
    let [currentRow] = rows;
    try {
      for (currentRow of rows) detailsByRow.set(currentRow, this.planRow(currentRow, draft));
      this.acceptRows(detailsByRow, draft?.createChange());
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      this.unitPlanner.rollBackTo(initialUnitCount);
      this.rejectGroup(group, currentRow, error);
    }
  }

  private createDraft(email: string): PersonDraft {
    const member = this.membersByEmail.get(email);
    const units = member?.unitIds.flatMap((unitId) => this.unitsById.get(unitId) ?? []);
    return new PersonDraft(email, member, units ?? []);
  }

  /** Returns descriptions of the row's changes. A row without `draft` is a vacant unit. */
  private planRow(row: FileRow, draft: PersonDraft | undefined): string[] {
    const { cells } = row;
    const values = this.valueParser.parseRow(row);
    const { building, entranceGroups } = this.structureResolver.resolveRow(cells);
    const match =
      building && cells.unit ? this.unitPlanner.resolveUnit(building, cells) : undefined;
    const creationDetails = match?.isCreated ? [`New unit, dial code ${match.unit.dialCode}`] : [];
    if (!draft) {
      return match?.isCreated ? [`Unit: ${formatUnit(match.unit)}`, ...creationDetails] : [];
    }
    return [
      ...(match ? draft.addUnit(match.unit) : []),
      ...creationDetails,
      ...entranceGroups.flatMap((entranceGroup) => draft.addGroup(entranceGroup)),
      ...draft.addValues(values),
    ];
  }

  private acceptRows(detailsByRow: Map<FileRow, string[]>, change: PersonChange | undefined): void {
    const { name, email } = change?.member ?? { name: 'Vacant unit', email: '' };
    const isNewPerson = change !== undefined && change.storedMember === undefined;
    const changeOutcome: ImportOutcome = change?.storedMember ? 'updated' : 'created';
    let changedRowCount = 0;
    for (const [{ rowNumber }, details] of detailsByRow) {
      // The first row of a new person creates them, even if it has only a name and an email.
      const isChanged = details.length > 0 || (isNewPerson && changedRowCount === 0);
      if (isChanged) changedRowCount++;
      const outcome = isChanged ? changeOutcome : 'unchanged';
      this.rows.push({ rowNumber, outcome, name, email, details });
    }
    if (change && changedRowCount > 0) this.personChanges.push(change);
  }

  private rejectGroup({ email, rows }: RowGroup, invalidRow: FileRow, error: RowError): void {
    if (error instanceof AmbiguousDateError) this.needsDateOrder = true;
    const reference = `Row ${invalidRow.rowNumber} has the same email and is rejected. Correct that row.`;
    for (const row of rows) {
      this.rows.push({
        rowNumber: row.rowNumber,
        outcome: 'rejected',
        name: row.cells.name.slice(0, MAX_NAME_LENGTH),
        email: email.slice(0, MAX_EMAIL_LENGTH),
        details: [row === invalidRow ? error.message : reference],
      });
    }
  }
}
