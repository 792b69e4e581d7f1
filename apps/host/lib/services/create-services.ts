import { createApiClient, type ApiClient, type ApiClientOptions } from '@porchlight/api-client';
import { QueryClient } from '@tanstack/react-query';

import { createConnectivity, type Connectivity } from '../connectivity/connectivity';
import type { PhotoStorage } from '../device-adapters/types';
import { createEditQueue, type EditQueue } from '../edit-queue/edit-queue';
import type { KeyValueStorage } from '../edit-queue/edit-storage';
import { createGuideCache, type GuideCache } from '../guide/guide-cache';
import { createPropertyActions, type PropertyActions } from '../guide/property-actions';
import { createSessionService, type SessionService } from '../session/session';
import { createSessionStore, expireSession } from '../session/session-store';

/** Allows the largest photo, 410 KB as base64, at about 30 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;
const QUERY_STALE_TIME_MS = 30_000;

export interface ServiceOptions {
  apiUrl: string;
  storage: KeyValueStorage;
  photoStorage: PhotoStorage;
  createId: () => string;
  clearImageCache: () => Promise<unknown>;
  fetch?: ApiClientOptions['fetch'];
}

export interface Services {
  apiUrl: string;
  api: ApiClient;
  queryClient: QueryClient;
  photoStorage: PhotoStorage;
  connectivity: Connectivity;
  session: SessionService;
  guideCache: GuideCache;
  editQueue: EditQueue;
  properties: PropertyActions;
  /** Starts the background work, until the returned function is called. */
  start: () => () => void;
}

function createQueryClient(): QueryClient {
  // Connectivity decides when to try again, so TanStack Query neither pauses nor retries.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: QUERY_STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Builds the data layer. It uses no React or native module, so it also runs in Node. */
export function createServices(options: ServiceOptions): Services {
  const { storage, photoStorage, createId, clearImageCache } = options;
  const apiUrl = options.apiUrl.replace(/\/+$/, '');
  const sessionStore = createSessionStore();
  const connectivity = createConnectivity(() => api.GET('/health'));
  const clientOptions: ApiClientOptions = {
    baseUrl: apiUrl,
    fetch: options.fetch,
    getToken: () => sessionStore.getState().token,
    onUnauthorized: (token) => expireSession(sessionStore, token),
    onReachability: connectivity.reportReachability,
  };
  const api: ApiClient = createApiClient(clientOptions);
  const uploadApi = createApiClient({ ...clientOptions, timeoutMs: UPLOAD_TIMEOUT_MS });
  const queryClient = createQueryClient();
  const guideCache = createGuideCache(api, queryClient);
  const editQueue = createEditQueue({
    transport: { api, uploadApi, photoStorage },
    storage,
    guideCache,
    connectivity,
    sessionStore,
    createId,
  });

  function start(): () => void {
    const stopFunctions = [
      connectivity.start(),
      editQueue.start(),
      connectivity.store.subscribe(({ isOnline }) => {
        if (isOnline && sessionStore.getState().status === 'signedIn') {
          void guideCache.refreshAll();
        }
      }),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }

  return {
    apiUrl,
    api,
    queryClient,
    photoStorage,
    connectivity,
    session: createSessionService({
      api,
      store: sessionStore,
      editQueue,
      guideCache,
      clearImageCache,
    }),
    guideCache,
    editQueue,
    properties: createPropertyActions({ api, guideCache, editQueue, createId }),
    start,
  };
}
