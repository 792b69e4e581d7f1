import type { Place } from '@porchlight/api-client';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { showSuccessMessage } from '@/lib/flash-messages';
import { useFormat, useNow } from '@/lib/format';
import { getErrorMessage } from '@/lib/forms/error-messages';
import { useServices } from '@/lib/services/services-context';

const DETAILS_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Offers "Refresh details" for a place whose details are more than 30 days old. */
export function RefreshNotice({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation(['places', 'common']);
  const { properties } = useServices();
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => properties.refreshPlace(place.propertyId, place.id),
    onSuccess: () => showSuccessMessage(t('refresh.done')),
  });

  const { fetchedAt } = place;
  if (fetchedAt === null || nowMs - Date.parse(fetchedAt) <= DETAILS_MAX_AGE_MS) return null;

  const button = (
    <Button
      variant={error ? 'dangerText' : 'text'}
      size="small"
      icon="refresh"
      label={error ? t('common:actions.retry') : t('refresh.action')}
      isLoading={isPending}
      disabled={!isOnline}
      onPress={() => mutate()}
    />
  );

  if (error && isOnline) {
    return (
      <Notice tone="error" title={t('card.errorTitle')} message={getErrorMessage(error)}>
        {button}
      </Notice>
    );
  }
  return (
    <Notice
      tone="accent"
      icon="time-outline"
      title={t('refresh.title', { date: formatDate(fetchedAt) })}
      message={isOnline ? t('refresh.message') : t('refresh.offline')}
    >
      {button}
    </Notice>
  );
}
