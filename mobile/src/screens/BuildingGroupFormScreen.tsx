import { nameFieldsSchema } from '@foyer/contract/sites';
import type { ReactNode } from 'react';
import { createBuildingGroup, deleteBuildingGroup, updateBuildingGroup } from '../api/sites';
import { StructureFormScreen } from '../components/sites/StructureFormScreen';
import { useApiForm } from '../hooks/useApiForm';
import { useCloseAfterSave } from '../hooks/useCloseAfterSave';
import { useField } from '../hooks/useField';
import type { ScreenProps } from '../navigation/types';
import { useMembership } from '../store/accountStore';

export function BuildingGroupFormScreen({ route }: ScreenProps<'BuildingGroupForm'>): ReactNode {
  const { group } = route.params;
  const { orgId } = useMembership();
  const form = useApiForm({
    schema: nameFieldsSchema,
    defaultValues: { name: group?.name ?? '' },
    sendRequest: (fields) =>
      group ? updateBuildingGroup(group.id, fields) : createBuildingGroup(orgId, fields),
    onSuccess: useCloseAfterSave(),
  });
  return (
    <StructureFormScreen
      noun="building group"
      record={group}
      form={form}
      nameField={{
        ...useField(form, 'name'),
        hint: 'Such as a region or an estate. To put a site in this group, edit the site.',
      }}
      deleteRecord={deleteBuildingGroup}
      deletionMessage="A group can be deleted once it has no sites."
    />
  );
}
