import { useRoute } from 'expo-router';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useSessionRecovery } from '../session/use-session-recovery';
import { pickChangedValues, setFormValues } from './form-values';

/**
 * Keeps the form's unsaved changes across a 401, for the same host.
 * By default those are the values that differ from the form's default values.
 */
export function useDraftRecovery<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  getUnsavedChanges = (): Partial<Values> | undefined =>
    pickChangedValues(form.getValues(), form.formState.defaultValues as Partial<Values>),
): void {
  const { name, params = {} } = useRoute();
  const sortedParams = Object.entries(params).sort(([first], [second]) =>
    first < second ? -1 : 1,
  );
  const fieldNames = Object.keys(form.getValues());
  useSessionRecovery(JSON.stringify([name, sortedParams, fieldNames]), {
    takeSnapshot: getUnsavedChanges,
    restoreSnapshot: (changes) => setFormValues(form, changes),
  });
}
