import type { HostGuide, PlaceCategory, PlaceCreate, PlaceDetails } from '@porchlight/api-client';

import { formatCoordinates } from './coordinates';

/** What is known of a place before the host edits it: the provider's details, or only a name. */
export type PlaceDraft = Partial<PlaceCreate>;

export interface PlaceValues {
  name: string;
  address: string;
  /** The text of the field, which the map pin also writes. */
  coordinates: string;
  category: PlaceCategory;
  hostNote: string;
  photoId: string | null;
}

/** Records the provider's own values, from which a refresh tells what the host has edited. */
export function buildProviderDraft(details: PlaceDetails): Omit<PlaceCreate, 'id'> {
  const { name, address, lat, lng } = details;
  return { ...details, fetchedLocation: { name, address, lat, lng } };
}

export function selectPlaceValues(place: PlaceDraft): PlaceValues {
  const { lat, lng } = place;
  return {
    name: place.name ?? '',
    address: place.address ?? '',
    coordinates: lat === undefined || lng === undefined ? '' : formatCoordinates({ lat, lng }),
    category: place.category ?? 'hidden_gem',
    hostNote: place.hostNote ?? '',
    photoId: place.photoId ?? null,
  };
}

export function hasProviderPlace({ places }: HostGuide, providerPlaceId: string): boolean {
  return places.some((place) => place.providerPlaceId === providerPlaceId);
}
