import { emailSchema, nameSchema } from '@foyer/contract/common';
import type { DateOrder } from '@foyer/contract/peopleImport';
import type { z } from 'zod';
import type { FileRow } from './csvFile';
import { parseDate } from './dates';
import { quoteCell, RowError } from './errors';

/** The values that a person has once, however many rows name them. Null is a blank cell. */
export interface PersonValues {
  name: string | null;
  moveInDate: string | null;
  moveOutDate: string | null;
}

export const VALUE_LABELS: Record<keyof PersonValues, string> = {
  name: 'Name',
  moveInDate: 'Move-in date',
  moveOutDate: 'Move-out date',
};
export const VALUE_FIELDS = Object.keys(VALUE_LABELS) as (keyof PersonValues)[];

export function parseCell(label: string, cell: string, schema: z.ZodType<string>): string {
  const result = schema.safeParse(cell);
  if (result.success) return result.data;
  throw new RowError(
    `${label} ${quoteCell(cell)} is not valid. ${result.error.issues[0]?.message}.`,
  );
}

/** Also accepts an address copied from a mail program: "Ann <ann@example.com>" or a mailto link. */
export function normalizeEmail(cell: string): string {
  return cell
    .replace(/^[^<>@]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:|[;,]$/gi, '')
    .trim()
    .toLowerCase();
}

export class PersonValueParser {
  /** Dates repeat within a file, and parsing one costs more than the rest of its row. */
  private readonly dateResults = new Map<string, string | RowError>();

  constructor(private readonly dateOrder: DateOrder | undefined) {}

  parseRow({ cells, hasExtraCells }: FileRow): PersonValues {
    if (hasExtraCells) {
      throw new RowError(
        'This row has more cells than there are column headings. Put quotation marks around text that contains a comma or semicolon.',
      );
    }
    const isVacantUnit = cells.unit && !cells.name && !cells.moveInDate && !cells.moveOutDate;
    if (cells.email) parseCell('Email', normalizeEmail(cells.email), emailSchema);
    else if (!isVacantUnit) {
      throw new RowError('The email is missing. Each person needs one to sign in.');
    }

    return {
      name: cells.name ? parseCell(VALUE_LABELS.name, cells.name, nameSchema) : null,
      moveInDate: this.parseDateCell(VALUE_LABELS.moveInDate, cells.moveInDate),
      moveOutDate: this.parseDateCell(VALUE_LABELS.moveOutDate, cells.moveOutDate),
    };
  }

  private parseDateCell(label: string, cell: string): string | null {
    if (!cell) return null;
    const key = `${label}:${cell}`;
    const result = this.dateResults.get(key) ?? this.tryParseDate(label, cell);
    this.dateResults.set(key, result);
    if (result instanceof RowError) throw result;
    return result;
  }

  private tryParseDate(label: string, cell: string): string | RowError {
    try {
      return parseDate(label, cell, this.dateOrder);
    } catch (error) {
      if (error instanceof RowError) return error;
      throw error;
    }
  }
}
