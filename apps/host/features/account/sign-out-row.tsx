import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { ListRow } from '@/components/list-row';
import { useServices } from '@/lib/services/services-context';

export function SignOutRow({ editCount }: { editCount: number }): ReactElement {
  const { t } = useTranslation('account');
  const { session } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('signOut.action')}
        trailing={null}
        onPress={() => (editCount > 0 ? setIsConfirming(true) : void session.signOut())}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="cloud-upload-outline"
        title={t('signOut.title')}
        message={t('signOut.message', { count: editCount })}
        confirmLabel={t('signOut.action')}
        onConfirm={() => void session.signOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
