import { FIELD_LIMITS } from '@porchlight/api-client';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormTextField } from '@/components/form-fields';
import { showErrorMessage, showSuccessMessage } from '@/lib/flash-messages';
import { getErrorMessage } from '@/lib/forms/error-messages';
import { useSubmit } from '@/lib/forms/use-submit';
import { useLanguage } from '@/lib/i18n';
import { storeEmail } from '@/lib/preferences';
import { useServices } from '@/lib/services/services-context';

import { AuthScaffold } from './auth-scaffold';
import { EmailField, NewPasswordField } from './credential-fields';
import { SubmitButton } from './submit-button';

const CODE_LENGTH = FIELD_LIMITS.PasswordResetConfirmation.code.maxLength;

/** A code that is copied from an e-mail often brings spaces with it. */
function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

interface EmailStepProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

function EmailStep({ initialEmail, onSubmit }: EmailStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { email: initialEmail } });
  const submit = useSubmit(form, ({ email }) => onSubmit(email.trim()));

  return (
    <AuthScaffold hasBackButton title={t('reset.title')} intro={t('reset.intro')}>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label={t('reset.sendCode')} onPress={submit} />
    </AuthScaffold>
  );
}

interface CodeStepProps {
  email: string;
  onResend: (email: string) => Promise<void>;
  onBack: () => void;
}

function CodeStep({ email, onResend, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const { session } = useServices();
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({ defaultValues: { code: '', password: '' } });

  const submit = useSubmit(form, async ({ code, password }) => {
    await session.confirmPasswordReset({ email, code: extractDigits(code), password });
    storeEmail(email);
    showSuccessMessage(t('reset.done'));
  });

  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => showSuccessMessage(t('reset.resent')),
    onError: (error) => showErrorMessage(getErrorMessage(error)),
  });

  return (
    <AuthScaffold
      hasBackButton
      onBack={onBack}
      title={t('reset.codeTitle')}
      intro={t('reset.codeIntro', { email })}
      alternative={{
        prompt: t('reset.resendPrompt'),
        label: t('reset.resend'),
        isLoading: resend.isPending,
        onPress: () => resend.mutate(email),
      }}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('reset.code')}
        icon="keypad-outline"
        rules={{
          validate: (code) =>
            extractDigits(code).length === CODE_LENGTH
              ? undefined
              : t('reset.codeFormat', { length: CODE_LENGTH }),
        }}
        isMonospace
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <NewPasswordField
        ref={passwordRef}
        control={form.control}
        name="password"
        label={t('reset.newPassword')}
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label={t('reset.submit')} onPress={submit} />
    </AuthScaffold>
  );
}

export function ResetPasswordScreen(): ReactElement {
  const { session } = useServices();
  const language = useLanguage();
  const params = useLocalSearchParams<{ email?: string }>();
  const [request, setRequest] = useState({ email: params.email ?? '', isSent: false });

  async function requestCode(email: string): Promise<void> {
    await session.requestPasswordReset(email, language);
    setRequest({ email, isSent: true });
  }

  return request.isSent ? (
    <CodeStep
      email={request.email}
      onResend={requestCode}
      onBack={() => setRequest({ ...request, isSent: false })}
    />
  ) : (
    <EmailStep initialEmail={request.email} onSubmit={requestCode} />
  );
}
