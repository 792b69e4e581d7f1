import { FIELD_LIMITS } from '@porchlight/api-client';
import type { ReactElement, Ref } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormTextField } from '@/components/form-fields';

/** Rejects a malformed address before a request is made. The server decides what a valid address is. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  onSubmitEditing: () => void;
}

export function EmailField<Values extends FieldValues>(
  props: FieldProps<Values> & { returnKeyType: 'next' | 'send' },
): ReactElement {
  const { t } = useTranslation(['auth', 'errors']);
  return (
    <FormTextField
      {...props}
      label={t('email')}
      placeholder={t('emailPlaceholder')}
      icon="mail-outline"
      rules={{
        ...FIELD_LIMITS.SignUpRequest.email,
        validate: (email) =>
          EMAIL_PATTERN.test(email.trim()) ? undefined : t('errors:fields.invalid_email'),
      }}
      inputMode="email"
      // Password managers pair a password with the `username` field, not with an `email` field.
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: FieldProps<Values> & { label: string; ref: Ref<TextInput> },
): ReactElement {
  const { t } = useTranslation('auth');
  const limits = FIELD_LIMITS.SignUpRequest.password;
  return (
    <FormTextField
      {...props}
      hint={t('passwordHint', { limit: limits.minLength })}
      icon="lock-closed-outline"
      rules={limits}
      isSecure
      autoComplete="new-password"
      passwordRules={`minlength: ${limits.minLength}; maxlength: ${limits.maxLength};`}
      returnKeyType="go"
    />
  );
}
