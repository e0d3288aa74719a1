import { formatFilterSummary, listDatePresets } from '../../components/logs/logFilters';
import { countCsvRows } from '../../utils/logCsv';

it.each([
  ['Name\r\n', 0],
  ['Name\r\nAda\r\nSam\r\n', 2],
  ['Name\r\nAda\r\nSa', 1],
  ['Name\r\n"Ada ""A""\r\nOkafor"\r\n', 1],
  ['Name\r\n"Ada\r\n', 0],
])('countCsvRows(%j) is %i', (csv, expectedRowCount) => {
  expect(countCsvRows(csv)).toBe(expectedRowCount);
});

it.each([
  [{}, undefined, ''],
  [{ from: '2026-03-01', to: '2026-03-01' }, 'Gate', '1 Mar 2026 · Gate'],
  [{ from: '2026-03-01', to: '2026-03-07' }, undefined, '1 Mar 2026 to 7 Mar 2026'],
  [{ from: '2026-03-01' }, undefined, 'From 1 Mar 2026'],
  [{ to: '2026-03-07' }, undefined, 'Until 7 Mar 2026'],
])('formatFilterSummary(%j, %s) is "%s"', (range, entranceName, expectedSummary) => {
  expect(formatFilterSummary(range, entranceName)).toBe(expectedSummary);
});

it('includes today in the last 7 days', () => {
  expect(listDatePresets('2026-03-03')).toContainEqual({
    label: 'Last 7 days',
    from: '2026-02-25',
    to: '2026-03-03',
  });
});
