import type { GuideImageProps } from '@porchlight/guide-view';
import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePhotoSource, usePlacePhotoSource } from '@/lib/guide/use-image-source';

/** Loads a guide picture with the host's session. */
export function PreviewImage({ source }: GuideImageProps): ReactElement {
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();
  const photoId = source.kind === 'photo' ? source.photoId : null;
  const photoRef = source.kind === 'place' ? source.photoRef : null;
  const photoSource = usePhotoSource(propertyId, photoId, source.size);
  const placePhotoSource = usePlacePhotoSource(propertyId, photoRef, source.size);

  return (
    <Image
      aria-hidden
      alt=""
      source={photoSource ?? placePhotoSource}
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
