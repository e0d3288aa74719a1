import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { FormSubmission } from '../../hooks/useApiForm';
import { useConnectivityStore } from '../../store/connectivityStore';
import { requestConfirmation } from '../../store/feedbackStore';
import { runMutation } from '../../store/mutations';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';

export interface DestructiveAction {
  /** Such as "Delete site". */
  label: string;
  confirmation: { title: string; message: string; confirmLabel: string };
  sendRequest(): Promise<unknown>;
  successMessage: string;
}

interface Props {
  title: string;
  subtitle?: string;
  form: FormSubmission;
  submitLabel?: string;
  /** Shown below the fields. The screen closes when it succeeds. */
  destructiveAction?: DestructiveAction;
  children: ReactNode;
}

/** A form with a pinned submit button. It asks before discarding unsaved changes. */
export function FormScreen({
  title,
  subtitle,
  form,
  submitLabel = 'Save',
  destructiveAction,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const isRecordRemoved = useRef(false);

  usePreventRemove(form.isDirty, async ({ data }) => {
    const canLeave =
      form.isSaved() ||
      isRecordRemoved.current ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  async function runDestructiveAction({
    confirmation,
    sendRequest,
    successMessage,
  }: DestructiveAction): Promise<void> {
    if (!(await requestConfirmation({ ...confirmation, isDestructive: true }))) return;
    isRecordRemoved.current = await runMutation(sendRequest, successMessage);
    if (isRecordRemoved.current) navigation.goBack();
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <>
          {form.errorMessage !== null && <Banner tone="error" message={form.errorMessage} />}
          <Button
            label={submitLabel}
            isLoading={form.isSubmitting}
            isDisabled={!isConnected}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {children}
      {destructiveAction && (
        <Button
          label={destructiveAction.label}
          variant="tonal"
          tone="error"
          isDisabled={!isConnected}
          onPress={() => runDestructiveAction(destructiveAction)}
        />
      )}
    </Screen>
  );
}
