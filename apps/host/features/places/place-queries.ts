import {
  unwrapData,
  type ApiClient,
  type PlaceDetails,
  type PlaceSuggestion,
} from '@porchlight/api-client';

import { useServices } from '@/lib/services/services-context';
import { useTypeAhead, type TypeAhead } from '@/lib/use-type-ahead';

/** What the provider needs to look up a suggestion's details. */
export type PlaceReference = Pick<PlaceSuggestion, 'providerPlaceId' | 'name' | 'lat' | 'lng'>;

export function selectPlaceReference(suggestion: PlaceReference): PlaceReference {
  const { providerPlaceId, name, lat, lng } = suggestion;
  return { providerPlaceId, name, lat, lng };
}

export function usePlaceSearch(propertyId: string, text: string): TypeAhead<PlaceSuggestion> {
  const { api } = useServices();
  return useTypeAhead({
    text,
    cacheKey: ['placeSuggestions', propertyId],
    fetchResults: (query, signal) =>
      unwrapData(
        api.GET('/v1/properties/{propertyId}/place-suggestions', {
          params: { path: { propertyId }, query: { query } },
          signal,
        }),
      ),
  });
}

export function fetchPlaceDetails(
  api: ApiClient,
  propertyId: string,
  reference: PlaceReference,
): Promise<PlaceDetails> {
  return unwrapData(
    api.GET('/v1/properties/{propertyId}/place-details', {
      params: { path: { propertyId }, query: selectPlaceReference(reference) },
    }),
  );
}
