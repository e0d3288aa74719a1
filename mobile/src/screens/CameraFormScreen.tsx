import { cameraBodySchema } from '@foyer/contract/cameras';
import type { Entrance } from '@foyer/contract/entrances';
import type { ReactNode } from 'react';
import { ENTRANCE_TYPES } from '../components/entrances/entranceLabels';
import { FormScreen } from '../components/form/FormScreen';
import { MultiSelectField } from '../components/form/SelectField';
import { TextField } from '../components/form/TextField';
import type { Option } from '../components/ui/options';
import { useApiForm } from '../hooks/useApiForm';
import { useCloseAfterSave } from '../hooks/useCloseAfterSave';
import { useField } from '../hooks/useField';
import type { ScreenProps } from '../navigation/types';
import { updateCamera } from '../store/cameraStore';
import { entranceListStore } from '../store/entranceStore';
import { useQuery } from '../store/query/queryStore';

function createEntranceOption(entrance: Entrance, cameraId: string): Option<string> {
  const hasOtherCamera = entrance.cameraId !== null && entrance.cameraId !== cameraId;
  return {
    value: entrance.id,
    label: entrance.name,
    caption: `${entrance.buildingName}${hasOtherCamera ? ' · Replaces its current camera' : ''}`,
    icon: ENTRANCE_TYPES[entrance.type].icon,
  };
}

export function CameraFormScreen({ route }: ScreenProps<'CameraForm'>): ReactNode {
  const { camera } = route.params;
  const entrances = useQuery(entranceListStore, null).data ?? [];
  const form = useApiForm({
    schema: cameraBodySchema,
    defaultValues: { name: camera.name, entranceIds: camera.entranceIds },
    sendRequest: (body) => updateCamera(camera.id, body),
    onSuccess: useCloseAfterSave('Camera saved'),
  });

  return (
    <FormScreen title="Edit camera" subtitle={camera.siteName} form={form}>
      <TextField label="Name" {...useField(form, 'name')} />
      <MultiSelectField
        label="Entrances"
        placeholder="None"
        hint="Anyone who can unlock one of these entrances can watch this camera live. It also takes a picture for the log at each call, unlock, denial and alarm there."
        emptyMessage="This site has no entrances yet."
        options={entrances
          .filter((entrance) => entrance.siteId === camera.siteId)
          .map((entrance) => createEntranceOption(entrance, camera.id))}
        {...useField(form, 'entranceIds')}
      />
    </FormScreen>
  );
}
