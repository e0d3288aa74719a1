import { entranceTypeSchema, type Entrance } from '@foyer/contract/entrances';
import {
  DEFAULT_ENTRANCE_SETTINGS,
  entranceSettingsSchema,
  type EntranceSettings,
} from '@foyer/contract/entranceSettings';
import { CommonActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { createEntrance, deleteEntrance, updateEntrance } from '../api/entranceSettings';
import { ENTRANCE_TYPES } from '../components/entrances/entranceLabels';
import { SelectField } from '../components/form/SelectField';
import { CameraField, ControllerFields } from '../components/sites/HardwareFields';
import { LocationCheckFields } from '../components/sites/LocationCheckFields';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { StructureFormScreen } from '../components/sites/StructureFormScreen';
import { useApiForm } from '../hooks/useApiForm';
import { useCloseAfterSave } from '../hooks/useCloseAfterSave';
import { useField } from '../hooks/useField';
import type { ScreenProps } from '../navigation/types';
import { useStackNavigation } from '../navigation/stack';
import { useMembership } from '../store/accountStore';
import { entranceStore } from '../store/entranceStore';
import { useQuery } from '../store/query/queryStore';
import { pickChangedFields } from '../utils/changedFields';

const TYPE_OPTIONS = entranceTypeSchema.options.map((value) => ({
  value,
  ...ENTRANCE_TYPES[value],
}));

interface Props extends Pick<Entrance, 'orgId' | 'siteId' | 'buildingId'> {
  entrance?: Entrance;
}

function EntranceForm({ orgId, siteId, buildingId, entrance }: Props): ReactNode {
  const navigation = useStackNavigation();
  const [initialSettings] = useState<EntranceSettings>(
    entrance ?? { ...DEFAULT_ENTRANCE_SETTINGS, buildingId, name: '', type: 'door' },
  );
  const form = useApiForm({
    schema: entranceSettingsSchema,
    defaultValues: initialSettings,
    sendRequest: (settings) =>
      entrance
        ? updateEntrance(entrance.id, pickChangedFields(initialSettings, settings))
        : createEntrance(settings),
    onSuccess: useCloseAfterSave(),
  });

  async function deleteEntranceAndCloseDetail(entranceId: string): Promise<void> {
    await deleteEntrance(entranceId);
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.name !== 'EntranceDetail');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  return (
    <StructureFormScreen
      noun="entrance"
      record={entrance}
      form={form}
      nameField={{ ...useField(form, 'name'), hint: 'Residents see this name when it rings.' }}
      deleteRecord={deleteEntranceAndCloseDetail}
      deletionMessage="An entrance can be deleted once no group, person, PIN or guest has it. It is removed from favourites and from ended PINs and invites. Its logs are kept."
    >
      <SelectField label="Type" options={TYPE_OPTIONS} {...useField(form, 'type')} />
      <ControllerFields form={form} orgId={orgId} siteId={siteId} entranceId={entrance?.id} />
      <CameraField form={form} orgId={orgId} siteId={siteId} />
      <LocationCheckFields form={form} />
    </StructureFormScreen>
  );
}

function ExistingEntranceForm({ entranceId }: { entranceId: string }): ReactNode {
  const query = useQuery(entranceStore, entranceId);
  if (query.data) return <EntranceForm {...query.data} entrance={query.data} />;
  return (
    <Screen title="Edit entrance">
      <QueryStatus query={query} />
    </Screen>
  );
}

export function EntranceFormScreen({ route: { params } }: ScreenProps<'EntranceForm'>): ReactNode {
  const { orgId } = useMembership();
  return 'entranceId' in params ? (
    <ExistingEntranceForm {...params} />
  ) : (
    <EntranceForm {...params} orgId={orgId} />
  );
}
