import { ApiError, type FieldError } from '@porchlight/api-client';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { getErrorMessage, getFieldErrorMessage } from './error-messages';

/** Returns the form's name for a field of the request body. */
export type FieldNameMapper = (apiField: string) => string;

/** Shows each error under its field, and returns whether the form has a field for all of them. */
export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  fieldErrors: FieldError[],
  getFieldName: FieldNameMapper = (apiField) => apiField,
): boolean {
  const textFieldErrors = fieldErrors
    .map(({ field, code }) => ({ name: getFieldName(field) as FieldPath<Values>, code }))
    .filter(({ name }) => typeof get(form.getValues(), name) === 'string');
  for (const { name, code } of textFieldErrors) {
    form.setError(name, { type: 'server', message: getFieldErrorMessage(code) });
  }
  return fieldErrors.length > 0 && textFieldErrors.length === fieldErrors.length;
}

/** Shows a failed submit: field errors under their fields, and anything else in `FormError`. */
export function showSubmitError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  getFieldName?: FieldNameMapper,
): void {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  if (!showFieldErrors(form, fieldErrors, getFieldName)) {
    form.setError('root.submit', { message: getErrorMessage(error) });
  }
}
