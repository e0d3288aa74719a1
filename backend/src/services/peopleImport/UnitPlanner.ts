import { randomUUID } from 'node:crypto';
import { nameSchema } from '@foyer/contract/common';
import { dialCodeSchema } from '@foyer/contract/units';
import type { Cells } from './columns';
import { quoteCell, RowError } from './errors';
import { getNameKey, NameIndex, preferExactName } from './NameIndex';
import { parseCell } from './rowValues';
import type { SiteRecord, UnitRecord } from './storedRecords';

// Spreadsheets convert "1/2" to "01-Feb" or "01/02/2027", and "1E2" to "1.00E+02".
const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const CONVERTED_VALUE_PATTERN = new RegExp(
  String.raw`^(\d+-${MONTH}(-\d+)?|${MONTH}-\d+|\d+/\d+/\d{4}|\d[.,]\d+e\+\d+|#[a-z/0]+[!?])$`,
  'i',
);

/** "Flat 7A", "Apt. 7a", "#7 A" and "07A" have the same key. "Office 7A" and "-7A" have others. */
function getUnitKey(name: string): string {
  return getNameKey(name.replace(/(?<=^| )-(?=\d)/, 'minus '))
    .replace(/^((flat|apartment|apt|unit|number|no) )+/, '')
    .replace(/^0+(?=\d)/, '');
}

/** A mixed-use building can have both a shop, "Unit 1", and a home, "Flat 1". */
function isUnitAndFlat(names: string[]): boolean {
  return (
    names.some((name) => /^unit/i.test(name)) &&
    names.some((name) => /^(flat|apartment|apt)/i.test(name))
  );
}

/** A numeric column can be exported as "12.0" or "1,204". */
function removeNumberFormat(cell: string): string {
  return cell.replace(/^(\d+)[.,]0$/, '$1').replace(/^(\d+),(\d{3})$/, '$1$2');
}

/** The dial code is the name without its words: "Flat 12A" gives "12A". */
function deriveDialCode(name: string): string {
  const dialCode = dialCodeSchema.safeParse(
    getNameKey(name).replace(/\p{L}{3,}|\bno\b/gu, ''),
  ).data;
  if (dialCode) return dialCode;
  throw new RowError(
    `The new unit ${quoteCell(name)} has no number for visitors to dial. Give it one in a Dial code column.`,
  );
}

function getDialCodeKey(unit: Pick<UnitRecord, 'siteId' | 'dialCode'>): string {
  return `${unit.siteId}:${unit.dialCode}`;
}

export function formatUnit(unit: UnitRecord): string {
  return `${unit.name} (${unit.location})`;
}

/** Matches rows to stored units, and plans the units that are missing. */
export class UnitPlanner {
  readonly newUnits: UnitRecord[] = [];
  private readonly storedUnitsByBuildingId = new Map<string, UnitRecord[]>();
  private readonly indexesByBuildingId = new Map<string, NameIndex<UnitRecord>>();
  private readonly unitsByDialCode = new Map<string, UnitRecord>();

  constructor(storedUnits: UnitRecord[]) {
    for (const unit of storedUnits) {
      const buildingUnits = this.storedUnitsByBuildingId.get(unit.buildingId) ?? [];
      buildingUnits.push(unit);
      this.storedUnitsByBuildingId.set(unit.buildingId, buildingUnits);
      this.unitsByDialCode.set(getDialCodeKey(unit), unit);
    }
  }

  /** `isCreated` is true only for the first row that names a missing unit. */
  resolveUnit(building: SiteRecord, cells: Cells): { unit: UnitRecord; isCreated: boolean } {
    const name = parseCell('Unit', removeNumberFormat(cells.unit), nameSchema);
    const dialCode =
      cells.dialCode && parseCell('Dial code', removeNumberFormat(cells.dialCode), dialCodeSchema);
    const matches = this.getIndex(building.id)
      .listMatches(name)
      .filter((match) => !isUnitAndFlat([match.name, name]));
    const [unit, otherUnit] = preferExactName(matches, name);
    if (!unit) return { unit: this.planUnit(building, name, dialCode), isCreated: true };
    if (otherUnit) {
      throw new RowError(
        `More than one unit in ${building.name} matches ${quoteCell(name)}. Write its name exactly as in Sites.`,
      );
    }
    if (dialCode && dialCode !== unit.dialCode) {
      throw new RowError(
        `${formatUnit(unit)} has the dial code ${unit.dialCode}, not ${dialCode}. Correct this row, or change the code in Sites.`,
      );
    }
    return { unit, isCreated: false };
  }

  /** Discards the units that were planned after `newUnits` had the length `unitCount`. */
  rollBackTo(unitCount: number): void {
    for (const unit of this.newUnits.splice(unitCount)) {
      this.getIndex(unit.buildingId).removeItem(unit);
      this.unitsByDialCode.delete(getDialCodeKey(unit));
    }
  }

  private planUnit(building: SiteRecord, name: string, dialCode: string): UnitRecord {
    if (CONVERTED_VALUE_PATTERN.test(name)) {
      throw new RowError(
        `Unit ${quoteCell(name)} looks as if the spreadsheet has changed it. Format the column as text and type it again.`,
      );
    }
    const unit = {
      id: randomUUID(),
      name,
      dialCode: dialCode || deriveDialCode(name),
      siteId: building.siteId,
      buildingId: building.id,
      location: `${building.siteName}, ${building.name}`,
    };
    const otherUnit = this.unitsByDialCode.get(getDialCodeKey(unit));
    if (otherUnit) {
      throw new RowError(
        `${formatUnit(otherUnit)} already has the dial code ${unit.dialCode}. Give the new unit ${quoteCell(name)} its own in a Dial code column.`,
      );
    }
    this.getIndex(unit.buildingId).addItem(unit);
    this.unitsByDialCode.set(getDialCodeKey(unit), unit);
    this.newUnits.push(unit);
    return unit;
  }

  /** Built on first use, because indexing every building's names would block the event loop. */
  private getIndex(buildingId: string): NameIndex<UnitRecord> {
    const index =
      this.indexesByBuildingId.get(buildingId) ??
      new NameIndex(this.storedUnitsByBuildingId.get(buildingId) ?? [], getUnitKey);
    this.indexesByBuildingId.set(buildingId, index);
    return index;
  }
}
