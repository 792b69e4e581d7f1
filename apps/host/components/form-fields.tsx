import { useImperativeHandle, useRef, type ReactElement } from 'react';
import {
  useController,
  useFormState,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { TextInput } from 'react-native';

import { findTextError, type TextRules } from '@/lib/forms/text-rules';

import { Notice } from './notice';
import { SelectField, type SelectFieldProps } from './select-field';
import { SwitchRow, type SwitchRowProps } from './switch-row';
import { TextField, type TextFieldProps } from './text-field';

interface FieldBinding<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
}

type FormTextFieldProps<Values extends FieldValues> = FieldBinding<Values, string> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error'> & { rules?: TextRules };

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules = {},
  ref,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (text) => findTextError(text, rules) },
  });
  const { ref: registerInput, value, onChange, onBlur } = field;

  // The form focuses the first invalid input, and the caller may focus it too.
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(registerInput, () => inputRef.current as TextInput);
  useImperativeHandle(ref, () => inputRef.current as TextInput);

  return (
    <TextField
      maxCodePoints={rules.maxLength}
      {...textFieldProps}
      ref={inputRef}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...switchProps
}: FieldBinding<Values, boolean> & Omit<SwitchRowProps, 'value' | 'onValueChange'>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...switchProps} value={field.value} onValueChange={field.onChange} />;
}

export function FormSelectField<Values extends FieldValues>({
  control,
  name,
  ...selectProps
}: FieldBinding<Values, string> &
  Omit<SelectFieldProps<string>, 'value' | 'onChange' | 'error'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...selectProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** Shows the error of the last submit that belongs to no single field. */
export function FormError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.submit?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}
