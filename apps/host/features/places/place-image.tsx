import type { GuideImageSource } from '@porchlight/guide-view';
import type { ReactElement } from 'react';

import { RemoteImage, type RemoteImageProps } from '@/components/remote-image';
import { usePhotoSource, usePlacePhotoSource } from '@/lib/guide/use-image-source';

interface Props extends Omit<RemoteImageProps, 'source'> {
  propertyId: string;
  /** The host's photo or the provider's. Without one, the placeholder shows. */
  image: GuideImageSource | undefined;
}

export function PlaceImage({ propertyId, image, ...imageProps }: Props): ReactElement {
  const size = image?.size ?? 'thumbnail';
  const photoId = image?.kind === 'photo' ? image.photoId : null;
  const photoRef = image?.kind === 'place' ? image.photoRef : null;
  const hostSource = usePhotoSource(propertyId, photoId, size);
  const providerSource = usePlacePhotoSource(propertyId, photoRef, size);
  return <RemoteImage {...imageProps} source={hostSource ?? providerSource} />;
}
