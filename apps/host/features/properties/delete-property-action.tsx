import type { Property } from '@porchlight/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { TextField } from '@/components/text-field';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { showSuccessMessage } from '@/lib/flash-messages';
import { getErrorMessage } from '@/lib/forms/error-messages';
import { useServices } from '@/lib/services/services-context';

import { matchesPropertyName } from './text-matching';

interface Props {
  property: Property;
  onDeleted: () => void;
}

export function DeletePropertyAction({ property, onDeleted }: Props): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const { properties } = useServices();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [typedName, setTypedName] = useState('');

  // Removing the cached guide can unmount this component. Callbacks in the options still run.
  const deletion = useMutation({
    mutationFn: () => properties.deleteProperty(property.id),
    onSuccess: () => {
      setIsConfirming(false);
      showSuccessMessage(t('delete.success'));
      onDeleted();
    },
  });

  function askToDelete(): void {
    deletion.reset();
    setTypedName('');
    setIsConfirming(true);
  }

  return (
    <>
      <Card isPadded={false}>
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('delete.action')}
          subtitle={isOnline ? t('delete.subtitle') : t('common:needsConnection')}
          trailing={null}
          disabled={!isOnline}
          onPress={askToDelete}
        />
      </Card>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        icon="trash-outline"
        title={t('delete.title')}
        message={t('delete.message', { name: property.name })}
        confirmLabel={t('common:actions.delete')}
        isLoading={deletion.isPending}
        isConfirmDisabled={!matchesPropertyName(typedName, property.name)}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        <TextField
          label={t('delete.nameLabel')}
          value={typedName}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={setTypedName}
        />
        {deletion.error && <Notice tone="error" message={getErrorMessage(deletion.error)} />}
      </ConfirmDialog>
    </>
  );
}
