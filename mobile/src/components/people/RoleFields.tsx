import { isScopedRole, ROLE_LABELS, roleSchema, type Role } from '@foyer/contract/roles';
import type { Site } from '@foyer/contract/sites';
import type { ReactNode } from 'react';
import { useField } from '../../hooks/useField';
import { MultiSelectField, SelectField } from '../form/SelectField';
import type { PersonForm } from './personForm';
import { ROLE_ICONS } from './PersonRow';

const ROLE_CAPTIONS: Record<Role, string> = {
  admin: 'Opens every entrance and manages everything',
  operator: 'Answers calls and manages residents at chosen sites',
  engineer: 'Adds and tests controllers at chosen sites',
  resident: 'Answers calls and opens chosen entrances',
  guest: 'Opens chosen entrances, and gets no calls',
};

const ROLE_OPTIONS = roleSchema.options.map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
  caption: ROLE_CAPTIONS[role],
  icon: ROLE_ICONS[role],
}));

export function RoleFields({ form, sites }: { form: PersonForm; sites: Site[] }): ReactNode {
  const role = useField(form, 'role');
  const scopeSiteIds = useField(form, 'scopeSiteIds');
  return (
    <>
      <SelectField
        label="Role"
        hint={`${ROLE_CAPTIONS[role.value]}.`}
        options={ROLE_OPTIONS}
        {...role}
      />
      {isScopedRole(role.value) && (
        <MultiSelectField
          label="Sites"
          placeholder="No sites"
          hint="They see only these sites."
          options={sites.map((site) => ({ value: site.id, label: site.name }))}
          {...scopeSiteIds}
        />
      )}
    </>
  );
}
