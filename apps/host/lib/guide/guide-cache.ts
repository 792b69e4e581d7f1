import {
  unwrapData,
  type ApiClient,
  type HostGuide,
  type PropertySummary,
} from '@porchlight/api-client';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { compareResponses, type GuideResponse } from './response-order';

/** A kiosk that goes offline emits no event, so its status is polled. */
export const KIOSK_POLL_INTERVAL_MS = 30_000;

const PROPERTIES_KEY = ['properties'];
const GUIDES_KEY = ['guides'];
const PREFETCH_CONCURRENCY = 3;

export type GuideRequest = Promise<{ data?: HostGuide; response: Response }>;

interface CachedQuery<Data> {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
}

/** The server's snapshots of the host's properties, kept for the whole session for offline use. */
export interface GuideCache {
  propertiesQuery: CachedQuery<PropertySummary[]>;
  getGuideQuery: (propertyId: string) => CachedQuery<HostGuide>;
  /** Runs a write request and caches the guide that it returns. */
  writeGuide: (sendRequest: () => GuideRequest) => Promise<HostGuide>;
  /** Fetches the guide with a request that starts after this call. */
  refreshGuide: (propertyId: string) => Promise<void>;
  /** Refetches what is on screen, the properties list, and each guide that the list shows changed. */
  refreshAll: () => Promise<void>;
  addProperty: (guide: HostGuide) => Promise<void>;
  removeProperty: (propertyId: string) => Promise<void>;
  clear: () => void;
}

function getGuideKey(propertyId: string): QueryKey {
  return [...GUIDES_KEY, propertyId];
}

function summarizeGuide({ property, kiosk }: HostGuide): PropertySummary {
  return { ...property, kiosk };
}

export function createGuideCache(api: ApiClient, queryClient: QueryClient): GuideCache {
  queryClient.setQueryDefaults(PROPERTIES_KEY, { gcTime: Infinity });
  queryClient.setQueryDefaults(GUIDES_KEY, { gcTime: Infinity });

  const responses = new Map<string, GuideResponse>();
  let sequence = 0;
  let clearedSequence = 0;
  let prefetchIds: string[] = [];
  let prefetcherCount = 0;

  function updateProperties(update: (summaries: PropertySummary[]) => PropertySummary[]): void {
    queryClient.setQueryData<PropertySummary[]>(PROPERTIES_KEY, (list) => list && update(list));
  }

  /** Runs a request for a guide, and returns the newer of its response and the cached guide. */
  async function requestGuide(sendRequest: () => GuideRequest): Promise<HostGuide> {
    const requestSequence = ++sequence;
    const guide = await unwrapData(sendRequest());
    if (requestSequence < clearedSequence) {
      return guide;
    }

    const { id } = guide.property;
    const response = { guide, requestSequence, arrivalSequence: ++sequence };
    const cached = responses.get(id);
    if (cached) {
      const { isNewer, isAmbiguous } = compareResponses(response, cached);
      if (isAmbiguous) {
        void refreshGuide(id);
      }
      if (!isNewer) {
        return cached.guide;
      }
    }

    responses.set(id, response);
    queryClient.setQueryData(getGuideKey(id), guide);
    updateProperties((list) => list.map((item) => (item.id === id ? summarizeGuide(guide) : item)));
    return guide;
  }

  function getGuideQuery(propertyId: string): CachedQuery<HostGuide> {
    return {
      queryKey: getGuideKey(propertyId),
      queryFn: () =>
        requestGuide(() =>
          api.GET('/v1/properties/{propertyId}', { params: { path: { propertyId } } }),
        ),
    };
  }

  async function refreshGuide(propertyId: string): Promise<void> {
    const query = { ...getGuideQuery(propertyId), staleTime: 0 };
    const startSequence = ++sequence;
    // A request in flight may predate the change, and prefetchQuery would only join it.
    if (queryClient.isFetching({ queryKey: query.queryKey }) > 0) {
      await queryClient.prefetchQuery(query);
    }
    if (startSequence > clearedSequence) {
      await queryClient.prefetchQuery(query);
    }
  }

  async function runPrefetcher(): Promise<void> {
    prefetcherCount += 1;
    for (let id = prefetchIds.shift(); id !== undefined; id = prefetchIds.shift()) {
      await queryClient.prefetchQuery({ ...getGuideQuery(id), staleTime: 0 });
    }
    prefetcherCount -= 1;
  }

  function prefetchChangedGuides(summaries: PropertySummary[]): void {
    prefetchIds = summaries
      .filter(({ id, contentVersion }) => {
        return responses.get(id)?.guide.property.contentVersion !== contentVersion;
      })
      .map(({ id }) => id);
    while (prefetchIds.length > 0 && prefetcherCount < PREFETCH_CONCURRENCY) {
      void runPrefetcher();
    }
  }

  const propertiesQuery: CachedQuery<PropertySummary[]> = {
    queryKey: PROPERTIES_KEY,
    async queryFn({ signal }) {
      const requestSequence = ++sequence;
      const summaries = await unwrapData(api.GET('/v1/properties', { signal }));
      prefetchChangedGuides(summaries);
      return summaries.map((summary) => {
        const cached = responses.get(summary.id);
        const isSummaryOutdated =
          cached &&
          cached.arrivalSequence > requestSequence &&
          cached.guide.property.contentVersion > summary.contentVersion;
        return isSummaryOutdated ? summarizeGuide(cached.guide) : summary;
      });
    },
  };

  function refreshProperties(): Promise<void> {
    return queryClient.prefetchQuery({ ...propertiesQuery, staleTime: 0 });
  }

  async function replacePropertySummary(id: string, summaries: PropertySummary[]): Promise<void> {
    await queryClient.cancelQueries({ queryKey: PROPERTIES_KEY });
    updateProperties((list) => [...list.filter((item) => item.id !== id), ...summaries]);
    void refreshProperties();
  }

  return {
    propertiesQuery,
    getGuideQuery,
    writeGuide: requestGuide,
    refreshGuide,
    async refreshAll() {
      await Promise.all([queryClient.invalidateQueries(), refreshProperties()]);
    },
    addProperty: (guide) => replacePropertySummary(guide.property.id, [summarizeGuide(guide)]),
    async removeProperty(propertyId) {
      await queryClient.invalidateQueries({
        queryKey: getGuideKey(propertyId),
        refetchType: 'none',
      });
      await replacePropertySummary(propertyId, []);
    },
    clear() {
      clearedSequence = ++sequence;
      prefetchIds = [];
      responses.clear();
      queryClient.clear();
    },
  };
}
