import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { showSubmitError, type FieldNameMapper } from './server-errors';

/**
 * Returns a handler that validates `form`, calls `sendValues` and shows its failure in the form.
 * The keyboard's return key stays active during a request, so the handler ignores repeats.
 */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<void>,
  getFieldName?: FieldNameMapper,
): () => void {
  const isSubmittingRef = useRef(false);

  async function sendAndShowError(values: Values): Promise<void> {
    try {
      await sendValues(values);
    } catch (error) {
      showSubmitError(form, error, getFieldName);
    }
  }

  return () => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    void form
      .handleSubmit(sendAndShowError)()
      .finally(() => {
        isSubmittingRef.current = false;
      });
  };
}
