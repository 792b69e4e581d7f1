import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Edit } from '@/lib/edit-queue/edit';
import { useEnqueueEdit } from '@/lib/forms/use-enqueue-edit';
import type { UnsavedChangesGuard } from '@/lib/forms/use-unsaved-changes-guard';

import { Card } from './card';
import { ConfirmDialog } from './confirm-dialog';
import { ListRow } from './list-row';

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
  const [step, setStep] = useState<'idle' | 'confirming' | 'confirmed'>('idle');

  // Runs once the dialog is hidden, because iOS cannot pop a screen that presents a modal.
  function deleteIfConfirmed(): void {
    if (step !== 'confirmed') return;
    guard.leave(() => router.back());
    void enqueueEdit(edit);
  }

  return (
    <>
      <Card isPadded={false}>
        <ListRow
          isDestructive
          icon="trash-outline"
          title={label}
          trailing={null}
          onPress={() => setStep('confirming')}
        />
      </Card>
      <ConfirmDialog
        isDestructive
        isVisible={step === 'confirming'}
        icon="trash-outline"
        title={confirmTitle}
        message={confirmMessage}
        confirmLabel={t('actions.delete')}
        onConfirm={() => setStep('confirmed')}
        onCancel={() => setStep('idle')}
        onHidden={deleteIfConfirmed}
      />
    </>
  );
}
