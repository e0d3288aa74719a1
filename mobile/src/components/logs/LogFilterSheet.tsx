import { dateRangeSchema } from '@foyer/contract/logs';
import type { SiteTree } from '@foyer/contract/sites';
import { useState, type ReactNode } from 'react';
import { getServerTime } from '../../utils/serverClock';
import { convertToWallClock } from '../../utils/time';
import { Field } from '../form/Field';
import { SelectField } from '../form/SelectField';
import { WallClockInput } from '../form/WallClockInput';
import { createEntranceOption, listEntranceChoices } from '../people/accessOptions';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import type { Option } from '../ui/options';
import { listDatePresets, type SheetFilter } from './logFilters';

const DATE_FIELDS = [
  { name: 'from', label: 'First day' },
  { name: 'to', label: 'Last day' },
] as const;

interface Props {
  filter: SheetFilter;
  siteTree: SiteTree | undefined;
  hasEntranceField: boolean;
  onApply(filter: SheetFilter): void;
  onClose(): void;
}

function listEntranceOptions(siteTree: SiteTree | undefined): Option<string | undefined>[] {
  const entrances = siteTree ? listEntranceChoices(siteTree) : [];
  return [
    { value: undefined, label: 'All entrances', icon: 'view-grid-outline' },
    ...entrances.map(createEntranceOption),
  ];
}

/** The date at the entrance's site, or without an entrance at the first site. */
function getSiteDate(siteTree: SiteTree | undefined, entranceId: string | undefined): string {
  const entrance = siteTree?.entrances.find(({ id }) => id === entranceId);
  const site = siteTree?.sites.find(({ id }) => !entrance || id === entrance.siteId);
  return convertToWallClock(getServerTime(), site?.timezone ?? 'UTC').format('YYYY-MM-DD');
}

export function LogFilterSheet({
  filter,
  siteTree,
  hasEntranceField,
  onApply,
  onClose,
}: Props): ReactNode {
  const [draft, setDraft] = useState(filter);
  const today = getSiteDate(siteTree, draft.entranceId);
  const presets = listDatePresets(today);
  const issue = dateRangeSchema.safeParse(draft).error?.issues[0];

  function selectPreset(index: number): void {
    setDraft({ ...draft, from: presets[index]?.from, to: presets[index]?.to });
  }

  return (
    <BottomSheet
      title="Filters"
      onClose={onClose}
      footer={
        <Button label="Apply" isDisabled={issue !== undefined} onPress={() => onApply(draft)} />
      }
    >
      <ChipGroup
        label="Dates"
        options={presets.map(({ label }, index) => ({ value: index, label }))}
        value={presets.findIndex(({ from, to }) => from === draft.from && to === draft.to)}
        onChange={selectPreset}
      />
      {DATE_FIELDS.map(({ name, label }) => (
        <Field
          key={name}
          label={label}
          errorMessage={issue?.path[0] === name ? issue.message : undefined}
        >
          <WallClockInput
            label={label}
            mode="date"
            placeholder="Any"
            value={draft[name] ?? null}
            initialValue={draft.from ?? draft.to ?? today}
            isInvalid={issue?.path[0] === name}
            onChange={(date) => setDraft({ ...draft, [name]: date })}
          />
        </Field>
      ))}
      {hasEntranceField && (
        <SelectField
          label="Entrance"
          options={listEntranceOptions(siteTree)}
          value={draft.entranceId}
          onChange={(entranceId) => setDraft({ ...draft, entranceId })}
        />
      )}
    </BottomSheet>
  );
}
