import { unitFieldsSchema } from '@foyer/contract/units';
import type { ReactNode } from 'react';
import { createUnit, deleteUnit, updateUnit } from '../api/units';
import { TextField } from '../components/form/TextField';
import { StructureFormScreen } from '../components/sites/StructureFormScreen';
import { useApiForm } from '../hooks/useApiForm';
import { useCloseAfterSave } from '../hooks/useCloseAfterSave';
import { useField } from '../hooks/useField';
import type { ScreenProps } from '../navigation/types';

export function UnitFormScreen({ route }: ScreenProps<'UnitForm'>): ReactNode {
  const { buildingId, unit } = route.params;
  const form = useApiForm({
    schema: unitFieldsSchema,
    defaultValues: { name: unit?.name ?? '', dialCode: unit?.dialCode ?? '' },
    sendRequest: (fields) => (unit ? updateUnit(unit.id, fields) : createUnit(buildingId, fields)),
    onSuccess: useCloseAfterSave(),
  });
  return (
    <StructureFormScreen
      noun="unit"
      record={unit}
      form={form}
      nameField={{ ...useField(form, 'name'), hint: 'Such as Flat 12 or Suite 3.' }}
      deleteRecord={deleteUnit}
      deletionMessage="A unit can be deleted once it has no occupants. Its past calls are kept."
    >
      <TextField
        label="Dial code"
        hint="What a visitor dials at the panel to ring this unit."
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        {...useField(form, 'dialCode')}
      />
    </StructureFormScreen>
  );
}
