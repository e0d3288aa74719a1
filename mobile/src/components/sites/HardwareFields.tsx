import type { Controller } from '@foyer/contract/devices';
import type { EntranceSettings } from '@foyer/contract/entranceSettings';
import type { ReactNode } from 'react';
import type { ApiForm } from '../../hooks/useApiForm';
import { useField } from '../../hooks/useField';
import { cameraListStore } from '../../store/cameraStore';
import { controllerListStore } from '../../store/deviceStore';
import { useQuery } from '../../store/query/queryStore';
import { NumberField } from '../form/NumberField';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import type { Option } from '../ui/options';
import { QueryStatus } from '../ui/QueryStatus';

const ALL_RELAYS = [1, 2, 3, 4, 5, 6, 7, 8];

interface Props {
  form: ApiForm<EntranceSettings>;
  orgId: string;
  siteId: string;
}

/** Lists every relay for a controller that has never connected, and so has reported none. */
function listRelayOptions(
  controller: Controller,
  entranceId: string | undefined,
): Option<number>[] {
  const knownRelays = [...controller.relays, ...controller.entrances].map(({ relay }) => relay);
  const relays = ALL_RELAYS.filter(
    (relay) => controller.relays.length === 0 || knownRelays.includes(relay),
  );
  return relays.map((relay) => {
    const otherEntrance = controller.entrances.find(
      (entrance) => entrance.relay === relay && entrance.id !== entranceId,
    );
    return {
      value: relay,
      label: `Relay ${relay}`,
      caption: otherEntrance && `Already opens ${otherEntrance.name}`,
    };
  });
}

export function ControllerFields({
  form,
  orgId,
  siteId,
  entranceId,
}: Props & { entranceId: string | undefined }): ReactNode {
  const query = useQuery(controllerListStore, orgId);
  const controllerField = useField(form, 'controllerId');
  const relayField = useField(form, 'relay');
  const pulseField = useField(form, 'pulseSeconds');
  if (!query.data) return <QueryStatus query={query} />;

  const controllers = query.data.filter((candidate) => candidate.siteId === siteId);
  const controller = controllers.find(({ id }) => id === controllerField.value);
  const relayInfo = controller?.relays.find(({ relay }) => relay === relayField.value);
  // An invalid pulseSeconds stays editable, because it would block the submission.
  const isPulseSetOnDevice = relayInfo?.supportsPulseSeconds === false && !pulseField.errorMessage;

  function selectController(controllerId: string | null): void {
    if (controllerId !== controllerField.value) relayField.onChange(null);
    controllerField.onChange(controllerId);
  }

  return (
    <>
      <SelectField
        label="Controller"
        hint={
          controllers.length === 0
            ? 'To unlock this entrance, add a controller to its site in Devices.'
            : undefined
        }
        options={[
          { value: null, label: 'Not assigned' },
          ...controllers.map(({ id, serial, model }) => ({
            value: id,
            label: serial,
            caption: model,
          })),
        ]}
        {...controllerField}
        onChange={selectController}
      />
      {controller && (
        <SelectField
          label="Relay"
          options={listRelayOptions(controller, entranceId)}
          {...relayField}
        />
      )}
      {isPulseSetOnDevice ? (
        <TextField
          label="Unlock time"
          hint="Change it in the relay’s own settings."
          value="Set on the device"
          onChange={pulseField.onChange}
          readOnly
        />
      ) : (
        <NumberField label="Unlock time (seconds)" hint="From 1 to 30." {...pulseField} />
      )}
    </>
  );
}

export function CameraField({ form, orgId, siteId }: Props): ReactNode {
  const query = useQuery(cameraListStore, orgId);
  const cameraField = useField(form, 'cameraId');
  if (!query.data) return <QueryStatus query={query} />;

  const cameras = query.data.filter((camera) => camera.siteId === siteId);
  return (
    <SelectField
      label="Camera"
      hint="Everyone who can unlock this entrance can watch its camera."
      options={[
        { value: null, label: 'No camera' },
        ...cameras.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      {...cameraField}
    />
  );
}
