import type { Section } from '@porchlight/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { useEnqueueEdit } from '@/lib/forms/use-enqueue-edit';

interface Props {
  section: Section;
  isVisible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteSectionDialog({
  section,
  isVisible,
  onClose,
  onDeleted,
}: Props): ReactElement {
  const { t } = useTranslation(['sections', 'common']);
  const enqueueEdit = useEnqueueEdit();

  async function deleteSection(): Promise<void> {
    onClose();
    const { id: itemId, propertyId } = section;
    if (await enqueueEdit({ type: 'deleteSection', propertyId, itemId })) onDeleted?.();
  }

  return (
    <ConfirmDialog
      isDestructive
      isVisible={isVisible}
      icon="trash-outline"
      title={t('custom.deleteTitle', { title: section.title })}
      message={t('custom.deleteMessage')}
      confirmLabel={t('common:actions.delete')}
      onConfirm={() => void deleteSection()}
      onCancel={onClose}
    />
  );
}
