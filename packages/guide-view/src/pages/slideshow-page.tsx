import type { Photo } from '@porchlight/api-client';
import { colors } from '@porchlight/theme';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { CrossFade } from '../components/cross-fade';
import { Stepper } from '../components/stepper';
import { TvText } from '../components/tv-text';
import { selectPhotoCaption } from '../content/guest-text';
import { createPhotoSource } from '../content/images';
import { useGuideContext } from '../guide-context';
import { findFocusedIndex, getAdjacentItem } from '../navigation/list-focus';
import { canvas, tvColors, tvRadii } from '../tv-tokens';

const SLIDE_DURATION_MS = 8000;
const FADE_DURATION_MS = 900;

export function SlideshowPage({ photos, photo }: { photos: Photo[]; photo: Photo }): ReactElement {
  const { language, ImageComponent, onPageChange } = useGuideContext();
  const index = findFocusedIndex(photos, photo.id);
  const caption = selectPhotoCaption(photo, language);

  function showAdjacentPhoto(step: 1 | -1) {
    onPageChange({ name: 'photos', itemId: getAdjacentItem(photos, index, step)?.id });
  }

  const advanceSlide = useEffectEvent(() => showAdjacentPhoto(1));
  useEffect(() => {
    const timer = setInterval(advanceSlide, SLIDE_DURATION_MS);
    return () => clearInterval(timer);
  }, [photo.id]);

  return (
    <View style={styles.page}>
      <CrossFade
        source={createPhotoSource(photo.id)}
        durationMs={FADE_DURATION_MS}
        renderImage={(source) => (
          // The dimmed copy fills the space beside a photo that is not 16:9.
          <View style={styles.slide}>
            <View style={styles.dimmedCopy}>
              <ImageComponent source={source} fit="cover" />
            </View>
            <ImageComponent source={source} fit="contain" />
          </View>
        )}
      />
      <View style={styles.footer}>
        <View style={caption !== '' && styles.caption}>
          <TvText>{caption}</TvText>
        </View>
        {photos.length > 1 && (
          <Stepper index={index} count={photos.length} onStep={showAdjacentPhoto} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'flex-end' },
  slide: { flex: 1, backgroundColor: colors.navyDark },
  dimmedCopy: { ...StyleSheet.absoluteFill, opacity: 0.14 },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginHorizontal: canvas.marginX,
    marginBottom: canvas.marginY,
  },
  caption: {
    maxWidth: 1300,
    paddingHorizontal: 36,
    paddingVertical: 20,
    borderRadius: tvRadii.tile,
    backgroundColor: tvColors.glass,
  },
});
