import type { ApiClient } from '@porchlight/api-client';

import type { PhotoStorage } from '../device-adapters/types';
import type { GuideRequest } from '../guide/guide-cache';
import { getPhotoFileName, type QueuedEdit } from './edit';

export class PhotoFileError extends Error {
  override readonly name = 'PhotoFileError';
}

export interface EditTransport {
  api: ApiClient;
  /** A client whose timeout allows a photo on a slow uplink. */
  uploadApi: ApiClient;
  photoStorage: PhotoStorage;
}

function serializeForm(fields: object): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, String(value));
  }
  return form;
}

async function readPhotoFile(photoStorage: PhotoStorage, photoId: string): Promise<string> {
  try {
    return await photoStorage.readBase64(getPhotoFileName(photoId));
  } catch (cause) {
    throw new PhotoFileError(`The file of photoId ${photoId} could not be read`, { cause });
  }
}

/** Sends the one request that an edit stands for. */
export async function sendEdit(
  { api, uploadApi, photoStorage }: EditTransport,
  { id, edit }: QueuedEdit,
  signal: AbortSignal,
): GuideRequest {
  const { propertyId } = edit;
  const buildOptions = <const Path>(path: Path) => ({
    params: { path: { propertyId, ...path } },
    headers: { 'Idempotency-Key': id },
    signal,
  });

  switch (edit.type) {
    case 'updateProperty':
      return api.PATCH('/v1/properties/{propertyId}', { ...buildOptions({}), body: edit.values });
    case 'createSection':
      return api.POST('/v1/properties/{propertyId}/sections', {
        ...buildOptions({}),
        body: edit.values,
      });
    case 'updateSection':
      return api.PATCH('/v1/properties/{propertyId}/sections/{sectionId}', {
        ...buildOptions({ sectionId: edit.itemId }),
        body: edit.values,
      });
    case 'deleteSection':
      return api.DELETE(
        '/v1/properties/{propertyId}/sections/{sectionId}',
        buildOptions({ sectionId: edit.itemId }),
      );
    case 'reorderSections':
      return api.PUT('/v1/properties/{propertyId}/sections/order', {
        ...buildOptions({}),
        body: { orderedIds: edit.orderedIds },
      });
    case 'createPlace':
      return api.POST('/v1/properties/{propertyId}/places', {
        ...buildOptions({}),
        body: edit.values,
      });
    case 'updatePlace':
      return api.PATCH('/v1/properties/{propertyId}/places/{placeId}', {
        ...buildOptions({ placeId: edit.itemId }),
        body: edit.values,
      });
    case 'deletePlace':
      return api.DELETE(
        '/v1/properties/{propertyId}/places/{placeId}',
        buildOptions({ placeId: edit.itemId }),
      );
    case 'reorderPlaces':
      return api.PUT('/v1/properties/{propertyId}/places/order', {
        ...buildOptions({}),
        body: { orderedIds: edit.orderedIds },
      });
    case 'createPhoto':
      return uploadApi.POST('/v1/properties/{propertyId}/photos', {
        ...buildOptions({}),
        body: { ...edit.values, data: await readPhotoFile(photoStorage, edit.values.id) },
        bodySerializer: serializeForm,
      });
    case 'updatePhoto':
      return api.PATCH('/v1/properties/{propertyId}/photos/{photoId}', {
        ...buildOptions({ photoId: edit.itemId }),
        body: edit.values,
      });
    case 'deletePhoto':
      return api.DELETE(
        '/v1/properties/{propertyId}/photos/{photoId}',
        buildOptions({ photoId: edit.itemId }),
      );
    case 'createOccasion':
      return api.POST('/v1/properties/{propertyId}/occasions', {
        ...buildOptions({}),
        body: edit.values,
      });
    case 'updateOccasion':
      return api.PATCH('/v1/properties/{propertyId}/occasions/{occasionId}', {
        ...buildOptions({ occasionId: edit.itemId }),
        body: edit.values,
      });
    case 'deleteOccasion':
      return api.DELETE(
        '/v1/properties/{propertyId}/occasions/{occasionId}',
        buildOptions({ occasionId: edit.itemId }),
      );
    case 'setTranslation':
      return api.PUT('/v1/properties/{propertyId}/translations/{entityId}/{lang}', {
        ...buildOptions({ entityId: edit.itemId, lang: edit.lang }),
        body: edit.values,
      });
    case 'clearTranslation':
      return api.DELETE(
        '/v1/properties/{propertyId}/translations/{entityId}/{lang}',
        buildOptions({ entityId: edit.itemId, lang: edit.lang }),
      );
  }
}
