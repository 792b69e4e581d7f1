import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/lib/connectivity/use-is-online';

import { Notice } from './notice';

/** Explains why an action is disabled. It renders nothing while the phone is online. */
export function OfflineNotice({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice tone="neutral" icon="cloud-offline-outline" message={message ?? t('needsConnection')} />
  );
}
