import {
  newGuestInviteSchema,
  type GuestInvite,
  type NewGuestInvite,
} from '@foyer/contract/guestInvites';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { createGuestInvite, updateGuestInvite } from '../api/guestInvites';
import { DateTimeField } from '../components/form/DateTimeField';
import { FormScreen } from '../components/form/FormScreen';
import { MultiSelectField } from '../components/form/SelectField';
import { EMAIL_INPUT_PROPS, TextField } from '../components/form/TextField';
import {
  createEntranceOption,
  getSelectionTimezone,
  listEntranceChoices,
  type EntranceChoice,
} from '../components/people/accessOptions';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { useApiForm } from '../hooks/useApiForm';
import { useCloseAfterSave } from '../hooks/useCloseAfterSave';
import { useField } from '../hooks/useField';
import type { ScreenProps } from '../navigation/types';
import { useMembership } from '../store/accountStore';
import { guestInviteStore } from '../store/guestInviteStore';
import { useQuery } from '../store/query/queryStore';
import { siteTreeStore } from '../store/siteStore';
import { getServerTime } from '../utils/serverClock';

function createDefaultValues(): NewGuestInvite {
  const now = dayjs(getServerTime()).startOf('minute');
  return {
    email: '',
    name: '',
    entranceIds: [],
    validFrom: now.toISOString(),
    validTo: now.add(1, 'day').toISOString(),
  };
}

interface Props {
  title: string;
  invite: GuestInvite | null;
  entrances: EntranceChoice[];
}

function GuestInviteEditor({ title, invite, entrances }: Props): ReactNode {
  const form = useApiForm({
    schema: newGuestInviteSchema,
    defaultValues: invite ?? createDefaultValues(),
    sendRequest: ({ email, name, ...access }) =>
      invite ? updateGuestInvite(invite.id, access) : createGuestInvite({ email, name, ...access }),
    onSuccess: useCloseAfterSave(invite ? 'Invite changed' : 'Sending the invite'),
  });
  const name = useField(form, 'name');
  const entranceIds = useField(form, 'entranceIds');
  const timezone = getSelectionTimezone(entrances, entranceIds.value);

  return (
    <FormScreen title={title} form={form} submitLabel={invite ? 'Save' : 'Send invite'}>
      <TextField
        label="Email"
        hint={
          invite
            ? 'They are emailed the new details.'
            : 'They accept by signing in with this address.'
        }
        readOnly={invite !== null}
        {...EMAIL_INPUT_PROPS}
        {...useField(form, 'email')}
      />
      {!invite && (
        <TextField
          label="Name"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
          {...name}
        />
      )}
      <MultiSelectField
        label="Entrances"
        emptyMessage="Add an entrance in Sites first."
        options={entrances.map(createEntranceOption)}
        {...entranceIds}
      />
      <DateTimeField label="Valid from" timezone={timezone} {...useField(form, 'validFrom')} />
      <DateTimeField label="Valid to" timezone={timezone} {...useField(form, 'validTo')} />
    </FormScreen>
  );
}

export function GuestInviteFormScreen({ route }: ScreenProps<'GuestInviteForm'>): ReactNode {
  const inviteQuery = useQuery(guestInviteStore, route.params?.inviteId ?? null);
  const treeQuery = useQuery(siteTreeStore, useMembership().orgId);
  const title = route.params ? 'Change invite' : 'Invite guest';
  if (treeQuery.data && inviteQuery.data !== undefined) {
    const entrances = listEntranceChoices(treeQuery.data);
    return <GuestInviteEditor title={title} invite={inviteQuery.data} entrances={entrances} />;
  }
  return (
    <Screen title={title}>
      <QueryStatus query={treeQuery.data ? inviteQuery : treeQuery} />
    </Screen>
  );
}
