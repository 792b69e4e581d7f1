import type { HostGuide } from '@porchlight/api-client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { IconButton } from '@/components/icon-button';
import { PhotoHero } from '@/components/photo-hero';
import { SyncBadge } from '@/components/sync-badge';
import { useKioskSyncBadge } from '@/features/kiosk/use-kiosk-badge';
import { formatLocality } from '@/features/properties/format-locality';
import { TranslationBadge } from '@/features/translations/translation-badge';
import { useItemSyncStatus } from '@/lib/edit-queue/use-sync-status';
import { useFormat } from '@/lib/format';
import { usePhotoSource } from '@/lib/guide/use-image-source';

interface Props {
  guide: HostGuide;
  nowMs: number;
}

export function DashboardHero({ guide, nowMs }: Props): ReactElement {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const { property, kiosk } = guide;
  const coverSource = usePhotoSource(property.id, property.coverPhotoId, 'full');
  const kioskBadge = useKioskSyncBadge(property.id, kiosk);
  const syncStatus = useItemSyncStatus(property.id);

  return (
    <PhotoHero
      source={coverSource}
      placeholderSeed={property.id}
      title={property.name}
      subtitle={`${formatLocality(property)} · ${format.formatTime(nowMs, property.timeZone)}`}
      headerRight={
        <IconButton
          variant="scrim"
          icon="create-outline"
          label={t('edit')}
          onPress={() => router.push(`/properties/${property.id}/edit`)}
        />
      }
    >
      <Badge {...kioskBadge} />
      <SyncBadge state={syncStatus} />
      <TranslationBadge guide={guide} />
    </PhotoHero>
  );
}
