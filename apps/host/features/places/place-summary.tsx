import type { Place } from '@porchlight/api-client';
import { computeDistanceMeters, formatRating, getCategoryLabel } from '@porchlight/guide-view';
import { colors, spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import type { Coordinates } from '@/lib/device-adapters';
import { useFormat } from '@/lib/format';
import { useLanguage } from '@/lib/i18n';

interface Props {
  place: Pick<Place, 'category' | 'lat' | 'lng'> & { rating?: number | null };
  /** The point from which the distance is measured. */
  origin: Coordinates;
  ratingCount?: number | null;
}

/** One line of rating, category and distance: "★ 4.7 · Restaurant · 350 m". */
export function PlaceSummary({ place, origin, ratingCount }: Props): ReactElement {
  const { t } = useTranslation('places');
  const language = useLanguage();
  const { formatDistance, formatNumber } = useFormat();
  const rating = typeof place.rating === 'number' ? formatRating(place.rating, language) : null;
  const count = ratingCount ? ` (${formatNumber(ratingCount)})` : '';
  const facts = [
    getCategoryLabel(place.category, language),
    formatDistance(computeDistanceMeters(origin, place)),
  ];

  return (
    <View style={styles.row}>
      {rating && (
        <View accessible role="img" aria-label={t('card.rating', { rating })} style={styles.star}>
          <Icon isInline name="star" size={13} tint={colors.gold} />
        </View>
      )}
      <Text variant="caption" color="secondary" style={styles.text}>
        {(rating ? [rating + count, ...facts] : facts).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  star: { paddingTop: spacing.xxs },
  text: { flex: 1 },
});
