import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { isWaiting } from '@/lib/edit-queue/edit';
import { useEditQueue } from '@/lib/edit-queue/use-edit-queue';

/** Returns why edits are missing from the list or are not leaving it, or null if all is well. */
export function useQueueProblem(): string | null {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const { edits, failureCount, hasLoadFailed, unreadableCount } = useEditQueue((state) => state);

  if (hasLoadFailed) return t('notices.loadFailed');
  if (isOnline && failureCount > 0 && edits.some(isWaiting)) return t('notices.serverFailing');
  return unreadableCount > 0 ? t('notices.unreadable', { count: unreadableCount }) : null;
}
