import { FIELD_LIMITS } from '@porchlight/api-client';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { FormError, FormTextField } from '@/components/form-fields';
import { ListRow } from '@/components/list-row';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { showSuccessMessage } from '@/lib/flash-messages';
import { useSubmit } from '@/lib/forms/use-submit';
import { storeEmail } from '@/lib/preferences';
import { useServices } from '@/lib/services/services-context';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation('account');
  const { session } = useServices();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({ defaultValues: { password: '' } });

  const submit = useSubmit(form, async ({ password }) => {
    await session.deleteAccount(password);
    storeEmail('');
    showSuccessMessage(t('delete.done'));
  });

  return (
    <>
      <ListRow
        icon="trash-outline"
        title={t('delete.action')}
        subtitle={t(isOnline ? 'delete.summary' : 'delete.needsConnection')}
        isDestructive
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="trash-outline"
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        isLoading={form.formState.isSubmitting}
        onConfirm={submit}
        onCancel={() => setIsConfirming(false)}
        onHidden={() => form.reset()}
      >
        <FormTextField
          control={form.control}
          name="password"
          label={t('delete.password')}
          icon="lock-closed-outline"
          rules={FIELD_LIMITS.AccountDeletionRequest.password}
          isSecure
          autoComplete="current-password"
        />
        <FormError control={form.control} />
      </ConfirmDialog>
    </>
  );
}
