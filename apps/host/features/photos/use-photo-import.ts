import { LIMITS, type PhotoRole } from '@porchlight/api-client';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditStorageError } from '@/lib/edit-queue/edit-storage';
import { getErrorMessage } from '@/lib/forms/error-messages';
import { useServices } from '@/lib/services/services-context';

import { downscalePhoto, PhotoTooLargeError, type PickedPhoto } from './downscale-photo';

const BYTES_PER_KILOBYTE = 1024;

interface PhotoImport {
  /** How many picked photos are not downscaled and stored yet. */
  preparingCount: number;
  /** One message for each photo of the last selection that was not added. */
  errorMessages: string[];
  importPhotos: (photos: PickedPhoto[]) => Promise<void>;
  dismissErrors: () => void;
}

/**
 * Downscales picked photos and passes each JPEG to `storePhoto`, one at a time to bound memory.
 * A photo that fails does not stop the others.
 */
export function usePhotoImport(
  freeSlotCount: number,
  storePhoto: (jpegUri: string) => unknown,
): PhotoImport {
  const { t } = useTranslation('photos');
  const [preparingCount, setPreparingCount] = useState(0);
  const [errorMessages, setErrorMessages] = useState<string[]>([]);

  function describeError(error: unknown, name: string): string {
    if (error instanceof EditStorageError) return getErrorMessage(error);
    if (!(error instanceof PhotoTooLargeError)) return t('errors.unreadable', { name });
    return t('errors.tooLarge', { name, kilobytes: LIMITS.maxPhotoBytes / BYTES_PER_KILOBYTE });
  }

  async function importPhotos(photos: PickedPhoto[]): Promise<void> {
    // Some Android galleries ignore the picker's selection limit.
    const acceptedPhotos = photos.slice(0, freeSlotCount);
    const excessCount = photos.length - acceptedPhotos.length;
    const limit = LIMITS.maxPhotosPerProperty;
    setErrorMessages(excessCount > 0 ? [t('errors.overLimit', { count: excessCount, limit })] : []);
    setPreparingCount((count) => count + acceptedPhotos.length);

    for (const [index, photo] of acceptedPhotos.entries()) {
      try {
        await storePhoto(await downscalePhoto(photo));
      } catch (error) {
        const name = photo.fileName ?? t('numbered', { position: index + 1 });
        setErrorMessages((messages) => [...messages, describeError(error, name)]);
      }
      setPreparingCount((count) => count - 1);
    }
  }

  return { preparingCount, errorMessages, importPhotos, dismissErrors: () => setErrorMessages([]) };
}

/** Returns a function that queues a JPEG for upload and resolves with the new photo's id. */
export function useEnqueuePhoto(
  propertyId: string,
  role: PhotoRole,
): (jpegUri: string) => Promise<string> {
  const { editQueue } = useServices();
  return async (jpegUri) => {
    const id = randomUUID();
    await editQueue.enqueuePhoto(propertyId, { id, caption: '', role }, jpegUri);
    return id;
  };
}
