import type { ReactNode } from 'react';
import type { FormSubmission } from '../../hooks/useApiForm';
import type { FieldBinding } from '../../hooks/useField';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';

interface Props {
  /** In lower case, such as "building group". */
  noun: string;
  /** Undefined for a new record. */
  record: { id: string; name: string } | undefined;
  form: FormSubmission;
  nameField: FieldBinding<string> & { hint: string };
  deleteRecord(id: string): Promise<void>;
  deletionMessage: string;
  children?: ReactNode;
}

/** The form of any level of the site tree: a name, further fields, and deletion. */
export function StructureFormScreen({
  noun,
  record,
  form,
  nameField,
  deleteRecord,
  deletionMessage,
  children,
}: Props): ReactNode {
  const destructiveAction = record && {
    label: `Delete ${noun}`,
    confirmation: {
      title: `Delete ${record.name}?`,
      message: deletionMessage,
      confirmLabel: 'Delete',
    },
    sendRequest: () => deleteRecord(record.id),
    successMessage: `${record.name} deleted`,
  };
  return (
    <FormScreen
      title={`${record ? 'Edit' : 'New'} ${noun}`}
      form={form}
      destructiveAction={destructiveAction}
    >
      <TextField label="Name" {...nameField} />
      {children}
    </FormScreen>
  );
}
