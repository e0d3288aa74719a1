import type { CredentialSummary } from '@foyer/contract/account';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { deletePasskey, deleteSession } from '../api/account';
import { Badge } from '../components/ui/Badge';
import { Button } from '../components/ui/Button';
import { ListItem } from '../components/ui/ListItem';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { credentialStore } from '../store/credentialStore';
import { requestConfirmation } from '../store/feedbackStore';
import { runMutation } from '../store/mutations';
import { useQuery } from '../store/query/queryStore';

const DATE_FORMAT = 'D MMM YYYY';
const REMOVE_BUTTON_PROPS = { variant: 'text', tone: 'error', isCompact: true } as const;

async function confirmSessionDeletion({ id, phoneName }: CredentialSummary): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: `Sign out ${phoneName}?`,
    message: 'It will stop ringing and opening doors. If it is lost, remove its passkey too.',
    confirmLabel: 'Sign out phone',
    isDestructive: true,
  });
  if (isConfirmed) await runMutation(() => deleteSession(id), 'Phone signed out');
}

async function confirmPasskeyDeletion({ id }: CredentialSummary): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Remove this passkey?',
    message:
      'Other phones that used it will be signed out. You can set up a new one with an emailed code.',
    confirmLabel: 'Remove passkey',
    isDestructive: true,
  });
  if (isConfirmed) await runMutation(() => deletePasskey(id), 'Passkey removed');
}

export function PhonesAndPasskeysScreen(): ReactNode {
  const query = useQuery(credentialStore, null);
  return (
    <Screen title="Phones and passkeys">
      <QueryStatus query={query} />
      {query.data && (
        <>
          <Section title="Signed-in phones">
            {query.data.sessions.map((session) => (
              <ListItem
                key={session.id}
                icon="cellphone"
                title={session.phoneName}
                caption={`Last used ${dayjs(session.lastUsedAt).format(DATE_FORMAT)}`}
                trailing={session.isCurrent && <Badge label="This phone" tone="primary" />}
                action={
                  !session.isCurrent && (
                    <Button
                      {...REMOVE_BUTTON_PROPS}
                      label="Sign out"
                      accessibilityLabel={`Sign out ${session.phoneName}`}
                      onPress={() => confirmSessionDeletion(session)}
                    />
                  )
                }
              />
            ))}
          </Section>
          <Section title="Passkeys">
            {query.data.passkeys.length === 0 && (
              <ListItem
                icon="key-remove"
                tone="neutral"
                title="No passkeys"
                caption="You will need an emailed code to sign in again."
              />
            )}
            {query.data.passkeys.map((passkey) => (
              <ListItem
                key={passkey.id}
                icon="key-variant"
                title={passkey.phoneName}
                caption={
                  passkey.isCurrent
                    ? 'Used by this phone'
                    : `Added ${dayjs(passkey.createdAt).format(DATE_FORMAT)}`
                }
                action={
                  <Button
                    {...REMOVE_BUTTON_PROPS}
                    label="Remove"
                    accessibilityLabel={`Remove the passkey of ${passkey.phoneName}`}
                    onPress={() => confirmPasskeyDeletion(passkey)}
                  />
                }
              />
            ))}
          </Section>
        </>
      )}
    </Screen>
  );
}
