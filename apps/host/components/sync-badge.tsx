import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncStatus } from '@/lib/edit-queue/use-sync-status';

import { Badge } from './badge';

export function SyncBadge({ state }: { state: SyncStatus }): ReactElement | null {
  const { t } = useTranslation();
  switch (state) {
    case 'synced':
      return null;
    case 'unsynced':
      return <Badge tone="warning" icon="cloud-upload-outline" label={t('status.unsynced')} />;
    case 'rejected':
      return <Badge tone="error" icon="alert-circle" label={t('status.rejected')} />;
  }
}
