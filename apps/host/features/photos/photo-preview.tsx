import type { HostGuide } from '@porchlight/api-client';
import { colors, radii, spacing } from '@porchlight/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GalleryViewer } from '@/components/gallery-viewer';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';

import { PhotoImage } from './photo-image';

interface Props {
  guide: HostGuide;
  photoId: string;
}

/** A photo cropped as the TV shows it. A tap opens all photos full-screen. */
export function PhotoPreview({ guide: { property, photos }, photoId }: Props): ReactElement {
  const { t } = useTranslation('photos');
  const [isViewing, setIsViewing] = useState(false);
  const imageProps = { propertyId: property.id, size: 'full', style: styles.image } as const;
  const pages = [...photos].reverse().map(({ id, caption }) => ({
    key: id,
    caption,
    image: <PhotoImage {...imageProps} photoId={id} contentFit="contain" alt={caption} />,
  }));
  const index = pages.findIndex(({ key }) => key === photoId);

  return (
    <>
      <Touchable
        aria-label={t('viewer.open')}
        style={styles.frame}
        onPress={() => setIsViewing(true)}
      >
        <PhotoImage {...imageProps} photoId={photoId} />
        <View style={styles.expandIcon}>
          <Icon name="expand" size={18} tint={colors.textOnNavy} />
        </View>
      </Touchable>
      {isViewing && index >= 0 && (
        <GalleryViewer pages={pages} initialIndex={index} onClose={() => setIsViewing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, borderRadius: radii.card, overflow: 'hidden' },
  image: { flex: 1 },
  expandIcon: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});
