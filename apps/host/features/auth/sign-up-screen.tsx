import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useSubmit } from '@/lib/forms/use-submit';
import { storeEmail } from '@/lib/preferences';
import { useServices } from '@/lib/services/services-context';

import { AuthScaffold } from './auth-scaffold';
import { EmailField, NewPasswordField } from './credential-fields';
import { SubmitButton } from './submit-button';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { session } = useServices();
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({ defaultValues: { email: '', password: '' } });

  const submit = useSubmit(form, async (credentials) => {
    await session.signUp(credentials);
    storeEmail(credentials.email);
  });

  return (
    <AuthScaffold
      hasBackButton
      title={t('signUp.title')}
      intro={t('signUp.intro')}
      alternative={{
        prompt: t('signUp.prompt'),
        label: t('signUp.signIn'),
        onPress: () => router.dismissTo('/sign-in'),
      }}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <NewPasswordField
        ref={passwordRef}
        control={form.control}
        name="password"
        label={t('password')}
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label={t('signUp.submit')} onPress={submit} />
    </AuthScaffold>
  );
}
