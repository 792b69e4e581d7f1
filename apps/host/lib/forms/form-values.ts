import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** Form values are JSON data, so their serializations can be compared. */
export function areValuesEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the top-level fields of `values` that differ from `baseline`. */
export function pickChangedValues<Values extends FieldValues>(
  values: Values,
  baseline: Partial<Values>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => !areValuesEqual(value, baseline[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

export function setFormValues<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  values: Partial<Values>,
): void {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name as FieldPath<Values>, value, { shouldDirty: true });
  }
}
