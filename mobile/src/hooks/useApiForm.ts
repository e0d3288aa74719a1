import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import type { z } from 'zod';
import { convertToApiError } from '../api/ApiError';
import { getServices } from '../services';
import { refreshQueries } from '../store/query/queryStore';

const VALIDATION_MESSAGE = 'Check the highlighted fields.';

interface ApiFormOptions<Input extends FieldValues, Output, Result> {
  /** The endpoint's body schema from the contract, so that each rule is declared once. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  sendRequest(values: Output): Promise<Result>;
  onSuccess?(result: Result): void;
}

export interface FormSubmission {
  /** Ignores a call during a submission or after a successful one, so that a double tap saves once. */
  submitForm(): Promise<void>;
  isSubmitting: boolean;
  submitCount: number;
  /** Why the last submission failed. Each invalid field also shows its own error. */
  errorMessage: string | undefined;
  isDirty: boolean;
  /** True from the moment the request succeeds, before React renders again. */
  isSaved(): boolean;
}

export type ApiForm<Input extends FieldValues, Output = Input> = UseFormReturn<
  Input,
  unknown,
  Output
> &
  FormSubmission;

export function useApiForm<Input extends FieldValues, Output, Result>(
  options: ApiFormOptions<Input, Output, Result>,
): ApiForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: options.defaultValues,
  });
  const [errorMessage, setErrorMessage] = useState<string>();
  const isInProgress = useRef(false);
  const isSaved = useRef(false);

  function showError(message: string): void {
    getServices().haptics.playFeedback('error');
    AccessibilityInfo.announceForAccessibility(message);
    setErrorMessage(message);
  }

  async function sendValues(values: Output): Promise<void> {
    try {
      const result = await options.sendRequest(values);
      isSaved.current = true;
      void refreshQueries();
      options.onSuccess?.(result);
    } catch (cause) {
      const error = convertToApiError(cause);
      for (const { field, message } of error.details) {
        form.setError(field as Path<Input>, { message });
      }
      showError(error.message);
    }
  }

  async function submitForm(): Promise<void> {
    if (isInProgress.current || isSaved.current) return;
    isInProgress.current = true;
    setErrorMessage(undefined);
    await form.handleSubmit(sendValues, () => showError(VALIDATION_MESSAGE))();
    isInProgress.current = false;
  }

  const { isSubmitting, submitCount, isDirty, errors } = form.formState;
  const isCorrected = errorMessage === VALIDATION_MESSAGE && Object.keys(errors).length === 0;
  return {
    ...form,
    submitForm,
    isSubmitting,
    submitCount,
    errorMessage: isCorrected ? undefined : errorMessage,
    isDirty,
    isSaved: () => isSaved.current,
  };
}
