import { MAX_PAGE_SIZE } from '@foyer/contract/common';
import type { Person } from '@foyer/contract/people';
import type { SiteTree } from '@foyer/contract/sites';
import { useMemo, useState, type ReactNode } from 'react';
import { useField } from '../../hooks/useField';
import { useMembership } from '../../store/accountStore';
import { useQuery } from '../../store/query/queryStore';
import { unitListStore } from '../../store/siteStore';
import { MultiSelectField, SelectField } from '../form/SelectField';
import type { Option } from '../ui/options';
import { QueryStatus } from '../ui/QueryStatus';
import type { PersonForm } from './personForm';

function listBuildingOptions({ sites, buildings }: SiteTree): Option<string>[] {
  const siteNames = new Map(sites.map(({ id, name }) => [id, name]));
  return buildings.map(({ id, name, siteId }) => ({
    value: id,
    label: name,
    caption: siteNames.get(siteId),
  }));
}

function listOccupiedUnitOptions({ unitIds, unitNames }: Person): Option<string>[] {
  return unitIds.map((value, index) => ({ value, label: unitNames[index] ?? '' }));
}

/** Returns undefined if one request can load the units of all buildings. */
function getInitialBuildingId({ buildings }: SiteTree): string | undefined {
  const unitCount = buildings.reduce((sum, building) => sum + building.unitCount, 0);
  return unitCount > MAX_PAGE_SIZE ? buildings[0]?.id : undefined;
}

interface Props {
  form: PersonForm;
  person: Person | null;
  tree: SiteTree;
}

export function UnitsField({ form, person, tree }: Props): ReactNode {
  const unitIds = useField(form, 'unitIds');
  const buildingOptions = useMemo(() => listBuildingOptions(tree), [tree]);
  const [buildingId, setBuildingId] = useState(() => getInitialBuildingId(tree));
  const [selectedOptions, setSelectedOptions] = useState(
    person ? listOccupiedUnitOptions(person) : [],
  );
  const query = useQuery(unitListStore, { orgId: useMembership().orgId, buildingId });

  const captions = new Map(
    buildingOptions.map(({ value, label, caption }) => [value, `${label} · ${caption}`]),
  );
  const loadedOptions = (query.data ?? []).map((unit) => ({
    value: unit.id,
    label: unit.name,
    caption: captions.get(unit.buildingId),
  }));

  // Selected units stay in the list while another building's units are loaded.
  const loadedIds = new Set(loadedOptions.map((option) => option.value));
  const options = [
    ...selectedOptions.filter(({ value }) => !loadedIds.has(value)),
    ...loadedOptions,
  ];

  function selectUnits(selectedIds: string[]): void {
    setSelectedOptions(options.filter((option) => selectedIds.includes(option.value)));
    unitIds.onChange(selectedIds);
  }

  return (
    <>
      {buildingId !== undefined && (
        <SelectField
          label="Show units of"
          options={buildingOptions}
          value={buildingId}
          onChange={setBuildingId}
        />
      )}
      <MultiSelectField
        {...unitIds}
        label="Unit"
        placeholder="None"
        hint="A call to this flat or office rings them, at entrances they can open."
        emptyMessage={query.data ? 'Add units to a building in Sites first.' : 'Loading…'}
        options={options}
        onChange={selectUnits}
      />
      {query.error && <QueryStatus query={query} />}
    </>
  );
}
