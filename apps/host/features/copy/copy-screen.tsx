import type { HostGuide } from '@porchlight/api-client';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { GuideBoundary } from '@/components/guide-boundary';
import { Screen } from '@/components/screen';
import { ListSkeleton } from '@/components/skeleton';
import { useProperties } from '@/lib/guide/use-properties';

import { CopyForm } from './copy-form';

function CopySourceSelection({ target }: { target: HostGuide }): ReactElement {
  const { t } = useTranslation(['copy', 'properties']);
  const { properties, error, refetch } = useProperties();
  const [chosenId, setChosenId] = useState<string>();

  if (!properties) {
    return (
      <Screen title={t('title')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
      </Screen>
    );
  }

  const sourceOptions = properties.filter(({ id }) => id !== target.property.id);
  const source = sourceOptions.find(({ id }) => id === chosenId) ?? sourceOptions[0];
  if (!source) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          art="property"
          title={t('noSource.title')}
          message={t('noSource.message')}
          action={{
            label: t('properties:list.add'),
            icon: 'add',
            onPress: () => router.push('/properties/new'),
          }}
        />
      </Screen>
    );
  }

  return (
    <CopyForm
      target={target}
      sourceId={source.id}
      sourceOptions={sourceOptions}
      onSourceChange={setChosenId}
    />
  );
}

export function CopyScreen(): ReactElement {
  const { t } = useTranslation('copy');
  return (
    <GuideBoundary title={t('title')} skeleton={<ListSkeleton />}>
      {(guide) => <CopySourceSelection target={guide} />}
    </GuideBoundary>
  );
}
