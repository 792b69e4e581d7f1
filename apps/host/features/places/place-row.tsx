import type { Place } from '@porchlight/api-client';
import { CATEGORY_ICONS, selectPlaceImages } from '@porchlight/guide-view';
import { spacing } from '@porchlight/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { SyncBadge } from '@/components/sync-badge';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useHasLargeText } from '@/components/use-scaled-width';
import type { Coordinates } from '@/lib/device-adapters';
import { useItemSyncStatus } from '@/lib/edit-queue/use-sync-status';

import { PlaceImage } from './place-image';
import { PlaceSummary } from './place-summary';

interface Props {
  place: Place;
  origin: Coordinates;
  /** The drag handle. A row without one ends in a chevron. */
  handle?: ReactElement;
}

export function PlaceRow({ place, origin, handle }: Props): ReactElement {
  const { id, propertyId, name, category, hostNote, address } = place;
  const syncStatus = useItemSyncStatus(id);
  const hasLargeText = useHasLargeText();
  const description = hostNote.trim() || address;

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        style={styles.button}
        onPress={() => router.push(`/properties/${propertyId}/places/${id}`)}
      >
        {!hasLargeText && (
          <PlaceImage
            propertyId={propertyId}
            image={selectPlaceImages(place, 'thumbnail').at(0)}
            placeholderIcon={CATEGORY_ICONS[category]}
            style={styles.image}
          />
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <PlaceSummary place={place} origin={origin} />
          {description !== '' && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {description}
            </Text>
          )}
          <SyncBadge state={syncStatus} />
        </View>
        {!handle && (
          <View style={styles.chevron}>
            <Icon name="chevron-forward" color="muted" />
          </View>
        )}
      </Touchable>
      {handle}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  image: { alignSelf: 'stretch', width: '30%', maxWidth: 96, minHeight: 96 },
  texts: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md, paddingLeft: spacing.md },
  chevron: { paddingHorizontal: spacing.md },
});
