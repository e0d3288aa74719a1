import type { Person } from '@foyer/contract/people';
import type { SiteTree } from '@foyer/contract/sites';
import { useState, type ReactNode } from 'react';
import { removePerson } from '../api/people';
import { FormScreen } from '../components/form/FormScreen';
import { EMAIL_INPUT_PROPS, TextField } from '../components/form/TextField';
import { GrantsField } from '../components/people/GrantsField';
import { MoveDateFields } from '../components/people/MoveDateFields';
import { personFormSchema } from '../components/people/personForm';
import { RoleFields } from '../components/people/RoleFields';
import { UnitsField } from '../components/people/UnitsField';
import { Banner } from '../components/ui/Banner';
import { Card } from '../components/ui/Card';
import type { DestructiveAction } from '../components/ui/confirmationSheet';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { SwitchRow } from '../components/ui/SwitchRow';
import { useApiForm } from '../hooks/useApiForm';
import { useCloseAfterSave } from '../hooks/useCloseAfterSave';
import { useField } from '../hooks/useField';
import type { ScreenProps } from '../navigation/types';
import { useMembership, usePermission } from '../store/accountStore';
import { personStore, savePerson } from '../store/peopleStore';
import { useQuery } from '../store/query/queryStore';
import { siteTreeStore } from '../store/siteStore';

const NEW_RESIDENT = {
  name: '',
  email: '',
  role: 'resident' as const,
  scopeSiteIds: [],
  unitIds: [],
  grants: [],
  moveInDate: null,
  moveOutDate: null,
};

function createRemoveAction(person: Person): DestructiveAction {
  return {
    label: 'Remove person',
    confirmation: {
      title: `Remove ${person.name}?`,
      message: 'Their access, PINs and calls end at once. Their name stays in the logs.',
      confirmLabel: 'Remove',
    },
    sendRequest: () => removePerson(person.id),
    successMessage: 'Person removed',
  };
}

interface Props {
  title: string;
  person: Person | null;
  tree: SiteTree;
}

function PersonEditor({ title, person, tree }: Props): ReactNode {
  const { orgId } = useMembership();
  const canManageRoles = usePermission('roles:manage');
  // A refetch replaces `person`, but the form's values still derive from the first one.
  const [initialPerson] = useState(person);
  const form = useApiForm({
    schema: personFormSchema,
    defaultValues: { orgId, sendWelcomeEmail: true, ...(person ?? NEW_RESIDENT) },
    sendRequest: (values) => savePerson(initialPerson, values),
    onSuccess: useCloseAfterSave(person ? 'Changes saved' : 'Person added'),
  });
  const name = useField(form, 'name');
  const email = useField(form, 'email');
  const sendWelcomeEmail = useField(form, 'sendWelcomeEmail');
  const role = form.watch('role');
  const isFullyInScope = person?.isFullyInScope ?? true;

  return (
    <FormScreen
      title={title}
      form={form}
      destructiveAction={person?.isFullyInScope ? createRemoveAction(person) : undefined}
    >
      <TextField label="Name" autoCapitalize="words" autoCorrect={false} {...name} />
      <TextField
        label="Email"
        hint={
          person
            ? 'To change it, remove this person and add them again.'
            : 'They sign in with it. It cannot be changed later.'
        }
        readOnly={person !== null}
        {...EMAIL_INPUT_PROPS}
        {...email}
      />
      {canManageRoles && <RoleFields form={form} sites={tree.sites} />}
      <UnitsField form={form} person={person} tree={tree} />
      {role !== 'admin' && <GrantsField form={form} tree={tree} />}
      {role === 'resident' && isFullyInScope && <MoveDateFields form={form} />}
      {!isFullyInScope && (
        <Banner
          tone="neutral"
          message="Only an admin can remove this person or change their move dates."
        />
      )}
      {!person && (
        <Card>
          <SwitchRow
            title="Send a welcome email"
            caption="It explains how to sign in"
            {...sendWelcomeEmail}
          />
        </Card>
      )}
    </FormScreen>
  );
}

export function PersonFormScreen({ route }: ScreenProps<'PersonForm'>): ReactNode {
  const personQuery = useQuery(personStore, route.params?.personId ?? null);
  const treeQuery = useQuery(siteTreeStore, useMembership().orgId);
  const title = route.params ? 'Edit person' : 'Add person';
  if (treeQuery.data && personQuery.data !== undefined) {
    return <PersonEditor title={title} person={personQuery.data} tree={treeQuery.data} />;
  }
  return (
    <Screen title={title}>
      <QueryStatus query={treeQuery.data ? personQuery : treeQuery} />
    </Screen>
  );
}
