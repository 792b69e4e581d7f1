import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { ListRow } from '@/components/list-row';
import { useConfirmation } from '@/components/use-confirmation';
import { useServices } from '@/lib/services/services-context';

export function SignOutRow({ editCount }: { editCount: number }): ReactElement {
  const { t } = useTranslation('account');
  const { session } = useServices();
  const signOut = () => void session.signOut();
  const confirmation = useConfirmation(signOut);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('signOut.action')}
        trailing={null}
        onPress={editCount > 0 ? confirmation.openDialog : signOut}
      />
      <ConfirmDialog
        {...confirmation.dialogProps}
        icon="cloud-upload-outline"
        title={t('signOut.title')}
        message={t('signOut.message', { count: editCount })}
        confirmLabel={t('signOut.action')}
      />
    </>
  );
}
