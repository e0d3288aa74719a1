import { moveDateSchema } from '@foyer/contract/people';
import type { DateOrder } from '@foyer/contract/peopleImport';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import { AmbiguousDateError, quoteCell, RowError } from './errors';

dayjs.extend(customParseFormat);

// The formats apply to the result of normalizeDate.
const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'D MMM YYYY',
  'D MMM YY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
  'YYYYMMDD',
];
const FORMATS_BY_ORDER: Record<DateOrder, string[]> = {
  dayFirst: ['D M YYYY', 'D M YY'],
  monthFirst: ['M D YYYY', 'M D YY'],
};
const ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'day first',
  monthFirst: 'month first',
};

const SERIAL_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
// A time with an offset does not match, other than midnight UTC: its date depends on the timezone.
const TIME_PATTERN = /[ t](\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?|00:00:00(\.0+)?z)$/;

/** Converts "Mon, 01-FEB-2027 00:00" to "1 Feb 2027". */
function normalizeDate(cell: string): string {
  return cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/\b0(?=\d\b.)/g, '')
    .replace(/(?<=^\d{4}\D\d\d?\D)0/, '')
    .replace(/[\s\p{P}]+/gu, ' ')
    .replace(/[a-z]/, (letter) => letter.toUpperCase())
    .trim();
}

function findIsoDate(text: string, formats: string[]): string | undefined {
  const date = dayjs(text, formats, true);
  return moveDateSchema.safeParse(date.format('YYYY-MM-DD')).data;
}

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

export function formatDate(isoDate: string): string {
  return DATE_FORMAT.format(new Date(isoDate));
}

/** Returns `YYYY-MM-DD`. Without `dateOrder`, throws if the two orders give different dates. */
export function parseDate(label: string, cell: string, dateOrder?: DateOrder): string {
  const text = normalizeDate(cell);
  const subject = `${label} ${quoteCell(cell)}`;
  // The date of a serial number depends on the workbook's date system, which a CSV file omits.
  if (SERIAL_NUMBER_PATTERN.test(cell)) {
    throw new RowError(
      `${subject} is a number. Format the column as a date and save the file again.`,
    );
  }
  const isOrderNeeded = /^\d\d? \d\d? \d+$/.test(text);
  if (isOrderNeeded && dateOrder) {
    const date = findIsoDate(text, FORMATS_BY_ORDER[dateOrder]);
    if (date) return date;
    throw new RowError(
      `${subject} is not a date with the ${ORDER_LABELS[dateOrder]}. Write it like 2027-03-25.`,
    );
  }

  const formatLists = isOrderNeeded ? Object.values(FORMATS_BY_ORDER) : [UNAMBIGUOUS_FORMATS];
  const [date, otherDate] = new Set(
    formatLists.flatMap((formats) => findIsoDate(text, formats) ?? []),
  );
  if (!date) throw new RowError(`${subject} is not a date. Write it like 2027-03-25.`);
  if (otherDate) {
    throw new AmbiguousDateError(
      `${subject} could be ${formatDate(date)} or ${formatDate(otherDate)}. Choose the date order, or write it like 2027-03-25.`,
    );
  }
  return date;
}
