import type { HostGuide } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { GuideBoundary } from '@/components/guide-boundary';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { useDeviceAdapters } from '@/lib/device-adapters';

import { Attribution } from './attribution';
import { CategoryFilter } from './category-filter';
import { FilterEmptyState } from './filter-empty-state';
import { filterPlaces, PLACE_CATEGORIES, type PlaceFilter } from './place-categories';
import { PlaceRow } from './place-row';

function PlacesMap({ guide: { property, places } }: { guide: HostGuide }): ReactElement {
  const { t } = useTranslation('places');
  const { MapView } = useDeviceAdapters();
  const params = useLocalSearchParams<{ filter?: string }>();
  const [filter, setFilter] = useState<PlaceFilter>(
    PLACE_CATEGORIES.find((category) => category === params.filter) ?? 'all',
  );
  const [selectedId, setSelectedId] = useState<string>();
  const visiblePlaces = filterPlaces(places, filter);
  const selectedPlace = visiblePlaces.find(({ id }) => id === selectedId) ?? visiblePlaces.at(0);

  const footer = selectedPlace && (
    <>
      <PlaceRow place={selectedPlace} origin={property} />
      <Attribution places={visiblePlaces} />
    </>
  );

  return (
    <Screen title={t('map.title')} scrollable={false} footer={footer}>
      <CategoryFilter value={filter} onChange={setFilter} />
      {selectedPlace ? (
        <MapView
          // A new map fits its first view to the filter's markers.
          key={filter}
          label={t('map.label')}
          center={property}
          markers={visiblePlaces.map(({ id, name, lat, lng }) => ({
            id,
            title: name,
            lat,
            lng,
            isSelected: id === selectedPlace.id,
          }))}
          onMarkerPress={setSelectedId}
          style={styles.fill}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          <FilterEmptyState filter={filter} />
        </ScrollView>
      )}
    </Screen>
  );
}

export function PlacesMapScreen(): ReactElement {
  const { t } = useTranslation('places');
  const skeleton = (
    <SkeletonGroup style={styles.fill}>
      <Skeleton height={44} />
      <Skeleton style={styles.fill} />
      <Skeleton height={96} />
    </SkeletonGroup>
  );
  return (
    <GuideBoundary title={t('map.title')} skeleton={skeleton}>
      {(guide) => <PlacesMap guide={guide} />}
    </GuideBoundary>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  empty: { flexGrow: 1, padding: spacing.lg },
});
