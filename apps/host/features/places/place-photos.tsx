import type { Place } from '@porchlight/api-client';
import { getImageKey, selectPlaceImages } from '@porchlight/guide-view';
import { colors, radii, spacing } from '@porchlight/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GalleryViewer } from '@/components/gallery-viewer';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

import { PlaceImage } from './place-image';

const TILE_COUNT = 3;

interface Props {
  propertyId: string;
  place: Pick<Place, 'name' | 'photoId' | 'photoRefs'>;
}

/** One large picture beside up to two small ones. Each opens the gallery of all of them. */
export function PlacePhotos({ propertyId, place }: Props): ReactElement {
  const { t } = useTranslation('places');
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const images = selectPlaceImages(place, 'full');
  const hiddenCount = images.length - TILE_COUNT;

  const [mainTile, ...sideTiles] = images.slice(0, TILE_COUNT).map((image, index) => (
    <Touchable
      key={getImageKey(image)}
      aria-label={t('card.photo', { position: index + 1, total: images.length })}
      style={index === 0 ? styles.mainTile : styles.fill}
      onPress={() => setOpenIndex(index)}
    >
      <PlaceImage
        propertyId={propertyId}
        image={index === 0 ? image : { ...image, size: 'thumbnail' }}
        placeholderIcon="image-outline"
        style={styles.fill}
      />
    </Touchable>
  ));

  const pages = images.map((image) => ({
    key: getImageKey(image),
    caption: place.name,
    image: (
      <PlaceImage
        propertyId={propertyId}
        image={image}
        contentFit="contain"
        placeholderIcon="image-outline"
        style={styles.fill}
      />
    ),
  }));

  return (
    <View style={styles.mosaic}>
      {mainTile}
      {sideTiles.length > 0 && <View style={styles.side}>{sideTiles}</View>}
      {hiddenCount > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="captionStrong" style={styles.countText}>{`+${hiddenCount}`}</Text>
        </View>
      )}
      {openIndex !== null && (
        <GalleryViewer pages={pages} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mosaic: { flexDirection: 'row', gap: spacing.xxs, aspectRatio: 9 / 4 },
  mainTile: { flex: 2 },
  side: { flex: 1, gap: spacing.xxs },
  count: {
    position: 'absolute',
    pointerEvents: 'none',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.navy,
  },
  countText: { color: colors.textOnNavy },
});
