import type { Place } from '@porchlight/api-client';
import { colors } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TvIcon } from '../../components/tv-icon';
import { TvText } from '../../components/tv-text';
import { computeDistanceMeters, formatDistance } from '../../content/distance';
import { formatTodayHours } from '../../content/opening-hours';
import { formatRating } from '../../content/rating';
import { useGuideContext } from '../../guide-context';
import { getCategoryLabel } from '../../i18n/labels';
import { getLocale } from '../../i18n/languages';

type PlaceFactsProps = { place: Place; hasRatingCount?: boolean };

/** The rating, category, distance and today's hours of `place`, each where it is known. */
export function PlaceFacts({ place, hasRatingCount = false }: PlaceFactsProps): ReactElement {
  const { guide, language, now } = useGuideContext();
  const todayHours = formatTodayHours(place.hours, now, guide.property.timeZone, language);
  const facts = [
    getCategoryLabel(place.category, language),
    formatDistance(computeDistanceMeters(guide.property, place), language),
  ];
  if (place.rating !== null) {
    const count =
      hasRatingCount && place.ratingCount
        ? ` (${place.ratingCount.toLocaleString(getLocale(language))})`
        : '';
    facts.unshift(formatRating(place.rating, language) + count);
  }

  return (
    <View style={styles.facts}>
      <View style={styles.row}>
        <TvIcon name={place.rating === null ? 'location' : 'star'} size={28} />
        <TvText variant="caption" numberOfLines={1} style={styles.text}>
          {facts.join(' · ')}
        </TvText>
      </View>
      {todayHours && (
        <View style={styles.row}>
          <TvIcon name="time-outline" size={28} color={colors.textOnNavySecondary} />
          <TvText
            variant="caption"
            color={colors.textOnNavySecondary}
            numberOfLines={1}
            style={styles.text}
          >
            {todayHours}
          </TvText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
