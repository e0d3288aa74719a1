import type { DateOrder, ImportOutcome, ImportPreview } from '@foyer/contract/peopleImport';
import { useMemo, useState, type ReactNode } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { PeopleImport } from '../../store/peopleImportActions';
import { formatCount, matchesSearch } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import type { Option } from '../ui/options';
import { SearchField } from '../ui/SearchField';
import { ImportRowList, OUTCOME_BADGES } from './ImportRowList';
import { ImportTotals } from './ImportTotals';

const DATE_ORDER_OPTIONS: Option<DateOrder | undefined>[] = [
  { value: 'dayFirst', label: '1 February' },
  { value: 'monthFirst', label: '2 January' },
];

function listOutcomeOptions({ rowCounts }: ImportPreview): Option<ImportOutcome | null>[] {
  const options = (Object.keys(OUTCOME_BADGES) as ImportOutcome[])
    .filter((outcome) => rowCounts[outcome] > 0)
    .map((outcome) => ({
      value: outcome,
      label: `${OUTCOME_BADGES[outcome].label} (${rowCounts[outcome].toLocaleString('en-GB')})`,
    }));
  return [{ value: null, label: 'All' }, ...options];
}

function ImportWarnings({ preview }: { preview: ImportPreview }): ReactNode {
  const { ignoredColumns, personWithoutAccessCount } = preview;
  const people = formatCount(personWithoutAccessCount, 'new person has', 'new people have');
  return (
    <>
      {ignoredColumns.length > 0 && (
        <Banner tone="warning" message={`Columns not imported: ${ignoredColumns.join(', ')}`} />
      )}
      {personWithoutAccessCount > 0 && (
        <Banner
          tone="warning"
          message={`${people} no entrance group, so they cannot open doors or be rung.`}
        />
      )}
    </>
  );
}

interface Props {
  peopleImport: PeopleImport;
  onChangeDateOrder(dateOrder: DateOrder | undefined): void;
  /** Options, shown above the filters. */
  children: ReactNode;
}

export function ImportReview({ peopleImport, onChangeDateOrder, children }: Props): ReactNode {
  const { file, preview } = peopleImport;
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const rows = useMemo(
    () =>
      preview.rows
        .filter((row) => outcome === null || row.outcome === outcome)
        .filter(
          (row) =>
            !search || matchesSearch([row.name, row.email, ...row.details].join(' '), search),
        ),
    [preview, outcome, search],
  );

  return (
    <ImportRowList rows={rows}>
      <ImportTotals summary={preview} />
      {(preview.needsDateOrder || file.dateOrder !== undefined) && (
        <Card isPadded>
          <AppText variant="bodyStrong">In this file, which day is 01/02?</AppText>
          <ChipGroup
            label="Date order"
            options={DATE_ORDER_OPTIONS}
            value={file.dateOrder}
            onChange={onChangeDateOrder}
          />
        </Card>
      )}
      <ImportWarnings preview={preview} />
      {children}
      <SearchField label="Search rows" value={searchText} onChange={setSearchText} />
      <ChipGroup
        label="Outcome"
        options={listOutcomeOptions(preview)}
        value={outcome}
        onChange={setOutcome}
      />
      {rows.length === 0 && (
        <AppText color="neutral" align="center">
          No rows match. Try another search.
        </AppText>
      )}
    </ImportRowList>
  );
}
