import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormSubmission } from '../../hooks/useApiForm';
import { InvalidFieldsContext, useInvalidFieldScroll } from '../../hooks/useInvalidFieldScroll';
import { closeScreen } from '../../navigation/stack';
import { useConnectivityStore } from '../../store/connectivityStore';
import { requestConfirmation, type Confirmation } from '../../store/feedbackStore';
import { spacing } from '../../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import type { DestructiveAction } from '../ui/confirmationSheet';
import { Screen } from '../ui/Screen';
import { DestructiveButton } from './DestructiveButton';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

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
  const { invalidFields, scrollViewRef, contentRef } = useInvalidFieldScroll(form.submitCount);
  const isRecordRemoved = useRef(false);

  usePreventRemove(form.isDirty || form.isSubmitting, async ({ data }) => {
    const isComplete = form.isSaved() || isRecordRemoved.current;
    // A request that has been sent cannot be discarded, so the form stays open for its result.
    if (form.isSubmitting && !isComplete) return;
    if (isComplete || (await requestConfirmation(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  function closeRemovedRecord(): void {
    isRecordRemoved.current = true;
    closeScreen(navigation);
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          {form.errorMessage !== undefined && <Banner tone="error" message={form.errorMessage} />}
          <Button
            label={submitLabel}
            isLoading={form.isSubmitting}
            isDisabled={!isConnected}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <View ref={contentRef} style={styles.fields}>
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
      {destructiveAction && (
        <DestructiveButton
          action={destructiveAction}
          isDisabled={!isConnected}
          onSuccess={closeRemovedRecord}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
