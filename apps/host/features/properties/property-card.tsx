import type { PropertySummary } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { RemoteImage } from '@/components/remote-image';
import { Skeleton } from '@/components/skeleton';
import { SyncBadge } from '@/components/sync-badge';
import { Text } from '@/components/text';
import { useKioskConnectionBadge } from '@/features/kiosk/use-kiosk-badge';
import { usePropertySyncStatus } from '@/lib/edit-queue/use-sync-status';
import { useFormat } from '@/lib/format';
import { usePhotoSource } from '@/lib/guide/use-image-source';

const COVER_HEIGHT = 148;

interface Props {
  property: PropertySummary;
  nowMs: number;
}

function useLastSyncText({ property: { kiosk }, nowMs }: Props): string {
  const { t } = useTranslation('properties');
  const format = useFormat();
  if (!kiosk) return t('card.notPaired');
  if (!kiosk.lastSyncedAt) return t('card.neverSynced');
  return t('card.lastSynced', { time: format.formatRelativeTime(kiosk.lastSyncedAt, nowMs) });
}

export function PropertyCard({ property, nowMs }: Props): ReactElement {
  // The cover spans the screen, which is more than twice a thumbnail's width on a 3x display.
  const coverSource = usePhotoSource(property.id, property.coverPhotoId, 'full');
  const kioskBadge = useKioskConnectionBadge(property.kiosk);
  const syncStatus = usePropertySyncStatus(property.id);
  const lastSyncText = useLastSyncText({ property, nowMs });

  // The badges come last so that a screen reader announces the name first.
  return (
    <Card isPadded={false} onPress={() => router.push(`/properties/${property.id}`)}>
      <RemoteImage source={coverSource} placeholderSeed={property.id} style={styles.cover} />
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="heading" role="none" numberOfLines={2}>
            {property.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={3}>
            {property.city} · {lastSyncText}
          </Text>
        </View>
        <Icon name="chevron-forward" color="muted" />
      </View>
      <View style={styles.badges}>
        <Badge {...kioskBadge} />
        <SyncBadge state={syncStatus} />
      </View>
    </Card>
  );
}

export function PropertyCardSkeleton(): ReactElement {
  return (
    <Card isPadded={false}>
      <Skeleton height={COVER_HEIGHT} radius={0} />
      <View style={styles.skeletonTexts}>
        <Skeleton width="50%" height={18} />
        <Skeleton width="70%" height={12} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT },
  badges: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  skeletonTexts: { gap: spacing.sm, padding: spacing.lg },
});
