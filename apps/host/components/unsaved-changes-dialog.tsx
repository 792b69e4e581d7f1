import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnsavedChangesGuard } from '@/lib/forms/use-unsaved-changes-guard';

import { ConfirmDialog } from './confirm-dialog';

export function UnsavedChangesDialog({ guard }: { guard: UnsavedChangesGuard }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={guard.isConfirming}
      isDestructive
      icon="create-outline"
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      onConfirm={guard.discardChanges}
      onCancel={guard.keepEditing}
      onHidden={guard.resumeNavigation}
    />
  );
}
