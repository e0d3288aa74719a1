import type { Entrance } from '@foyer/contract/entrances';
import {
  MAX_VISITOR_PIN_DAYS,
  newVisitorPinSchema,
  type CreatedPin,
  type NewVisitorPin,
} from '@foyer/contract/pins';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { createVisitorPin } from '../api/pins';
import { DateTimeField } from '../components/form/DateTimeField';
import { Field } from '../components/form/Field';
import { FormScreen } from '../components/form/FormScreen';
import { TextField } from '../components/form/TextField';
import { getSelectionTimezone } from '../components/people/accessOptions';
import { CreatedPinView } from '../components/pins/CreatedPinView';
import { SiteEntrancesField } from '../components/pins/SiteEntrancesField';
import type { Option } from '../components/ui/options';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useApiForm } from '../hooks/useApiForm';
import { useField, type FieldBinding } from '../hooks/useField';
import { useMembership } from '../store/accountStore';
import { entranceListStore } from '../store/entranceStore';
import { useQuery } from '../store/query/queryStore';
import { getServerTime } from '../utils/serverClock';

const TITLE = 'New visitor PIN';

const KIND_OPTIONS: Option<NewVisitorPin['kind']>[] = [
  { value: 'delivery', label: 'Delivery', icon: 'package-variant-closed' },
  { value: 'visitor', label: 'Visitor', icon: 'account-outline' },
];

const KIND_TEXTS = {
  delivery: { hint: 'Works once.', placeholder: 'Such as Groceries' },
  visitor: { hint: 'Works any number of times until it ends.', placeholder: 'Such as Mum' },
};

interface Props {
  entrances: Entrance[];
  onCreated(pin: CreatedPin): void;
}

function VisitorPinEditor({ entrances, onCreated }: Props): ReactNode {
  const form = useApiForm({
    schema: newVisitorPinSchema,
    defaultValues: {
      kind: 'delivery',
      label: '',
      entranceIds: entrances.length === 1 ? entrances.map(({ id }) => id) : [],
      validFrom: null,
      validTo: dayjs(getServerTime()).add(1, 'day').startOf('minute').toISOString(),
    },
    sendRequest: createVisitorPin,
    onSuccess: onCreated,
  });
  const kind: FieldBinding<NewVisitorPin['kind']> = useField(form, 'kind');
  const entranceIds = useField(form, 'entranceIds');
  const timezone = getSelectionTimezone(entrances, entranceIds.value);
  const { hint, placeholder } = KIND_TEXTS[kind.value];

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Create PIN">
      <Field label="Type" hint={hint}>
        <SegmentedControl label="Type" options={KIND_OPTIONS} {...kind} />
      </Field>
      <TextField label="Who is it for?" placeholder={placeholder} {...useField(form, 'label')} />
      <SiteEntrancesField entrances={entrances} {...entranceIds} />
      <DateTimeField
        label="Valid from"
        emptyLabel="Now"
        timezone={timezone}
        {...useField(form, 'validFrom')}
      />
      <DateTimeField
        label="Valid to"
        hint={`At most ${MAX_VISITOR_PIN_DAYS} days after it starts.`}
        timezone={timezone}
        {...useField(form, 'validTo')}
      />
    </FormScreen>
  );
}

export function VisitorPinFormScreen(): ReactNode {
  const { orgId } = useMembership();
  const query = useQuery(entranceListStore, null);
  const entrances = query.data?.filter(
    (entrance) => entrance.orgId === orgId && !entrance.accessEndedAt,
  );
  const [createdPin, setCreatedPin] = useState<CreatedPin>();
  if (createdPin) return <CreatedPinView pin={createdPin} />;
  if (entrances) return <VisitorPinEditor entrances={entrances} onCreated={setCreatedPin} />;
  return (
    <Screen title={TITLE}>
      <QueryStatus query={query} />
    </Screen>
  );
}
