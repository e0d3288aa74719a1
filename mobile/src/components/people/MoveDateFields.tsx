import type { ReactNode } from 'react';
import { useField } from '../../hooks/useField';
import { DateField } from '../form/DateField';
import type { PersonForm } from './personForm';

export function MoveDateFields({ form }: { form: PersonForm }): ReactNode {
  return (
    <>
      <DateField
        label="Move-in date"
        emptyLabel="Not set"
        hint="Nothing opens or rings before this day."
        {...useField(form, 'moveInDate')}
      />
      <DateField
        label="Move-out date"
        emptyLabel="Not set"
        hint="Access, PINs and calls stop at the end of this day."
        {...useField(form, 'moveOutDate')}
      />
    </>
  );
}
