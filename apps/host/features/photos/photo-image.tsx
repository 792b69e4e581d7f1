import type { ReactElement } from 'react';

import { RemoteImage, type RemoteImageProps } from '@/components/remote-image';
import { usePhotoSource } from '@/lib/guide/use-image-source';

interface Props extends Omit<RemoteImageProps, 'source'> {
  propertyId: string;
  photoId: string | null;
  size: 'thumbnail' | 'full';
}

/** One of the host's photos, or a placeholder for a null `photoId`. */
export function PhotoImage({ propertyId, photoId, size, ...imageProps }: Props): ReactElement {
  const source = usePhotoSource(propertyId, photoId, size);
  return <RemoteImage placeholderIcon="image-outline" {...imageProps} source={source} />;
}
