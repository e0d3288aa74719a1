import { siteFieldsSchema, type Timezone } from '@foyer/contract/sites';
import type { ReactNode } from 'react';
import { createSite, deleteSite, updateSite } from '../api/sites';
import { SelectField } from '../components/form/SelectField';
import type { Option } from '../components/ui/options';
import { QueryStatus } from '../components/ui/QueryStatus';
import { StructureFormScreen } from '../components/sites/StructureFormScreen';
import { useApiForm } from '../hooks/useApiForm';
import { useCloseAfterSave } from '../hooks/useCloseAfterSave';
import { useField } from '../hooks/useField';
import type { ScreenProps } from '../navigation/types';
import { useMembership } from '../store/accountStore';
import { useQuery } from '../store/query/queryStore';
import { siteTreeStore, timezoneListStore } from '../store/siteStore';

function createTimezoneOption({ name, description }: Timezone): Option<string> {
  return { value: name, label: name.replace(/_/g, ' '), caption: description };
}

export function SiteFormScreen({ route }: ScreenProps<'SiteForm'>): ReactNode {
  const { site } = route.params;
  const { orgId } = useMembership();
  const groups = useQuery(siteTreeStore, orgId).data?.buildingGroups ?? [];
  const timezoneQuery = useQuery(timezoneListStore, null);
  const form = useApiForm({
    schema: siteFieldsSchema,
    defaultValues: {
      name: site?.name ?? '',
      timezone: site?.timezone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
      groupId: site?.groupId ?? null,
    },
    sendRequest: (fields) => (site ? updateSite(site.id, fields) : createSite(orgId, fields)),
    onSuccess: useCloseAfterSave(),
  });
  const timezoneField = useField(form, 'timezone');
  const groupField = useField(form, 'groupId');

  return (
    <StructureFormScreen
      noun="site"
      record={site}
      form={form}
      nameField={{
        ...useField(form, 'name'),
        hint: 'A site is one address, with one or more buildings.',
      }}
      deleteRecord={deleteSite}
      deletionMessage="A site can be deleted once it has no buildings, entrance groups or controllers. It is removed from its operators and engineers, and its old PINs are deleted. Admins keep its logs."
    >
      <QueryStatus query={timezoneQuery} />
      {timezoneQuery.data && (
        <SelectField
          label="Timezone"
          hint="Schedules, logs and exports use this timezone."
          options={timezoneQuery.data.map(createTimezoneOption)}
          {...timezoneField}
        />
      )}
      {groups.length > 0 && (
        <SelectField
          label="Building group"
          options={[
            { value: null, label: 'No group' },
            ...groups.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          {...groupField}
        />
      )}
    </StructureFormScreen>
  );
}
