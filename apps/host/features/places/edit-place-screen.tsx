import type { HostGuide } from '@porchlight/api-client';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideBoundary } from '@/components/guide-boundary';
import { ItemBoundary } from '@/components/item-boundary';

import { PlaceCardSkeleton } from './place-card-skeleton';
import { PlaceEditor } from './place-editor';

function SavedPlaceEditor({ guide, placeId }: { guide: HostGuide; placeId: string }): ReactElement {
  // The editor keeps showing this snapshot if another phone deletes the place.
  const [openedPlace] = useState(() => guide.places.find(({ id }) => id === placeId));
  return <PlaceEditor guide={guide} placeId={placeId} draft={openedPlace ?? {}} />;
}

export function EditPlaceScreen(): ReactElement {
  const { t } = useTranslation('places');
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const title = t('editor.title');
  return (
    <GuideBoundary title={title} skeleton={<PlaceCardSkeleton />}>
      {(guide) => (
        <ItemBoundary title={title} hasItem={guide.places.some(({ id }) => id === placeId)}>
          <SavedPlaceEditor guide={guide} placeId={placeId} />
        </ItemBoundary>
      )}
    </GuideBoundary>
  );
}
