import type { Place, PlaceCategory } from '@porchlight/api-client';
import { colors } from '@porchlight/theme';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Carousel } from '../../components/carousel';
import { FullPageLayout } from '../../components/page-layout';
import { PillButton } from '../../components/tv-button';
import { TvText } from '../../components/tv-text';
import { CATEGORY_ICONS } from '../../content/icons';
import { useGuideContext } from '../../guide-context';
import { getCategoryLabel, getLabel } from '../../i18n/labels';
import type { GuidePage } from '../../navigation/guide-page';
import { findFocusedIndex, getAdjacentItem } from '../../navigation/list-focus';
import { useRemoteKeys } from '../../navigation/remote-keys';
import { PlaceCard } from './place-card';

const VISIBLE_CARD_COUNT = 3;
const CATEGORIES = Object.keys(CATEGORY_ICONS) as PlaceCategory[];

/** Lists the filter's options, where undefined is "All". It is empty when there is no choice. */
function listFilters(places: Place[]): (PlaceCategory | undefined)[] {
  const categories = CATEGORIES.filter((category) =>
    places.some((place) => place.category === category),
  );
  return categories.length > 1 && places.length > VISIBLE_CARD_COUNT
    ? [undefined, ...categories]
    : [];
}

export function NearbyPage({ page }: { page: GuidePage }): ReactElement {
  const { guide, language, onPageChange } = useGuideContext();
  const filters = listFilters(guide.places);
  const category = filters.includes(page.category) ? page.category : undefined;
  const places = guide.places.filter((place) => !category || place.category === category);
  const focusedIndex = findFocusedIndex(places, page.itemId);
  const focusedId = places[focusedIndex]?.id;
  const [focusedRow, setFocusedRow] = useState<'filters' | 'cards'>('cards');
  const isFilterFocused = focusedRow === 'filters' && filters.length > 0;
  const attributions = new Set(places.flatMap((place) => place.attribution ?? []));

  function moveFocus(step: 1 | -1) {
    onPageChange(
      isFilterFocused
        ? { name: 'nearby', category: getAdjacentItem(filters, filters.indexOf(category), step) }
        : { name: 'nearby', category, itemId: getAdjacentItem(places, focusedIndex, step)?.id },
    );
  }

  function openPlace(itemId: string | undefined) {
    onPageChange({ name: 'place', category, itemId });
  }

  useRemoteKeys({
    left: () => moveFocus(-1),
    right: () => moveFocus(1),
    up: () => setFocusedRow('filters'),
    down: () => setFocusedRow('cards'),
    select: () => (isFilterFocused ? setFocusedRow('cards') : openPlace(focusedId)),
  });

  return (
    <FullPageLayout>
      <View style={styles.titleRow}>
        <TvText role="heading" variant="title" style={styles.title}>
          {getLabel('nearby.title', language)}
        </TvText>
        {filters.map((filter) => (
          <PillButton
            key={filter ?? 'all'}
            label={filter ? getCategoryLabel(filter, language) : getLabel('nearby.all', language)}
            isFocused={isFilterFocused && filter === category}
            style={filter === category && styles.activeFilter}
            onPress={() => onPageChange({ name: 'nearby', category: filter })}
          />
        ))}
      </View>
      <Carousel
        key={category}
        items={places}
        focusedIndex={focusedIndex}
        columnCount={VISIBLE_CARD_COUNT}
        renderItem={(place) => (
          <PlaceCard
            place={place}
            isFocused={!isFilterFocused && place.id === focusedId}
            onPress={() => openPlace(place.id)}
          />
        )}
      />
      <View style={styles.footer}>
        <TvText
          variant="caption"
          color={colors.textOnNavySecondary}
          numberOfLines={1}
          style={styles.attribution}
        >
          {[...attributions].join(' · ')}
        </TvText>
        {places.length > VISIBLE_CARD_COUNT && (
          <TvText variant="caption" color={colors.textOnNavySecondary}>
            {getLabel('navigation.position', language, {
              position: focusedIndex + 1,
              total: places.length,
            })}
          </TvText>
        )}
      </View>
    </FullPageLayout>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12, height: 96, marginBottom: 28 },
  title: { flex: 1 },
  activeFilter: { borderColor: colors.gold },
  footer: { marginTop: 28, flexDirection: 'row', gap: 32 },
  attribution: { flex: 1 },
});
