import { FIELD_LIMITS } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Button } from '@/components/button';
import { FormTextField } from '@/components/form-fields';
import { Notice } from '@/components/notice';
import { useSubmit } from '@/lib/forms/use-submit';
import { storeEmail, usePreferences } from '@/lib/preferences';
import { useServices } from '@/lib/services/services-context';
import { useSession } from '@/lib/session/use-session';

import { AuthScaffold } from './auth-scaffold';
import { EmailField } from './credential-fields';
import { SubmitButton } from './submit-button';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { session } = useServices();
  const isSessionExpired = useSession().status === 'expired';
  const storedEmail = usePreferences((preferences) => preferences.email);
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({ values: { email: storedEmail, password: '' } });

  const submit = useSubmit(form, async (credentials) => {
    await session.signIn(credentials);
    storeEmail(credentials.email);
  });

  function openPasswordReset(): void {
    router.push({ pathname: '/reset-password', params: { email: form.getValues('email').trim() } });
  }

  return (
    <AuthScaffold
      title={t('signIn.title')}
      alternative={{
        prompt: t('signIn.prompt'),
        label: t('signIn.createAccount'),
        onPress: () => router.push('/sign-up'),
      }}
    >
      {isSessionExpired && (
        <Notice
          tone="accent"
          icon="time"
          title={t('signIn.expiredTitle')}
          message={t('signIn.expiredMessage')}
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <FormTextField
        ref={passwordRef}
        control={form.control}
        name="password"
        label={t('password')}
        icon="lock-closed-outline"
        rules={FIELD_LIMITS.SignInRequest.password}
        isSecure
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        variant="text"
        size="small"
        label={t('signIn.forgotPassword')}
        onPress={openPasswordReset}
        style={styles.forgotPassword}
      />
      <SubmitButton control={form.control} label={t('signIn.submit')} onPress={submit} />
    </AuthScaffold>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
