import type { Place, Review } from '@porchlight/api-client';
import { colors } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TvIcon } from '../../components/tv-icon';
import { TvText } from '../../components/tv-text';
import { selectPlaceNote } from '../../content/guest-text';
import { localizeOpeningHours } from '../../content/opening-hours';
import { formatRating } from '../../content/rating';
import { useGuideContext } from '../../guide-context';
import { getLabel } from '../../i18n/labels';
import { applyOpacity, tvColors, tvRadii } from '../../tv-tokens';

/** The host's note, address, opening hours and reviews of `place`, each where it has one. */
export function PlaceDetails({ place }: { place: Place }): ReactElement {
  const { language } = useGuideContext();
  const note = selectPlaceNote(place, language);

  return (
    <>
      {note !== '' && (
        <View style={styles.note}>
          <TvText variant="label" color={tvColors.goldLight}>
            {getLabel('place.hostNote', language)}
          </TvText>
          <TvText>{note}</TvText>
        </View>
      )}
      {place.address !== '' && (
        <DetailGroup title={getLabel('place.address', language)}>
          <TvText variant="caption">{place.address}</TvText>
        </DetailGroup>
      )}
      {place.hours.length > 0 && (
        <DetailGroup title={getLabel('place.hours', language)}>
          {localizeOpeningHours(place.hours, language).map(({ days, times }, index) => (
            <View key={index} style={styles.row}>
              {days !== '' && (
                <TvText variant="caption" style={styles.days}>
                  {days}
                </TvText>
              )}
              <TvText variant="caption" style={styles.remainder}>
                {times}
              </TvText>
            </View>
          ))}
        </DetailGroup>
      )}
      {place.reviews.length > 0 && (
        <DetailGroup title={getLabel('place.reviews', language)}>
          {place.reviews.map((review, index) => (
            <ReviewCard key={index} review={review} />
          ))}
        </DetailGroup>
      )}
    </>
  );
}

function DetailGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <TvText variant="label" color={colors.textOnNavySecondary}>
        {title}
      </TvText>
      {children}
    </View>
  );
}

function ReviewCard({ review }: { review: Review }) {
  const { language } = useGuideContext();
  return (
    <View style={styles.review}>
      <View style={styles.row}>
        <TvText variant="label" numberOfLines={1} style={styles.remainder}>
          {review.author}
        </TvText>
        <TvIcon name="star" size={28} />
        <TvText variant="label">{formatRating(review.rating, language)}</TvText>
      </View>
      {review.text !== '' && <TvText variant="caption">{review.text}</TvText>}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: 8,
    padding: 28,
    borderRadius: tvRadii.tile,
    borderWidth: 2,
    borderColor: applyOpacity(colors.gold, 0.45),
    backgroundColor: colors.navyRaised,
  },
  group: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  days: { width: 260 },
  remainder: { flex: 1 },
  review: {
    gap: 8,
    marginTop: 8,
    padding: 28,
    borderRadius: tvRadii.tile,
    backgroundColor: colors.cardOnNavy,
  },
});
