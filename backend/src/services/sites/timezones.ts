import { TIMEZONE_ERROR, type Timezone } from '@foyer/contract/sites';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { ValidationError } from '../../core/errors';

// The names come from PostgreSQL because Intl.supportedValuesOf omits current ones, such as
// Asia/Kolkata. Names such as CET are excluded because AT TIME ZONE reads them as fixed offsets.
const TIMEZONE_NAMES_SQL = `
  SELECT name FROM pg_timezone_names
  WHERE name = 'UTC' OR name ~ '^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/'
  ORDER BY name`;

// Building the list creates an Intl formatter for each of about 550 names.
let cachedTimezones: Timezone[] | undefined;

/** Such as "India Standard Time". Undefined if Intl does not support `timeZone`. */
function describeTimezone(timeZone: string): string | undefined {
  try {
    const formatter = new Intl.DateTimeFormat('en-GB', { timeZone, timeZoneName: 'longGeneric' });
    return formatter.formatToParts().find((part) => part.type === 'timeZoneName')?.value;
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}

/** Lists the timezones that both PostgreSQL and Intl support. */
export async function listTimezones(context: AppContext): Promise<Timezone[]> {
  if (cachedTimezones) return cachedTimezones;
  const rows = await selectRows<{ name: string }>(context, TIMEZONE_NAMES_SQL, {});
  cachedTimezones = rows.flatMap(({ name }) => {
    const description = describeTimezone(name);
    return description ? [{ name, description }] : [];
  });
  return cachedTimezones;
}

/** Returns the listed name that `text` matches, ignoring case and reading spaces as underscores. */
export async function parseTimezone(context: AppContext, text: string): Promise<string> {
  const normalizedText = text.toLowerCase().replaceAll(' ', '_');
  const timezones = await listTimezones(context);
  const timezone = timezones.find(({ name }) => name.toLowerCase() === normalizedText);
  if (!timezone) throw new ValidationError({ field: 'timezone', message: TIMEZONE_ERROR });
  return timezone.name;
}
