import { FileError, quoteCell } from './errors';
import { getNameKey } from './NameIndex';

// Each pattern is tested against the result of getHeadingKey.
const HEADING_PATTERNS = {
  name: /^((resident|tenant|occupant|person|contact|display)s?)?(full)?name$|^(resident|tenant|occupant|person)$/,
  firstName: /^(resident|tenant)?(first|given|fore)names?$/,
  lastName: /^(resident|tenant)?(last|family|sur)name$/,
  email:
    /^((resident|tenant|occupant|contact|primary)s?)?e?mail$|^((resident|tenant|occupant|contact|primary)s?)?emailaddress$/,
  site: /^(site|estate|development)(name)?$/,
  building: /^(building|block|bldg|tower)(name)?$/,
  unit: /^(unit|flat|apartment|apt|suite)+(name|number|no)?$/,
  dialCode: /^(dial|dialling|intercom)code$/,
  entranceGroup: /^(entrance|access|door)groups?$|^groups?$/,
  moveInDate: /^(mov(e|ed|es|ing)in|(lease|tenancy)?start)(date)?$/,
  moveOutDate: /^(mov(e|ed|es|ing)out|(lease|tenancy)?end)(date)?$/,
};

export type Column = keyof typeof HEADING_PATTERNS;
const COLUMNS = Object.keys(HEADING_PATTERNS) as Column[];

/** A blank or absent cell is an empty string. */
export type Cells = Record<Exclude<Column, 'firstName' | 'lastName'>, string>;

export interface Header {
  columnIndexes: Map<Column, number>;
  ignoredColumns: string[];
  cellCount: number;
}

const BLANK_PLACEHOLDER_PATTERN = /^([-–—]+|#?n\/a|none|null)$/i;

/** Removes spacing, punctuation and a note in brackets, such as "(optional)". */
function getHeadingKey(heading: string): string {
  return getNameKey(heading.replace(/\([^()]*\)/g, '')).replaceAll(' ', '');
}

export function findColumn(heading: string): Column | undefined {
  const key = getHeadingKey(heading);
  return COLUMNS.find((column) => HEADING_PATTERNS[column].test(key));
}

export function isHeaderRecord(record: string[]): boolean {
  const columns = new Set(record.map(findColumn));
  return columns.has('email') && (columns.has('name') || columns.has('lastName'));
}

export function parseHeader(record: string[]): Header {
  const header: Header = { columnIndexes: new Map(), ignoredColumns: [], cellCount: record.length };
  for (const [index, heading] of record.map(normalizeCell).entries()) {
    const column = findColumn(heading);
    if (!column) {
      if (heading) header.ignoredColumns.push(heading);
      continue;
    }
    const otherIndex = header.columnIndexes.get(column);
    if (otherIndex !== undefined) {
      throw new FileError(
        `The columns ${quoteCell(String(record[otherIndex]))} and ${quoteCell(heading)} mean the same. Remove or rename one of them.`,
      );
    }
    header.columnIndexes.set(column, index);
  }
  return header;
}

/** Removes invisible characters, repeated spaces and the `="007"` notation that marks text in Excel. */
export function normalizeCell(cell: string): string {
  const text = cell
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[^\S\r\n]+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1');
  return BLANK_PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

export function readCells({ columnIndexes }: Header, record: string[]): Cells {
  function readCell(column: Column): string {
    const index = columnIndexes.get(column);
    return index === undefined ? '' : normalizeCell(record[index] ?? '');
  }

  // Next to a Surname column and no First name column, Name holds the first name.
  const nameParts =
    columnIndexes.has('firstName') && readCell('name')
      ? [readCell('name')]
      : [readCell('name'), readCell('firstName'), readCell('lastName')];
  return {
    name: nameParts.filter(Boolean).join(' '),
    email: readCell('email'),
    site: readCell('site'),
    building: readCell('building'),
    unit: readCell('unit'),
    dialCode: readCell('dialCode'),
    entranceGroup: readCell('entranceGroup'),
    moveInDate: readCell('moveInDate'),
    moveOutDate: readCell('moveOutDate'),
  };
}
