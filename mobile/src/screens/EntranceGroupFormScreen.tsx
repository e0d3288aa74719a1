import { entranceGroupFieldsSchema, type SiteTree } from '@foyer/contract/sites';
import type { ReactNode } from 'react';
import { createEntranceGroup, deleteEntranceGroup, updateEntranceGroup } from '../api/sites';
import { ENTRANCE_TYPES } from '../components/entrances/entranceLabels';
import { MultiSelectField } from '../components/form/SelectField';
import type { Option } from '../components/ui/options';
import { StructureFormScreen } from '../components/sites/StructureFormScreen';
import { useApiForm } from '../hooks/useApiForm';
import { useCloseAfterSave } from '../hooks/useCloseAfterSave';
import { useField } from '../hooks/useField';
import type { ScreenProps } from '../navigation/types';
import { useMembership } from '../store/accountStore';
import { useQuery } from '../store/query/queryStore';
import { siteTreeStore } from '../store/siteStore';

function listEntranceOptions(tree: SiteTree, siteId: string): Option<string>[] {
  return tree.entrances
    .filter((entrance) => entrance.siteId === siteId)
    .map(({ id, name, type, buildingId }) => ({
      value: id,
      label: name,
      caption: tree.buildings.find((building) => building.id === buildingId)?.name,
      icon: ENTRANCE_TYPES[type].icon,
    }));
}

export function EntranceGroupFormScreen({ route }: ScreenProps<'EntranceGroupForm'>): ReactNode {
  const { siteId, group } = route.params;
  const tree = useQuery(siteTreeStore, useMembership().orgId).data;
  const form = useApiForm({
    schema: entranceGroupFieldsSchema,
    defaultValues: { name: group?.name ?? '', entranceIds: group?.entranceIds ?? [] },
    sendRequest: (fields) =>
      group ? updateEntranceGroup(group.id, fields) : createEntranceGroup(siteId, fields),
    onSuccess: useCloseAfterSave(),
  });
  return (
    <StructureFormScreen
      noun="entrance group"
      record={group}
      form={form}
      nameField={{ ...useField(form, 'name'), hint: 'Such as Residents or Deliveries.' }}
      deleteRecord={deleteEntranceGroup}
      deletionMessage="A group can be deleted once nobody has access through it. Its entrances are kept."
    >
      <MultiSelectField
        label="Entrances"
        hint="Everyone with access to this group can open these entrances."
        emptyMessage="This site has no entrances yet."
        options={tree ? listEntranceOptions(tree, siteId) : []}
        {...useField(form, 'entranceIds')}
      />
    </StructureFormScreen>
  );
}
