import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Edit } from '@/lib/edit-queue/edit';
import { useEnqueueEdit } from '@/lib/forms/use-enqueue-edit';
import type { UnsavedChangesGuard } from '@/lib/forms/use-unsaved-changes-guard';

import { Card } from './card';
import { ConfirmDialog } from './confirm-dialog';
import { ListRow } from './list-row';
import { useConfirmation } from './use-confirmation';

interface Props {
  label: string;
  confirmTitle: string;
  confirmMessage: string;
  /** The edit that deletes the item. */
  edit: Edit;
  guard: UnsavedChangesGuard;
}

/** The last row of an item's editor. It asks, then closes the editor and queues the deletion. */
export function DeleteItemAction({
  label,
  confirmTitle,
  confirmMessage,
  edit,
  guard,
}: Props): ReactElement {
  const { t } = useTranslation();
  const enqueueEdit = useEnqueueEdit();
  const confirmation = useConfirmation(() => {
    guard.navigateUnguarded(() => router.back());
    void enqueueEdit(edit);
  });

  return (
    <>
      <Card isPadded={false}>
        <ListRow
          isDestructive
          icon="trash-outline"
          title={label}
          trailing={null}
          onPress={confirmation.openDialog}
        />
      </Card>
      <ConfirmDialog
        {...confirmation.dialogProps}
        isDestructive
        icon="trash-outline"
        title={confirmTitle}
        message={confirmMessage}
        confirmLabel={t('actions.delete')}
      />
    </>
  );
}
