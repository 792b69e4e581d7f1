import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useItemSyncStatus } from '@/lib/edit-queue/use-sync-status';
import { getErrorCodeMessage } from '@/lib/forms/error-messages';
import type { Editor } from '@/lib/forms/use-editor';

import { Button } from './button';
import { Notice } from './notice';

/** Says that the editor's item has an edit that is waiting or was rejected. */
export function EditorNotices<Values extends FieldValues>({
  editor,
}: {
  editor: Editor<Values>;
}): ReactElement | null {
  const { t } = useTranslation();
  const syncStatus = useItemSyncStatus(editor.itemId);

  if (editor.rejectionCode !== undefined) {
    const message = getErrorCodeMessage(editor.rejectionCode);
    return <Notice tone="error" title={t('status.rejected')} message={message} />;
  }
  switch (syncStatus) {
    case 'synced':
      return null;
    case 'unsynced':
      // Every save passes through the queue, and a quick one should not flash this notice.
      if (editor.isSaving) return null;
      return (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title={t('status.unsynced')}
          message={t('editor.unsynced')}
        />
      );
    case 'rejected':
      return (
        <Notice tone="error" title={t('status.rejected')} message={t('editor.rejected')}>
          <Button
            variant="dangerText"
            size="small"
            label={t('editor.review')}
            onPress={() => router.push('/edits')}
          />
        </Notice>
      );
  }
}
