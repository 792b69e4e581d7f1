import type { Place, PlaceCategory } from '@porchlight/api-client';

export const PLACE_CATEGORIES: readonly PlaceCategory[] = [
  'restaurant',
  'hidden_gem',
  'park',
  'attraction',
  'other',
];

export type PlaceFilter = PlaceCategory | 'all';

export function filterPlaces(places: Place[], filter: PlaceFilter): Place[] {
  return filter === 'all' ? places : places.filter(({ category }) => category === filter);
}
