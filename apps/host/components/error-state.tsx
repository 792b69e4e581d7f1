import { NetworkError } from '@porchlight/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/forms/error-messages';

import { EmptyState } from './empty-state';

interface Props {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ error, onRetry, title }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      art={error instanceof NetworkError ? 'offline' : 'error'}
      title={title ?? t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}
