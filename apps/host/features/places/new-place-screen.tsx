import type { HostGuide } from '@porchlight/api-client';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { GuideBoundary } from '@/components/guide-boundary';
import { Screen } from '@/components/screen';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { useRejectedEdit } from '@/lib/edit-queue/use-edit-queue';
import { useServices } from '@/lib/services/services-context';

import { PlaceCardSkeleton } from './place-card-skeleton';
import { PlaceEditor } from './place-editor';
import { fetchPlaceDetails, type PlaceReference } from './place-queries';
import { buildProviderDraft, type PlaceDraft } from './place-values';

interface Props {
  guide: HostGuide;
  reference: PlaceReference;
}

function SuggestedPlaceEditor({ guide, reference }: Props): ReactElement {
  const { t } = useTranslation('places');
  const { api } = useServices();
  const isOnline = useIsOnline();
  const propertyId = guide.property.id;
  const { data, error, refetch } = useQuery({
    queryKey: ['placeDetails', propertyId, reference],
    queryFn: () => fetchPlaceDetails(api, propertyId, reference),
    enabled: isOnline,
    // The card must not change while the host writes a note.
    staleTime: Infinity,
  });

  if (data) return <PlaceEditor guide={guide} draft={buildProviderDraft(data)} />;

  function renderStatus(): ReactElement {
    if (!isOnline) {
      return (
        <EmptyState art="offline" title={t('search.offlineTitle')} message={t('card.offline')} />
      );
    }
    if (error) return <ErrorState title={t('card.errorTitle')} error={error} onRetry={refetch} />;
    return <PlaceCardSkeleton />;
  }
  return <Screen title={t('add')}>{renderStatus()}</Screen>;
}

type Params = Partial<Record<keyof PlaceReference | 'editId', string>>;

/** Adds a suggestion (`?providerPlaceId=`), a rejected place (`?editId=`) or one by hand. */
export function NewPlaceScreen(): ReactElement {
  const { t } = useTranslation('places');
  const { providerPlaceId, name = '', lat, lng, editId } = useLocalSearchParams<Params>();
  const rejectedEdit = useRejectedEdit(editId)?.edit;
  // A save removes the rejected edit from the queue, and the editor still needs its details.
  const [draft] = useState<PlaceDraft>(
    rejectedEdit?.type === 'createPlace' ? rejectedEdit.values : { name },
  );

  return (
    <GuideBoundary title={t('add')} skeleton={<PlaceCardSkeleton />}>
      {(guide) =>
        providerPlaceId ? (
          <SuggestedPlaceEditor
            guide={guide}
            reference={{ providerPlaceId, name, lat: Number(lat), lng: Number(lng) }}
          />
        ) : (
          <PlaceEditor guide={guide} draft={draft} />
        )
      }
    </GuideBoundary>
  );
}
