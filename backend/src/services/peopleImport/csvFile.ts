import { Readable } from 'node:stream';
import {
  IMPORT_SIZE_MESSAGE,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
} from '@foyer/contract/peopleImport';
import { CsvError, parse, type Info, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { iterateBatches } from './batches';
import {
  findColumn,
  isHeaderRecord,
  normalizeCell,
  parseHeader,
  readCells,
  type Cells,
  type Header,
} from './columns';
import { FileError } from './errors';

export interface FileRow {
  rowNumber: number;
  cells: Cells;
  /** Whether the row has text beyond the header's last column. */
  hasExtraCells: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];
const BLANK_ROW_PATTERN = /^[,;\t| ]+$/gm;
const CHUNK_BYTES = 16_384;
const MAX_RECORD_BYTES = 16_384;
const MAX_COLUMN_COUNT = 16_384;
const ZIP_SIGNATURE = 'PK\x03\x04';
const SAVE_ADVICE = 'In your spreadsheet, choose Save As, then “CSV UTF-8”.';
const NO_HEADER_MESSAGE =
  'No row has the column headings Name and Email. Add them above the people, or start from the template.';

const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
} satisfies Options;

function decodeText(content: Buffer): string {
  if (content.length > MAX_IMPORT_BYTES) throw new FileError(IMPORT_SIZE_MESSAGE);
  if (content.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    throw new FileError(
      `This is a workbook, such as an .xlsx file, and not a CSV file. ${SAVE_ADVICE}`,
    );
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new FileError(
      `This file is not UTF-8 text. It may be UTF-16, an older encoding or an .xls workbook. ${SAVE_ADVICE}`,
    );
  }
}

/** Returns the delimiter with which the start of `text` contains a header. */
function findDelimiter(text: string): string {
  const sample = text.slice(0, CHUNK_BYTES);
  const headerDelimiter = DELIMITERS.find((delimiter) =>
    parseSync(sample, { ...CSV_OPTIONS, delimiter, skip_records_with_error: true }).some(
      isHeaderRecord,
    ),
  );
  if (!headerDelimiter) throw new FileError(NO_HEADER_MESSAGE);
  return headerDelimiter;
}

function getRowCount(info: Info): number {
  return info.records + info.empty_lines;
}

async function* iterateRecords(
  text: string,
): AsyncGenerator<{ rowNumber: number; record: string[] }> {
  const parser = parse({
    ...CSV_OPTIONS,
    delimiter: findDelimiter(text),
    max_record_size: MAX_RECORD_BYTES,
    info: true,
  });
  // A spreadsheet can append a million blank rows, which the parser skips far faster as empty lines.
  const content = Buffer.from(text.replace(BLANK_ROW_PATTERN, ''));
  Readable.from(iterateBatches(content, CHUNK_BYTES)).pipe(parser);
  try {
    for await (const { info, record } of parser) yield { rowNumber: getRowCount(info), record };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FileError(
      `Row ${getRowCount(parser.info) + 1} has a quotation mark (") that is never closed, or far too much text. Correct it and save the file again.`,
    );
  }
}

/** Skips title rows, blank rows and repeats of the header. */
export async function readCsvFile(
  content: Buffer,
): Promise<{ rows: FileRow[]; ignoredColumns: string[] }> {
  const text = decodeText(content);
  if (text.includes('\0')) {
    throw new FileError(
      `This file has characters that are not text. It may be UTF-16. ${SAVE_ADVICE}`,
    );
  }

  let header: Header | undefined;
  const rows: FileRow[] = [];
  for await (const { rowNumber, record } of iterateRecords(text)) {
    if (record.length > MAX_COLUMN_COUNT) {
      throw new FileError(
        `Row ${rowNumber} has more cells than a spreadsheet can hold. ${SAVE_ADVICE}`,
      );
    }
    if (!record.some(normalizeCell)) continue;
    if (!header) {
      if (isHeaderRecord(record)) header = parseHeader(record);
      continue;
    }
    const cells = readCells(header, record);
    if (!cells.email.includes('@') && findColumn(cells.email) === 'email') continue;
    if (rows.length === MAX_IMPORT_ROWS) {
      throw new FileError(
        `This file has more than ${MAX_IMPORT_ROWS.toLocaleString('en-GB')} rows. Split it into smaller files.`,
      );
    }
    rows.push({
      rowNumber,
      cells,
      hasExtraCells: record.slice(header.cellCount).some(normalizeCell),
    });
  }
  if (!header || rows.length === 0) {
    throw new FileError(
      'This file has nothing below its column headings. Add a row for each person.',
    );
  }
  return { rows, ignoredColumns: header.ignoredColumns };
}
