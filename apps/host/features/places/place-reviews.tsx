import type { Review } from '@porchlight/api-client';
import { formatRating } from '@porchlight/guide-view';
import { colors, spacing } from '@porchlight/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFormat } from '@/lib/format';
import { useLanguage } from '@/lib/i18n';

import { Attribution } from './attribution';
import { FactRow } from './fact-row';

const STAR_VALUES = [1, 2, 3, 4, 5];

function getStarIcon(rating: number, starValue: number): IconName {
  if (rating >= starValue - 0.25) return 'star';
  return rating >= starValue - 0.75 ? 'star-half' : 'star-outline';
}

function ReviewCard({ review: { author, rating, text, time } }: { review: Review }): ReactElement {
  const { t } = useTranslation('places');
  const { formatDate } = useFormat();
  const label = t('card.rating', { rating: formatRating(rating, useLanguage()) });

  return (
    <Card style={styles.review}>
      <View style={styles.row}>
        <Text variant="bodyStrong" style={styles.fill}>
          {author}
        </Text>
        <View accessible role="img" aria-label={label} style={styles.stars}>
          {STAR_VALUES.map((value) => (
            <Icon key={value} name={getStarIcon(rating, value)} size={14} tint={colors.gold} />
          ))}
        </View>
      </View>
      {text !== '' && <Text color="secondary">{text}</Text>}
      <Text variant="caption" color="muted">
        {formatDate(time)}
      </Text>
    </Card>
  );
}

interface Props {
  /** At least one. */
  reviews: Review[];
  attribution: string | null | undefined;
}

/** Quotes the first review, and opens a sheet with all of them. */
export function PlaceReviews({ reviews, attribution }: Props): ReactElement {
  const { t } = useTranslation('places');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('card.reviews', { count: reviews.length });

  return (
    <>
      <Touchable style={[styles.row, styles.button]} onPress={() => setIsOpen(true)}>
        <View style={styles.fill}>
          <FactRow icon="chatbubble-ellipses-outline">
            <Text variant="captionStrong">{title}</Text>
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {reviews[0]?.text}
            </Text>
          </FactRow>
        </View>
        <Icon name="chevron-forward" color="muted" />
      </Touchable>
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View tabIndex={0} style={styles.list}>
          {reviews.map((review, index) => (
            <ReviewCard key={index} review={review} />
          ))}
          <Attribution places={[{ attribution }]} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  list: { gap: spacing.md },
  review: { gap: spacing.xs },
  stars: { flexDirection: 'row', gap: spacing.xxs },
});
