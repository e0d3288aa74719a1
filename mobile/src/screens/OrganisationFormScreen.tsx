import {
  organisationSettingsSchema,
  type Organisation,
  type OrganisationSettings,
} from '@foyer/contract/organisations';
import { useState, type ReactNode } from 'react';
import { FormScreen } from '../components/form/FormScreen';
import { SelectField } from '../components/form/SelectField';
import { EMAIL_INPUT_PROPS, TextField } from '../components/form/TextField';
import { Card } from '../components/ui/Card';
import type { Option } from '../components/ui/options';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { SwitchRow } from '../components/ui/SwitchRow';
import { useApiForm } from '../hooks/useApiForm';
import { useCloseAfterSave } from '../hooks/useCloseAfterSave';
import { useField } from '../hooks/useField';
import { useMembership } from '../store/accountStore';
import { requestConfirmation } from '../store/feedbackStore';
import { organisationStore, saveOrganisation } from '../store/peopleStore';
import { useQuery } from '../store/query/queryStore';
import { formatCount } from '../utils/text';

const TITLE = 'Organisation';
const RETENTION_PRESETS = [null, 7, 14, 30, 90, 180, 365];

function listRetentionOptions(currentDays: number | null): Option<number | null>[] {
  return [...new Set([...RETENTION_PRESETS, currentDays])].map((days) => ({
    value: days,
    label: days === null ? 'No limit' : formatCount(days, 'day'),
  }));
}

function listIrreversibleEffects(
  stored: OrganisationSettings,
  values: OrganisationSettings,
): string[] {
  const effects = [];
  const days = values.imageRetentionDays;
  if (days !== null && days < (stored.imageRetentionDays ?? Infinity)) {
    effects.push(
      `Call snapshots and camera captures older than ${formatCount(days, 'day')} will be deleted.`,
    );
  }
  if (stored.visitorPinsEnabled && !values.visitorPinsEnabled) {
    effects.push('Every visitor PIN will be revoked.');
  }
  return effects;
}

function OrganisationEditor({ organisation }: { organisation: Organisation }): ReactNode {
  // A refetch replaces `organisation`, but the form's values still derive from the first one.
  const [initialOrganisation] = useState(organisation);
  const form = useApiForm({
    schema: organisationSettingsSchema,
    defaultValues: organisation,
    sendRequest: (values) => saveOrganisation(initialOrganisation, values),
    onSuccess: useCloseAfterSave('Changes saved'),
  });

  async function confirmAndSubmit(): Promise<void> {
    const effects = listIrreversibleEffects(organisation, form.getValues());
    const isConfirmed =
      effects.length === 0 ||
      (await requestConfirmation({
        title: 'Save these changes?',
        message: [...effects, 'This cannot be undone.'].join(' '),
        confirmLabel: 'Save changes',
        isDestructive: true,
      }));
    if (isConfirmed) await form.submitForm();
  }

  return (
    <FormScreen title={TITLE} form={{ ...form, submitForm: confirmAndSubmit }}>
      <TextField label="Name" autoCapitalize="words" {...useField(form, 'name')} />
      <TextField
        label="Report email"
        hint="Controller test reports go here."
        {...EMAIL_INPUT_PROPS}
        {...useField(form, 'reportEmail')}
      />
      <SelectField
        label="Keep images for"
        hint="Applies to call snapshots and camera captures. Logs are always kept."
        options={listRetentionOptions(organisation.imageRetentionDays)}
        {...useField(form, 'imageRetentionDays')}
      />
      <Card>
        <SwitchRow
          title="Visitor PINs"
          caption="Residents can create PINs for deliveries and visitors"
          {...useField(form, 'visitorPinsEnabled')}
        />
      </Card>
    </FormScreen>
  );
}

export function OrganisationFormScreen(): ReactNode {
  const query = useQuery(organisationStore, useMembership().orgId);
  if (query.data) return <OrganisationEditor organisation={query.data} />;
  return (
    <Screen title={TITLE}>
      <QueryStatus query={query} />
    </Screen>
  );
}
