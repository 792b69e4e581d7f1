import type { GuideImageProps } from '@porchlight/guide-view';
import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useGuideImageSource } from '@/lib/guide/use-image-source';

/** Loads a guide picture with the host's session. */
export function PreviewImage({ source }: GuideImageProps): ReactElement {
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();
  const imageSource = useGuideImageSource(propertyId, source);

  return (
    <Image
      aria-hidden
      alt=""
      source={imageSource}
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
