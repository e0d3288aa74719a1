import { nameFieldsSchema } from '@foyer/contract/sites';
import type { ReactNode } from 'react';
import { createBuilding, deleteBuilding, updateBuilding } from '../api/sites';
import { StructureFormScreen } from '../components/sites/StructureFormScreen';
import { useApiForm } from '../hooks/useApiForm';
import { useCloseAfterSave } from '../hooks/useCloseAfterSave';
import { useField } from '../hooks/useField';
import type { ScreenProps } from '../navigation/types';

export function BuildingFormScreen({ route }: ScreenProps<'BuildingForm'>): ReactNode {
  const { siteId, building } = route.params;
  const form = useApiForm({
    schema: nameFieldsSchema,
    defaultValues: { name: building?.name ?? '' },
    sendRequest: (fields) =>
      building ? updateBuilding(building.id, fields) : createBuilding(siteId, fields),
    onSuccess: useCloseAfterSave(),
  });
  return (
    <StructureFormScreen
      noun="building"
      record={building}
      form={form}
      nameField={{ ...useField(form, 'name'), hint: 'Such as Block A or Main house.' }}
      deleteRecord={deleteBuilding}
      deletionMessage="A building can be deleted once it has no entrances or units."
    />
  );
}
