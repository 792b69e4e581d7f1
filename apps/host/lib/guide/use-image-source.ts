import type { GuideImageSource } from '@porchlight/guide-view';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getPhotoFileName, isPhotoUpload } from '../edit-queue/edit';
import { useEditQueue } from '../edit-queue/use-edit-queue';
import { useServices } from '../services/services-context';
import { useSession } from '../session/use-session';

type ImageSize = 'thumbnail' | 'full';

export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

function useRemoteSource(propertyId: string, path: string | null): ImageSource | null {
  const { apiUrl } = useServices();
  const { token } = useSession();
  return useMemo(() => {
    if (path === null || token === null) {
      return null;
    }
    return {
      uri: `${apiUrl}/v1/properties/${propertyId}/${path}`,
      headers: { Authorization: `Bearer ${token}` },
    };
  }, [apiUrl, path, propertyId, token]);
}

/** Returns the source of one of the host's photos: its local file until it is uploaded. */
export function usePhotoSource(
  propertyId: string,
  photoId: string | null,
  size: ImageSize,
): ImageSource | null {
  const { photoStorage } = useServices();
  const isQueued = useEditQueue(({ edits }) =>
    edits.some(({ edit }) => isPhotoUpload(edit, photoId)),
  );
  const { data: localSource = null } = useQuery({
    queryKey: ['photoFile', photoId],
    queryFn: async () =>
      photoId === null ? null : { uri: await photoStorage.getUri(getPhotoFileName(photoId)) },
    enabled: isQueued,
    staleTime: 'static',
  });
  const remoteSource = useRemoteSource(
    propertyId,
    photoId && `photos/${photoId}/${size === 'full' ? 'image' : 'thumbnail'}`,
  );
  return isQueued ? localSource : remoteSource;
}

/** Returns the source of a guide picture, which is the host's photo or the place provider's. */
export function useGuideImageSource(
  propertyId: string,
  image: GuideImageSource | undefined,
): ImageSource | null {
  const photoId = image?.kind === 'photo' ? image.photoId : null;
  const providerPath =
    image?.kind === 'place'
      ? `place-photos?photoRef=${encodeURIComponent(image.photoRef)}&size=${image.size}`
      : null;
  const hostSource = usePhotoSource(propertyId, photoId, image?.size ?? 'thumbnail');
  const providerSource = useRemoteSource(propertyId, providerPath);
  return hostSource ?? providerSource;
}
