import { newPinSchema, type CreatedPin } from '@foyer/contract/pins';
import { useState, type ReactNode } from 'react';
import { createPin } from '../api/pins';
import { DateTimeField } from '../components/form/DateTimeField';
import { FormScreen } from '../components/form/FormScreen';
import { NumberField } from '../components/form/NumberField';
import {
  getSelectionTimezone,
  listEntranceChoices,
  type EntranceChoice,
} from '../components/people/accessOptions';
import { PersonField } from '../components/people/PersonField';
import { ScheduleField } from '../components/people/ScheduleField';
import { CreatedPinView } from '../components/pins/CreatedPinView';
import { PinCodeField } from '../components/pins/PinCodeField';
import { SiteEntrancesField } from '../components/pins/SiteEntrancesField';
import { Card } from '../components/ui/Card';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { useApiForm } from '../hooks/useApiForm';
import { useField } from '../hooks/useField';
import { useMembership } from '../store/accountStore';
import { useQuery } from '../store/query/queryStore';
import { siteTreeStore } from '../store/siteStore';

const TITLE = 'New PIN';

interface Props {
  entrances: EntranceChoice[];
  onCreated(pin: CreatedPin): void;
}

function PinEditor({ entrances, onCreated }: Props): ReactNode {
  const form = useApiForm({
    schema: newPinSchema,
    defaultValues: {
      code: '',
      userId: '',
      entranceIds: [],
      validFrom: null,
      validTo: null,
      usesLeft: null,
      schedule: null,
    },
    sendRequest: createPin,
    onSuccess: onCreated,
  });
  const entranceIds = useField(form, 'entranceIds');
  const timezone = getSelectionTimezone(entrances, entranceIds.value);

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Create PIN">
      <PinCodeField {...useField(form, 'code')} />
      <PersonField {...useField(form, 'userId')} />
      <SiteEntrancesField entrances={entrances} {...entranceIds} />
      <DateTimeField
        label="Valid from"
        emptyLabel="Now"
        timezone={timezone}
        {...useField(form, 'validFrom')}
      />
      <DateTimeField
        label="Valid to"
        emptyLabel="No end"
        timezone={timezone}
        {...useField(form, 'validTo')}
      />
      <NumberField label="Use limit" placeholder="No limit" {...useField(form, 'usesLeft')} />
      <Card>
        <ScheduleField timezone={timezone} {...useField(form, 'schedule')} />
      </Card>
    </FormScreen>
  );
}

export function PinFormScreen(): ReactNode {
  const query = useQuery(siteTreeStore, useMembership().orgId);
  const [createdPin, setCreatedPin] = useState<CreatedPin>();
  if (createdPin) return <CreatedPinView pin={createdPin} />;
  if (query.data) {
    return <PinEditor entrances={listEntranceChoices(query.data)} onCreated={setCreatedPin} />;
  }
  return (
    <Screen title={TITLE}>
      <QueryStatus query={query} />
    </Screen>
  );
}
