import type { Photo } from '@porchlight/api-client';
import { colors, fontSizes, radii, spacing, tones } from '@porchlight/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { usePhotoUploadState } from '@/lib/edit-queue/use-edit-queue';
import { useItemSyncStatus } from '@/lib/edit-queue/use-sync-status';

import { PhotoImage } from './photo-image';
import { PHOTO_ROLE_ICONS } from './photo-roles';

interface TileTag {
  label: string;
  /** Without an icon, the tag shows a spinner. */
  icon?: IconName;
  text: string;
  fill: string;
}

const PLAIN_TAG_COLORS = { text: colors.textOnNavy, fill: colors.navy };

/** Returns the most urgent fact about `photo`: its upload, its sync status or else its role. */
function useTileTag(photo: Photo): TileTag {
  const { t } = useTranslation(['photos', 'common']);
  const uploadState = usePhotoUploadState(photo.id);
  const syncStatus = useItemSyncStatus(photo.id);
  const isOnline = useIsOnline();

  if (isOnline && uploadState === 'uploading') return { label: t('uploading'), ...tones.info };
  if (syncStatus === 'rejected') {
    return { label: t('common:status.rejected'), icon: 'alert-circle', ...tones.error };
  }
  if (syncStatus === 'unsynced') {
    return { label: t('common:status.unsynced'), icon: 'cloud-upload-outline', ...tones.warning };
  }
  return {
    label: t(`roles.${photo.role}.tag`),
    icon: PHOTO_ROLE_ICONS[photo.role],
    ...(photo.role === 'welcome' ? { text: colors.navy, fill: colors.gold } : PLAIN_TAG_COLORS),
  };
}

function Tag({ label, icon, text, fill }: TileTag): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      {icon ? (
        <Icon isInline name={icon} size={11} tint={text} />
      ) : (
        <ActivityIndicator aria-hidden color={text} style={styles.spinner} />
      )}
      <Text
        variant="captionStrong"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.tagLabel, { color: text }]}
      >
        {label}
      </Text>
    </View>
  );
}

export function PhotoTile({ photo, index }: { photo: Photo; index: number }): ReactElement {
  const { t } = useTranslation('photos');
  const tag = useTileTag(photo);
  const name = photo.caption || t('numbered', { position: index + 1 });

  return (
    <Touchable
      aria-label={`${name}, ${tag.label}`}
      style={styles.tile}
      onPress={() => router.push(`/properties/${photo.propertyId}/photos/${photo.id}`)}
    >
      <PhotoImage
        propertyId={photo.propertyId}
        photoId={photo.id}
        size="thumbnail"
        style={StyleSheet.absoluteFill}
      />
      <Tag {...tag} />
    </Touchable>
  );
}

/** Stands for a picked photo while it is downscaled. */
export function PreparingTile(): ReactElement {
  const { t } = useTranslation('photos');
  return (
    <View accessible role="progressbar" aria-label={t('preparing')} style={styles.tile}>
      <Tag label={t('preparing')} {...tones.info} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: spacing.xs,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.sm,
  },
  tagLabel: { flexShrink: 1, fontSize: fontSizes.xs, lineHeight: 14 },
  spinner: { width: 12, height: 12, transform: [{ scale: 0.6 }] },
});
