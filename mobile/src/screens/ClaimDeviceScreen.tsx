import type { ControllerLabel } from '@foyer/contract/controllerLabel';
import { controllerClaimSchema } from '@foyer/contract/devices';
import type { Site } from '@foyer/contract/sites';
import type { ReactNode } from 'react';
import { claimController } from '../api/devices';
import { FormScreen } from '../components/form/FormScreen';
import { SelectField } from '../components/form/SelectField';
import { TextField } from '../components/form/TextField';
import { Card } from '../components/ui/Card';
import { ListItem } from '../components/ui/ListItem';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { useApiForm } from '../hooks/useApiForm';
import { useField } from '../hooks/useField';
import { useStackNavigation } from '../navigation/stack';
import type { ScreenProps } from '../navigation/types';
import { useMembership } from '../store/accountStore';
import { showToast } from '../store/feedbackStore';
import { useQuery } from '../store/query/queryStore';
import { siteTreeStore } from '../store/siteStore';

const TITLE = 'Confirm device';
const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

interface Props {
  /** Undefined if the user types the serial and the claim code. */
  label: ControllerLabel | undefined;
  sites: Site[];
}

function ClaimForm({ label, sites }: Props): ReactNode {
  const navigation = useStackNavigation();
  const form = useApiForm({
    schema: controllerClaimSchema,
    defaultValues: {
      serial: '',
      claimCode: '',
      ...label,
      siteId: sites.length === 1 ? sites[0]?.id : '',
    },
    sendRequest: claimController,
    onSuccess({ serial, siteName }) {
      showToast({ tone: 'success', message: `${serial} added to ${siteName}` });
      navigation.popToTop();
    },
  });
  const serialField = useField(form, 'serial');
  const claimCodeField = useField(form, 'claimCode');

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Add to site">
      {label ? (
        <Card>
          <ListItem
            icon="server-outline"
            title={label.serial}
            caption="Check that this serial matches the controller."
          />
        </Card>
      ) : (
        <>
          <TextField label="Serial" {...CODE_INPUT_PROPS} {...serialField} />
          <TextField
            label="Claim code"
            hint="Both are printed below the QR code."
            {...CODE_INPUT_PROPS}
            {...claimCodeField}
          />
        </>
      )}
      <SelectField
        label="Site"
        emptyMessage="You have no sites yet. An admin adds them in Sites."
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        {...useField(form, 'siteId')}
      />
    </FormScreen>
  );
}

export function ClaimDeviceScreen({ route }: ScreenProps<'ClaimDevice'>): ReactNode {
  const query = useQuery(siteTreeStore, useMembership().orgId);
  if (query.data) return <ClaimForm label={route.params.label} sites={query.data.sites} />;
  return (
    <Screen title={TITLE}>
      <QueryStatus query={query} />
    </Screen>
  );
}
