import { LIMITS, type HostGuide, type Photo } from '@porchlight/api-client';
import { colors, radii, spacing } from '@porchlight/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { GuideBoundary } from '@/components/guide-boundary';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useListProps } from '@/components/use-list-props';
import { PreviewButton } from '@/features/preview/preview-button';

import { PhotoGrid } from './photo-grid';
import { PhotoSourceSheet } from './photo-source-sheet';
import { PhotoTile, PreparingTile } from './photo-tile';
import { useEnqueuePhoto, usePhotoImport } from './use-photo-import';

const LIMIT = LIMITS.maxPhotosPerProperty;
const SKELETON_TILE_COUNT = 9;

function GridSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <Skeleton
          key={index}
          width="30%"
          height={114}
          radius={radii.md}
          style={styles.skeletonTile}
        />
      ))}
    </SkeletonGroup>
  );
}

function PhotoCount({ photoCount }: { photoCount: number }): ReactElement {
  const { t } = useTranslation('photos');
  return (
    <View style={styles.count}>
      <Text variant="bodyStrong">{t('count', { photoCount, limit: LIMIT })}</Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${Math.min(100, (100 * photoCount) / LIMIT)}%` }]} />
      </View>
      <Text variant="caption" color="muted">
        {photoCount >= LIMIT ? t('atLimit', { limit: LIMIT }) : t('hint')}
      </Text>
    </View>
  );
}

interface Props {
  guide: HostGuide;
  onRefresh: () => Promise<void>;
}

function PhotoLibrary({ guide: { property, photos }, onRefresh }: Props): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const listProps = useListProps(onRefresh);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const enqueuePhoto = useEnqueuePhoto(property.id, 'slideshow');
  const freeSlotCount = Math.max(0, LIMIT - photos.length);
  const { preparingCount, errorMessages, importPhotos, dismissErrors } = usePhotoImport(
    freeSlotCount,
    enqueuePhoto,
  );

  // Newest first, so that the progress of new photos is in view.
  const tiles: { id: string; photo?: Photo }[] = [
    ...Array.from({ length: preparingCount }, (_, index) => ({ id: `preparing-${index}` })),
    ...photos.map((photo) => ({ id: photo.id, photo })).reverse(),
  ];

  const errorNotice = errorMessages.length > 0 && (
    <Notice tone="error" title={t('errors.title')} message={errorMessages.join('\n')}>
      <Button
        variant="dangerText"
        size="small"
        icon="close"
        label={t('common:actions.close')}
        onPress={dismissErrors}
      />
    </Notice>
  );

  return (
    <Screen
      title={t('title')}
      scrollable={false}
      headerRight={<PreviewButton page={{ name: 'photos' }} />}
      footer={
        <Button
          icon="add"
          label={t('add')}
          isLoading={preparingCount > 0}
          disabled={freeSlotCount === 0}
          onPress={() => setIsChoosingSource(true)}
        />
      }
    >
      <PhotoGrid
        {...listProps}
        tiles={tiles}
        renderTile={({ photo }) =>
          photo ? <PhotoTile photo={photo} index={photos.indexOf(photo)} /> : <PreparingTile />
        }
        ListHeaderComponent={
          <View style={styles.header}>
            {errorNotice}
            {tiles.length > 0 && <PhotoCount photoCount={photos.length} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState art="photos" title={t('empty.title')} message={t('empty.message')} />
        }
      />
      <PhotoSourceSheet
        isVisible={isChoosingSource}
        title={t('add')}
        hint={t('addHint')}
        selectionLimit={freeSlotCount}
        onClose={() => setIsChoosingSource(false)}
        onPick={(pickedPhotos) => void importPhotos(pickedPhotos)}
      />
    </Screen>
  );
}

export function PhotosScreen(): ReactElement {
  const { t } = useTranslation('photos');
  return (
    <GuideBoundary title={t('title')} skeleton={<GridSkeleton />}>
      {(guide, refetch) => <PhotoLibrary guide={guide} onRefresh={refetch} />}
    </GuideBoundary>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  skeletonTile: { flexGrow: 1 },
  header: { gap: spacing.lg },
  count: { gap: spacing.sm, paddingBottom: spacing.md },
  track: {
    height: 6,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  bar: { flex: 1, borderRadius: radii.full, backgroundColor: colors.gold },
});
