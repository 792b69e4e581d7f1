import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { isWaiting } from '@/lib/edit-queue/edit';
import { useEditQueue } from '@/lib/edit-queue/use-edit-queue';

/** Explains why edits are missing from the list, or are not leaving it. */
export function QueueNotices(): ReactElement | null {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const { edits, failureCount, hasLoadFailed, unreadableCount } = useEditQueue((state) => state);

  if (hasLoadFailed) {
    return <Notice tone="error" message={t('notices.loadFailed')} />;
  }
  if (isOnline && failureCount > 0 && edits.some(isWaiting)) {
    return <Notice tone="warning" message={t('notices.serverFailing')} />;
  }
  if (unreadableCount > 0) {
    return <Notice tone="warning" message={t('notices.unreadable', { count: unreadableCount })} />;
  }
  return null;
}
