import type { SiteTree } from '@foyer/contract/sites';
import type { Unit } from '@foyer/contract/units';
import { useMemo, type ReactNode } from 'react';
import { useField } from '../../hooks/useField';
import { useMembership } from '../../store/accountStore';
import { useQuery } from '../../store/query/queryStore';
import { unitListStore } from '../../store/siteStore';
import { MultiSelectField } from '../form/SelectField';
import type { Option } from '../ui/options';
import { QueryStatus } from '../ui/QueryStatus';
import type { PersonForm } from './personForm';

function listUnitOptions({ sites, buildings }: SiteTree, units: Unit[] = []): Option<string>[] {
  const siteNames = new Map(sites.map(({ id, name }) => [id, name]));
  const captions = new Map(
    buildings.map(({ id, name, siteId }) => [id, `${name} · ${siteNames.get(siteId)}`]),
  );
  return units.map((unit) => ({
    value: unit.id,
    label: unit.name,
    caption: captions.get(unit.buildingId),
  }));
}

export function UnitsField({ form, tree }: { form: PersonForm; tree: SiteTree }): ReactNode {
  const query = useQuery(unitListStore, { orgId: useMembership().orgId });
  const options = useMemo(() => listUnitOptions(tree, query.data), [tree, query.data]);
  const unitIds = useField(form, 'unitIds');
  return (
    <>
      <MultiSelectField
        label="Unit"
        placeholder={query.data ? 'None' : 'Loading…'}
        hint="A call to this flat or office rings them, at entrances they can open"
        emptyMessage={query.data ? 'Add units to a building in Sites first.' : 'Loading…'}
        options={options}
        {...unitIds}
      />
      {query.error && <QueryStatus query={query} />}
    </>
  );
}
