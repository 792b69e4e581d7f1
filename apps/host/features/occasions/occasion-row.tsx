import type { Occasion } from '@porchlight/api-client';
import { OCCASION_ICONS } from '@porchlight/guide-view';
import { radii, spacing } from '@porchlight/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { SyncBadge } from '@/components/sync-badge';
import { Text } from '@/components/text';
import { useHasLargeText } from '@/components/use-scaled-width';
import { PhotoImage } from '@/features/photos/photo-image';
import { useItemSyncStatus } from '@/lib/edit-queue/use-sync-status';
import { useFormat } from '@/lib/format';

interface Props {
  occasion: Occasion;
  timeZone: string;
  /** Whether the occasion is within its time window. */
  isCurrent: boolean;
  /** Whether it is the one current occasion that the TV shows. */
  isShown: boolean;
}

export function OccasionRow({ occasion, timeZone, isCurrent, isShown }: Props): ReactElement {
  const { t } = useTranslation('occasions');
  const { formatDateTime } = useFormat();
  const { id, propertyId, type, title, photoId, startAt, endAt } = occasion;
  const syncStatus = useItemSyncStatus(id);
  const hasLargeText = useHasLargeText();

  return (
    <Card
      style={styles.card}
      onPress={() => router.push(`/properties/${propertyId}/occasions/${id}`)}
    >
      {!hasLargeText && (
        <PhotoImage
          propertyId={propertyId}
          photoId={photoId}
          size="thumbnail"
          placeholderIcon={OCCASION_ICONS[type]}
          style={styles.image}
        />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {t('from', { time: formatDateTime(startAt, timeZone) })}
          {'\n'}
          {t('until', { time: formatDateTime(endAt, timeZone) })}
        </Text>
        {isShown && <Badge tone="success" icon="tv-outline" label={t('onTv')} />}
        {isCurrent && !isShown && (
          <Badge tone="neutral" icon="layers-outline" label={t('hidden')} />
        )}
        <SyncBadge state={syncStatus} />
      </View>
      <Icon name="chevron-forward" color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  image: { width: 68, height: 68, borderRadius: radii.md },
  texts: { flex: 1, gap: spacing.xs },
});
