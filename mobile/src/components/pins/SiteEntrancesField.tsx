import { useState, type ReactNode } from 'react';
import { MultiSelectField, SelectField } from '../form/SelectField';
import { createEntranceOption, type EntranceChoice } from '../people/accessOptions';

interface Props {
  entrances: EntranceChoice[];
  value: string[];
  errorMessage?: string;
  onChange(entranceIds: string[]): void;
}

/** Selects entrances at one site. The site field appears only if there is a choice. */
export function SiteEntrancesField({ entrances, ...binding }: Props): ReactNode {
  const [selectedSiteId, setSelectedSiteId] = useState<string>();
  const siteId = selectedSiteId ?? entrances[0]?.siteId;
  const siteOptions = new Map(
    entrances.map((entrance) => [
      entrance.siteId,
      { value: entrance.siteId, label: entrance.siteName },
    ]),
  );

  function selectSite(newSiteId: string): void {
    setSelectedSiteId(newSiteId);
    if (newSiteId !== siteId) binding.onChange([]);
  }

  return (
    <>
      {siteOptions.size > 1 && (
        <SelectField
          label="Site"
          options={[...siteOptions.values()]}
          value={siteId ?? ''}
          onChange={selectSite}
        />
      )}
      <MultiSelectField
        label="Entrances"
        emptyMessage="You have no entrances for a PIN to open yet."
        options={entrances
          .filter((entrance) => entrance.siteId === siteId)
          .map(createEntranceOption)}
        {...binding}
      />
    </>
  );
}
