import fc from 'fast-check';
import { setServerTime } from '../../utils/serverClock';
import { convertToInstant, convertToWallClock, formatDate } from '../../utils/time';

fc.configureGlobal({ seed: 20_270_108, numRuns: 500 });

const instants = fc
  .integer({ min: Date.UTC(2020, 0) / 60_000, max: Date.UTC(2035, 0) / 60_000 })
  .map((minutes) => minutes * 60_000);
const timezones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

function formatWithIntl(instant, timeZone) {
  return new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
}

it('convertToWallClock agrees with Intl in every timezone', () => {
  fc.assert(
    fc.property(instants, timezones, (instant, timezone) => {
      expect(convertToWallClock(instant, timezone).format('YYYY-MM-DD HH:mm')).toBe(
        formatWithIntl(instant, timezone),
      );
    }),
  );
});

it('convertToInstant returns an instant with the given wall clock', () => {
  fc.assert(
    fc.property(instants, timezones, (instant, timezone) => {
      const wallClock = formatWithIntl(instant, timezone);
      expect(formatWithIntl(convertToInstant(wallClock, timezone), timezone)).toBe(wallClock);
    }),
  );
});

it.each([
  ['a skipped time', '2027-03-28 01:30', 'Europe/London', '2027-03-28T01:30:00.000Z'],
  ['a repeated time', '2027-10-31 01:30', 'Europe/London', '2027-10-31T00:30:00.000Z'],
  ['the hour after a change', '2027-03-14 03:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
  ['midnight', '2027-07-01 00:00', 'Asia/Kathmandu', '2027-06-30T18:15:00.000Z'],
])('convertToInstant resolves %s', (_title, wallClock, timezone, expectedInstant) => {
  expect(convertToInstant(wallClock, timezone)).toBe(expectedInstant);
});

it.each([
  ['2027-01-08T15:00:00Z', 'Tomorrow'],
  ['2027-01-07T15:00:00Z', 'Today'],
  ['2027-01-07T14:59:00Z', 'Yesterday'],
  ['2027-01-05T00:00:00Z', 'Tue 5 Jan'],
  ['2026-12-01T00:00:00Z', '1 Dec 2026'],
])('formatDate shows %s as %s on 8 January in Tokyo', (instant, expectedText) => {
  setServerTime(Date.parse('2027-01-08T03:00:00Z'));

  expect(formatDate(instant, 'Asia/Tokyo')).toBe(expectedText);
});
