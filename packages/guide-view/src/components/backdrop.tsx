import type { OccasionType } from '@porchlight/api-client';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LanternArtwork } from '../artwork/lantern-artwork';
import { OCCASION_THEMES } from '../artwork/occasion-themes';
import type { GuideImageSource } from '../content/images';
import { useGuideContext } from '../guide-context';

type BackdropProps = { image: GuideImageSource | null; occasionType?: OccasionType };

/** The picture behind a page. The artwork shows without an `image` and while one is loading. */
export function Backdrop({ image, occasionType }: BackdropProps): ReactElement {
  const { ImageComponent } = useGuideContext();
  const theme = occasionType && OCCASION_THEMES[occasionType];

  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      {theme ? (
        <LinearGradient
          colors={[theme.dark, theme.dark, theme.light]}
          locations={[0, 0.2, 1]}
          start={{ x: 0.2, y: 1 }}
          end={{ x: 0.9, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <LanternArtwork />
      )}
      {image && <ImageComponent source={image} fit="cover" />}
      {theme && <theme.Ornaments hasPhoto={image !== null} />}
    </View>
  );
}
