import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

/** For a link that leads nowhere, or an item that was deleted on another phone. */
export function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      art="search"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}
