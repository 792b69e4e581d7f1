import type { Property } from '@porchlight/api-client';
import { tones } from '@porchlight/theme';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/card';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { ListRow } from '@/components/list-row';
import { TextField } from '@/components/text-field';
import { useConfirmation } from '@/components/use-confirmation';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { showErrorMessage, showSuccessMessage } from '@/lib/flash-messages';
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
  const [typedName, setTypedName] = useState('');

  // Removing the cached guide can unmount this component. Callbacks in the options still run.
  const deletion = useMutation({
    mutationFn: () => properties.deleteProperty(property.id),
    onSuccess: () => {
      showSuccessMessage(t('delete.success'));
      onDeleted();
    },
    onError: (error) => showErrorMessage(getErrorMessage(error)),
  });
  const confirmation = useConfirmation(deletion.mutate);

  function openDeleteDialog(): void {
    setTypedName('');
    confirmation.openDialog();
  }

  return (
    <>
      <Card isPadded={false}>
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('delete.action')}
          subtitle={isOnline ? t('delete.subtitle') : t('common:needsConnection')}
          trailing={
            deletion.isPending && <ActivityIndicator aria-hidden color={tones.error.text} />
          }
          disabled={!isOnline || deletion.isPending}
          onPress={openDeleteDialog}
        />
      </Card>
      <ConfirmDialog
        {...confirmation.dialogProps}
        isDestructive
        icon="trash-outline"
        title={t('delete.title')}
        message={t('delete.message', { name: property.name })}
        confirmLabel={t('common:actions.delete')}
        isConfirmDisabled={!matchesPropertyName(typedName, property.name)}
      >
        <TextField
          label={t('delete.nameLabel')}
          value={typedName}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={setTypedName}
        />
      </ConfirmDialog>
    </>
  );
}
