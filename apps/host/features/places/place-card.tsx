import type { PlaceCreate, Property } from '@porchlight/api-client';
import { localizeOpeningHours } from '@porchlight/guide-view';
import { spacing } from '@porchlight/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { Text } from '@/components/text';
import { useDeviceAdapters } from '@/lib/device-adapters';
import { useLanguage } from '@/lib/i18n';

import { Attribution } from './attribution';
import { FactRow } from './fact-row';
import { PlacePhotos } from './place-photos';
import { PlaceReviews } from './place-reviews';
import { PlaceSummary } from './place-summary';

function OpeningHours({ hours }: { hours: string[] }): ReactElement {
  const rules = localizeOpeningHours(hours, useLanguage());
  return (
    <FactRow icon="time-outline">
      {rules.map(({ days, times }, index) => (
        <View key={index} accessible style={styles.rule}>
          {days !== '' && (
            <Text variant="captionStrong" style={styles.days}>
              {days}
            </Text>
          )}
          <Text variant="caption" color="secondary" style={styles.fill}>
            {times.replaceAll(', ', '\n')}
          </Text>
        </View>
      ))}
    </FactRow>
  );
}

interface Props {
  property: Property;
  place: PlaceCreate;
  /** Goes beside the name. */
  action?: ReactNode;
  hasMap: boolean;
}

/** The provider's details of a place. Without photos, the map takes their position at the top. */
export function PlaceCard({ property, place, action, hasMap }: Props): ReactElement {
  const { t } = useTranslation('places');
  const { MapView } = useDeviceAdapters();
  const { name, address, hours = [], reviews = [], photoRefs = [], photoId = null } = place;
  const hasPhotos = photoId !== null || photoRefs.length > 0;

  const map = hasMap && (
    <MapView
      isInteractive={false}
      label={t('card.map', { name })}
      center={place}
      pin={place}
      style={hasPhotos ? styles.map : styles.leadingMap}
    />
  );

  return (
    <View style={styles.container}>
      <Card isPadded={false}>
        {hasPhotos ? (
          <PlacePhotos propertyId={property.id} place={{ name, photoId, photoRefs }} />
        ) : (
          map
        )}
        <View style={styles.body}>
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <Text variant="heading">{name}</Text>
              <PlaceSummary place={place} ratingCount={place.ratingCount} origin={property} />
            </View>
            <View style={styles.action}>{action}</View>
          </View>
          {address ? (
            <FactRow icon="location-outline">
              <Text variant="caption" color="secondary">
                {address}
              </Text>
            </FactRow>
          ) : null}
          {hours.length > 0 && <OpeningHours hours={hours} />}
        </View>
        {reviews.length > 0 && (
          <>
            <Divider />
            <PlaceReviews reviews={reviews} attribution={place.attribution} />
          </>
        )}
        {hasPhotos && map}
      </Card>
      <Attribution places={[place]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { gap: spacing.sm },
  body: { gap: spacing.md, padding: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  titles: { flex: 1, gap: spacing.xxs },
  action: { marginRight: -spacing.sm },
  rule: { flexDirection: 'row', gap: spacing.md },
  days: { minWidth: 76, maxWidth: '50%' },
  map: { height: 112 },
  leadingMap: { aspectRatio: 9 / 4 },
});
