import {
  ApiError,
  isTransientError,
  type ApiClient,
  type CopyRequest,
  type HostGuide,
  type PropertyCreate,
  type TranslationRetry,
} from '@porchlight/api-client';

import type { EditQueue } from '../edit-queue/edit-queue';
import type { GuideCache, GuideRequest } from './guide-cache';

/** The writes that need a connection, and therefore bypass the edit queue. */
export interface PropertyActions {
  createProperty: (values: PropertyCreate) => Promise<HostGuide>;
  deleteProperty: (propertyId: string) => Promise<void>;
  pairKiosk: (propertyId: string, pairCode: string) => Promise<HostGuide>;
  unpairKiosk: (propertyId: string) => Promise<HostGuide>;
  copyContent: (propertyId: string, body: CopyRequest) => Promise<HostGuide>;
  retryTranslations: (propertyId: string, body?: TranslationRetry) => Promise<HostGuide>;
  refreshPlace: (propertyId: string, placeId: string) => Promise<HostGuide>;
}

interface PropertyActionDependencies {
  api: ApiClient;
  guideCache: GuideCache;
  editQueue: EditQueue;
  createId: () => string;
}

export function createPropertyActions(dependencies: PropertyActionDependencies): PropertyActions {
  const { api, guideCache, editQueue, createId } = dependencies;
  const unconfirmedKeys = new Map<string, string>();

  /**
   * Sends a write and caches its guide. Repeating an `action` whose response was lost reuses its
   * idempotency key, so the server applies it once.
   */
  async function sendWrite(
    action: unknown[],
    sendRequest: (headers: Record<string, string>) => GuideRequest,
  ): Promise<HostGuide> {
    const actionId = JSON.stringify(action);
    const key = unconfirmedKeys.get(actionId) ?? createId();
    unconfirmedKeys.delete(actionId);
    try {
      return await guideCache.writeGuide(() => sendRequest({ 'Idempotency-Key': key }));
    } catch (error) {
      if (isTransientError(error)) {
        unconfirmedKeys.set(actionId, key);
      }
      throw error;
    }
  }

  return {
    async createProperty(body) {
      const { id: propertyId, ...values } = body;
      const action = ['createProperty', propertyId];
      const isRepeated = unconfirmedKeys.has(JSON.stringify(action));
      let guide = await sendWrite(action, (headers) =>
        api.POST('/v1/properties', { body, headers }),
      );
      if (isRepeated) {
        // A replay returns the property of the first attempt, and the form may have changed since.
        guide = await guideCache.writeGuide(() =>
          api.PATCH('/v1/properties/{propertyId}', {
            params: { path: { propertyId } },
            body: values,
          }),
        );
      }
      await guideCache.addProperty(guide);
      return guide;
    },
    async deleteProperty(propertyId) {
      try {
        await api.DELETE('/v1/properties/{propertyId}', { params: { path: { propertyId } } });
      } catch (error) {
        const isAlreadyDeleted = error instanceof ApiError && error.status === 404;
        if (!isAlreadyDeleted) {
          throw error;
        }
      }
      await guideCache.removeProperty(propertyId);
      await editQueue.discardPropertyEdits(propertyId);
    },
    pairKiosk: (propertyId, pairCode) =>
      sendWrite(['pairKiosk', propertyId, pairCode], (headers) =>
        api.PUT('/v1/properties/{propertyId}/kiosk', {
          params: { path: { propertyId } },
          body: { pairCode },
          headers,
        }),
      ),
    unpairKiosk: (propertyId) =>
      guideCache.writeGuide(() =>
        api.DELETE('/v1/properties/{propertyId}/kiosk', { params: { path: { propertyId } } }),
      ),
    copyContent: (propertyId, body) =>
      sendWrite(['copyContent', propertyId, body], (headers) =>
        api.POST('/v1/properties/{propertyId}/copy', {
          params: { path: { propertyId } },
          body,
          headers,
        }),
      ),
    retryTranslations: (propertyId, body = {}) =>
      guideCache.writeGuide(() =>
        api.POST('/v1/properties/{propertyId}/translations/retry', {
          params: { path: { propertyId } },
          body,
        }),
      ),
    refreshPlace: (propertyId, placeId) =>
      guideCache.writeGuide(() =>
        api.POST('/v1/properties/{propertyId}/places/{placeId}/refresh', {
          params: { path: { propertyId, placeId } },
        }),
      ),
  };
}
