import type { HostGuide } from '@porchlight/api-client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { GuideBoundary } from '@/components/guide-boundary';
import { OfflineNotice } from '@/components/offline-notice';
import { Screen } from '@/components/screen';
import { ListSkeleton } from '@/components/skeleton';
import { useListProps } from '@/components/use-list-props';
import { useIsOnline } from '@/lib/connectivity/use-is-online';

import { ReviewCard } from './review-card';
import { listReviewGroups, summarizeTranslations } from './translation-summary';
import { useRetryTranslations } from './use-retry-translations';

interface Props {
  guide: HostGuide;
  refetch: () => Promise<void>;
}

function ReviewList({ guide, refetch }: Props): ReactElement {
  const { t } = useTranslation('translations');
  const { property } = guide;
  const listProps = useListProps(refetch);
  const isOnline = useIsOnline();
  const retryAll = useRetryTranslations(property.id);
  const { pendingCount, failedCount } = summarizeTranslations(guide);
  const emptyKey = pendingCount > 0 ? 'list.pending' : 'list.done';

  return (
    <Screen
      title={t('list.title')}
      scrollable={false}
      footer={
        failedCount > 0 && <Button {...retryAll} icon="refresh" label={t('actions.retryAll')} />
      }
    >
      <FlatList
        {...listProps}
        data={listReviewGroups(guide)}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: group }) => <ReviewCard property={property} {...group} />}
        ListHeaderComponent={isOnline ? null : <OfflineNotice message={t('strip.offline')} />}
        ListEmptyComponent={
          <EmptyState
            art={pendingCount > 0 ? 'sections' : 'done'}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
            action={{
              label: t('list.openPreview'),
              icon: 'eye-outline',
              onPress: () => router.push(`/properties/${property.id}/preview`),
            }}
          />
        }
      />
    </Screen>
  );
}

/** Lists every translation of the property that failed or whose source changed. */
export function TranslationsScreen(): ReactElement {
  const { t } = useTranslation('translations');
  return (
    <GuideBoundary title={t('list.title')} skeleton={<ListSkeleton />}>
      {(guide, refetch) => <ReviewList guide={guide} refetch={refetch} />}
    </GuideBoundary>
  );
}
