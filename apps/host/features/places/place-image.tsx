import type { GuideImageSource } from '@porchlight/guide-view';
import type { ReactElement } from 'react';

import { RemoteImage, type RemoteImageProps } from '@/components/remote-image';
import { useGuideImageSource } from '@/lib/guide/use-image-source';

interface Props extends Omit<RemoteImageProps, 'source'> {
  propertyId: string;
  /** The host's photo or the provider's. Without one, the placeholder shows. */
  image: GuideImageSource | undefined;
}

export function PlaceImage({ propertyId, image, ...imageProps }: Props): ReactElement {
  const source = useGuideImageSource(propertyId, image);
  return <RemoteImage {...imageProps} source={source} />;
}
