import type { Place } from '@porchlight/api-client';
import { colors, motion } from '@porchlight/theme';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CrossFade } from '../../components/cross-fade';
import { FullPageLayout } from '../../components/page-layout';
import { QrCodeTile } from '../../components/qr-code-tile';
import { ScrollPane } from '../../components/scroll-pane';
import { Stepper } from '../../components/stepper';
import { TvText } from '../../components/tv-text';
import { selectPlaceImages } from '../../content/images';
import { useGuideContext } from '../../guide-context';
import { getLabel } from '../../i18n/labels';
import { canvas, tvRadii } from '../../tv-tokens';
import { PlaceDetails } from './place-details';
import { PlaceFacts } from './place-facts';
import { PlacePlaceholder } from './place-placeholder';

const MAX_LARGE_NAME_LENGTH = 20;

export function PlacePage({ place }: { place: Place }): ReactElement {
  // Without hours or reviews the text column has room for a larger map code.
  const hasDetails = place.hours.length > 0 || place.reviews.length > 0;

  return (
    <FullPageLayout>
      <View style={styles.columns}>
        <View style={styles.pictureColumn}>
          <Gallery place={place} />
          {hasDetails && <MapCard place={place} qrCodeSize={184} />}
        </View>
        <View style={styles.textColumn}>
          <View style={styles.summary}>
            <TvText
              role="heading"
              variant={place.name.length > MAX_LARGE_NAME_LENGTH ? 'titleSmall' : 'title'}
              numberOfLines={3}
            >
              {place.name}
            </TvText>
            <PlaceFacts place={place} hasRatingCount />
          </View>
          <ScrollPane fadeColor={colors.navyDark}>
            <PlaceDetails place={place} />
            {!hasDetails && <MapCard place={place} qrCodeSize={320} />}
          </ScrollPane>
        </View>
      </View>
    </FullPageLayout>
  );
}

function MapCard({ place, qrCodeSize }: { place: Place; qrCodeSize: number }) {
  const { language } = useGuideContext();
  return (
    <View style={styles.mapCard}>
      <QrCodeTile
        value={buildGeoUri(place)}
        label={getLabel('place.qrCode', language)}
        size={qrCodeSize}
      />
      <View style={styles.mapText}>
        <TvText variant="label">{getLabel('place.scan', language)}</TvText>
        {place.attribution ? (
          <TvText variant="caption" color={colors.textOnNavySecondary}>
            {place.attribution}
          </TvText>
        ) : null}
      </View>
    </View>
  );
}

/** Builds an RFC 5870 URI, which a phone opens in its own map app. Android needs `q` for a pin. */
function buildGeoUri({ lat, lng }: Place) {
  const coordinates = `${lat.toFixed(5)},${lng.toFixed(5)}`;
  return `geo:${coordinates}?q=${coordinates}`;
}

function Gallery({ place }: { place: Place }) {
  const { ImageComponent } = useGuideContext();
  const images = selectPlaceImages(place, 'full');
  const [selectedIndex, setSelectedIndex] = useState(0);
  const index = Math.min(selectedIndex, images.length - 1);
  const image = images[index];
  // The card has loaded this already, so it shows at once and also without a network.
  const [thumbnail] = selectPlaceImages(place, 'thumbnail');

  return (
    <View style={styles.gallery}>
      <PlacePlaceholder category={place.category} />
      {thumbnail && <ImageComponent source={thumbnail} fit="cover" />}
      {image && (
        <CrossFade
          source={image}
          durationMs={motion.slowMs}
          renderImage={(source) => <ImageComponent source={source} fit="cover" />}
        />
      )}
      {images.length > 1 && (
        <Stepper
          index={index}
          count={images.length}
          onStep={(step) => setSelectedIndex((index + step + images.length) % images.length)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: 64 },
  pictureColumn: { width: 780, gap: 24, paddingBottom: canvas.marginY },
  gallery: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 24,
    overflow: 'hidden',
    borderRadius: tvRadii.card,
  },
  mapCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 28,
    padding: 22,
    borderRadius: tvRadii.card,
    backgroundColor: colors.navyRaised,
  },
  mapText: { flex: 1, gap: 10 },
  textColumn: { flex: 1, gap: 32 },
  summary: { gap: 12 },
});
