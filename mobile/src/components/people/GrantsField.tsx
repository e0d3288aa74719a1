import type { SiteTree } from '@foyer/contract/sites';
import { useMemo, type ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { MultiSelectField } from '../form/SelectField';
import { listGrantTargets } from './accessOptions';
import { GrantCard } from './GrantCard';
import type { PersonForm } from './personForm';

const UNLIMITED_GRANT = { validFrom: null, validTo: null, schedule: null };

export function GrantsField({ form, tree }: { form: PersonForm; tree: SiteTree }): ReactNode {
  const { control } = form;
  const { fields: grants, append, remove } = useFieldArray({ control, name: 'grants' });
  const error = useFormState({ control, name: 'grants' }).errors.grants;
  const targets = useMemo(() => listGrantTargets(tree), [tree]);
  const grantedIds = grants.map((grant) => grant.entranceId ?? grant.entranceGroupId);

  function selectTargets(targetIds: typeof grantedIds): void {
    remove(grantedIds.flatMap((id, index) => (targetIds.includes(id) ? [] : index)));
    for (const { field, value } of targets) {
      if (targetIds.includes(value) && !grantedIds.includes(value)) {
        append({ ...UNLIMITED_GRANT, [field]: value });
      }
    }
  }

  return (
    <>
      <MultiSelectField
        label="Access"
        placeholder="Choose entrances or groups"
        emptyMessage="Add an entrance in Sites first."
        errorMessage={error?.root?.message ?? error?.message}
        options={targets}
        value={grantedIds}
        onChange={selectTargets}
      />
      {grants.map((grant, index) => {
        const target = targets.find(({ value }) => value === grantedIds[index]);
        return target && <GrantCard key={grant.id} form={form} index={index} target={target} />;
      })}
    </>
  );
}
