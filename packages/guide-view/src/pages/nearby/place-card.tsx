import type { Place } from '@porchlight/api-client';
import { colors } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TvButton } from '../../components/tv-button';
import { TvText } from '../../components/tv-text';
import { selectPlaceNote } from '../../content/guest-text';
import { selectPlaceImages } from '../../content/images';
import { useGuideContext } from '../../guide-context';
import { tvColors, tvRadii } from '../../tv-tokens';
import { PlaceFacts } from './place-facts';
import { PlacePlaceholder } from './place-placeholder';

const FOCUS_RING_WIDTH = 6;

type PlaceCardProps = { place: Place; isFocused: boolean; onPress: () => void };

export function PlaceCard({ place, isFocused, onPress }: PlaceCardProps): ReactElement {
  const { language, ImageComponent } = useGuideContext();
  const [image] = selectPlaceImages(place, 'thumbnail');
  const note = selectPlaceNote(place, language);

  return (
    <TvButton
      isFocused={isFocused}
      style={[styles.ring, !isFocused && styles.hiddenRing]}
      onPress={onPress}
    >
      <View style={styles.card}>
        <View style={styles.picture}>
          <PlacePlaceholder category={place.category} />
          {image && <ImageComponent source={image} fit="cover" />}
        </View>
        <View style={styles.details}>
          <TvText variant="heading" numberOfLines={2}>
            {place.name}
          </TvText>
          <PlaceFacts place={place} />
          <TvText
            variant="caption"
            color={note === '' ? colors.textOnNavySecondary : tvColors.goldLight}
            numberOfLines={2}
          >
            {note === '' ? place.address : note}
          </TvText>
        </View>
      </View>
    </TvButton>
  );
}

const styles = StyleSheet.create({
  ring: {
    height: 660,
    padding: FOCUS_RING_WIDTH,
    borderWidth: 0,
    borderRadius: tvRadii.card + FOCUS_RING_WIDTH,
  },
  hiddenRing: { backgroundColor: 'transparent' },
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: tvRadii.card,
    backgroundColor: colors.navyRaised,
  },
  picture: { flex: 1 },
  details: { minHeight: 300, gap: 12, paddingHorizontal: 30, paddingVertical: 28 },
});
