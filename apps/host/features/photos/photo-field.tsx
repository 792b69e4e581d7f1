import { LIMITS, type Photo } from '@porchlight/api-client';
import { colors, radii, spacing } from '@porchlight/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { usePendingField } from '@/lib/forms/use-pending-field';
import { usePhotoSource } from '@/lib/guide/use-image-source';

import { PhotoGrid } from './photo-grid';
import { PhotoImage } from './photo-image';
import { PhotoSlot } from './photo-slot';
import { PhotoSourceSheet } from './photo-source-sheet';
import { useEnqueuePhoto, usePhotoImport } from './use-photo-import';

interface Props {
  label: string;
  propertyId: string;
  photos: Photo[];
  value: string | null;
  onChange: (photoId: string | null) => void;
  error?: string;
}

/** Chooses one of the property's photos, or adds a new one to them. */
export function PhotoField({
  label,
  propertyId,
  photos,
  value,
  onChange,
  error,
}: Props): ReactElement {
  const { t } = useTranslation('photos');
  const [isChoosing, setIsChoosing] = useState(false);
  const source = usePhotoSource(propertyId, value, 'full');
  const enqueuePhoto = useEnqueuePhoto(propertyId, 'none');
  const selectionLimit = photos.length < LIMITS.maxPhotosPerProperty ? 1 : 0;
  const { preparingCount, errorMessages, importPhotos, dismissErrors } = usePhotoImport(
    selectionLimit,
    async (jpegUri) => onChange(await enqueuePhoto(jpegUri)),
  );
  const importIntoField = usePendingField(importPhotos);

  function choosePhoto(photoId: string): void {
    dismissErrors();
    setIsChoosing(false);
    onChange(photoId);
  }

  function renderChoice({ id, caption }: Photo, index: number): ReactElement {
    return (
      <Touchable
        role="radio"
        aria-checked={id === value}
        aria-label={caption || t('numbered', { position: index + 1 })}
        style={styles.fill}
        onPress={() => choosePhoto(id)}
      >
        <PhotoImage propertyId={propertyId} photoId={id} size="thumbnail" style={styles.choice} />
        {id === value && (
          <View style={styles.checkmark}>
            <Icon name="checkmark" size={16} tint={colors.navy} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <>
      <PhotoSlot
        label={label}
        error={errorMessages[0] ?? error}
        source={source}
        isPreparing={preparingCount > 0}
        onChoose={() => setIsChoosing(true)}
        onRemove={() => onChange(null)}
      />
      <PhotoSourceSheet
        isVisible={isChoosing}
        title={t('field.choose')}
        selectionLimit={selectionLimit}
        onClose={() => setIsChoosing(false)}
        onPick={importIntoField}
      >
        {photos.length > 0 && (
          <PhotoGrid
            tiles={photos}
            renderTile={renderChoice}
            ListHeaderComponent={
              <Text variant="label" color="secondary" style={styles.heading}>
                {t('field.existing')}
              </Text>
            }
          />
        )}
      </PhotoSourceSheet>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { paddingBottom: spacing.xs },
  choice: { flex: 1, borderRadius: radii.md },
  checkmark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.gold,
  },
});
