import { LIMITS, type HostGuide, type Place } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';

import { Button } from '@/components/button';
import { GuideBoundary } from '@/components/guide-boundary';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { ReorderableList } from '@/components/reorderable-list';
import { Screen } from '@/components/screen';
import { ListSkeleton } from '@/components/skeleton';
import { PreviewButton } from '@/features/preview/preview-button';
import { useEnqueueEdit } from '@/lib/forms/use-enqueue-edit';

import { Attribution } from './attribution';
import { CategoryFilter } from './category-filter';
import { FilterEmptyState } from './filter-empty-state';
import { filterPlaces, type PlaceFilter } from './place-categories';
import { mergeFilteredOrder } from './place-order';
import { PlaceRow } from './place-row';

const LIMIT = LIMITS.maxPlacesPerProperty;
/** Is clamped to the content. `scrollToEnd` needs row heights, which a covered screen can lack. */
const END_OFFSET = 100_000;

function getPlaceId({ id }: Place): string {
  return id;
}

interface Props {
  guide: HostGuide;
  onRefresh: () => Promise<void>;
}

function PlaceList({ guide: { property, places }, onRefresh }: Props): ReactElement {
  const { t } = useTranslation('places');
  const enqueueEdit = useEnqueueEdit();
  const [chosenFilter, setFilter] = useState<PlaceFilter>('all');
  const hasPlaces = places.length > 0;
  const filter = hasPlaces ? chosenFilter : 'all';
  const visiblePlaces = filterPlaces(places, filter);
  const isAtLimit = places.length >= LIMIT;
  const placesPath = `/properties/${property.id}/places`;

  // A new place goes last, so the list scrolls there when the host returns with one.
  const listRef = useRef<FlatList<Place>>(null);
  const countBeforeSearchRef = useRef(Infinity);
  useFocusEffect(
    useCallback(() => {
      if (places.length > countBeforeSearchRef.current) {
        listRef.current?.scrollToOffset({ offset: END_OFFSET });
      }
      countBeforeSearchRef.current = Infinity;
    }, [places.length]),
  );

  function saveOrder(reorderedPlaces: Place[]): void {
    const orderedIds = mergeFilteredOrder(places.map(getPlaceId), reorderedPlaces.map(getPlaceId));
    void enqueueEdit({ type: 'reorderPlaces', propertyId: property.id, orderedIds });
  }

  function openSearch(): void {
    // The filter could hide the place that the host is about to add.
    setFilter('all');
    countBeforeSearchRef.current = places.length;
    router.push(`${placesPath}/search`);
  }

  const headerButtons = (
    <>
      <PreviewButton page={{ name: 'nearby' }} />
      <IconButton
        icon="map-outline"
        label={t('map.title')}
        onPress={() => router.push({ pathname: `${placesPath}/map`, params: { filter } })}
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      scrollable={false}
      headerRight={hasPlaces && headerButtons}
      footer={<Button icon="add" label={t('add')} disabled={isAtLimit} onPress={openSearch} />}
    >
      {hasPlaces && <CategoryFilter value={filter} onChange={setFilter} />}
      <View style={[styles.list, hasPlaces && styles.filteredList]}>
        <ReorderableList
          key={filter}
          listRef={listRef}
          items={visiblePlaces}
          getKey={getPlaceId}
          getLabel={({ name }) => name}
          renderItem={({ item, handle }) => (
            <PlaceRow place={item} origin={property} handle={handle} />
          )}
          onReorder={saveOrder}
          onRefresh={onRefresh}
          header={
            isAtLimit ? <Notice tone="info" message={t('atLimit', { limit: LIMIT })} /> : undefined
          }
          footer={<Attribution places={visiblePlaces} />}
          empty={<FilterEmptyState filter={filter} />}
        />
      </View>
    </Screen>
  );
}

export function PlacesScreen(): ReactElement {
  const { t } = useTranslation('places');
  return (
    <GuideBoundary title={t('title')} skeleton={<ListSkeleton />}>
      {(guide, refetch) => <PlaceList guide={guide} onRefresh={refetch} />}
    </GuideBoundary>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // The list's top padding goes behind the filter, which has its own.
  filteredList: { marginTop: -spacing.lg },
});
