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

/** Returns the source of a photo from the place provider. */
export function usePlacePhotoSource(
  propertyId: string,
  photoRef: string | null,
  size: ImageSize,
): ImageSource | null {
  return useRemoteSource(
    propertyId,
    photoRef && `place-photos?photoRef=${encodeURIComponent(photoRef)}&size=${size}`,
  );
}
