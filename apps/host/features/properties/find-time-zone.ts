import lookUpTimeZone from '@photostructure/tz-lookup';
import type { CitySuggestion } from '@porchlight/api-client';

import { listCountryTimeZones } from '@/lib/time-zones';

const SEARCH_DISTANCES_IN_DEGREES = [0, 0.1, 0.25, 0.5, 1, 2];
const SEARCH_DIRECTIONS = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
  [1, 1],
  [1, -1],
  [-1, 1],
  [-1, -1],
] as const;

type Location = Pick<CitySuggestion, 'lat' | 'lng' | 'countryCode'>;

/** Lists the zones at and around a point, nearest first. */
function listNearbyTimeZones({ lat, lng }: Location): string[] {
  return SEARCH_DISTANCES_IN_DEGREES.flatMap((distance) =>
    SEARCH_DIRECTIONS.map(([north, east]) => ({
      lat: lat + north * distance,
      lng: lng + east * distance,
    })),
  )
    .filter((point) => Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180)
    .map((point) => lookUpTimeZone(point.lat, point.lng));
}

/**
 * Returns a city's IANA time zone. tz-lookup's borders are coarse and can put a border town in
 * the neighbouring country, so the nearest zone of the city's own country takes precedence.
 */
export function findTimeZone(city: Location): string {
  const countryZones = city.countryCode ? listCountryTimeZones(city.countryCode) : [];
  return (
    listNearbyTimeZones(city).find((zone) => countryZones.includes(zone)) ??
    lookUpTimeZone(city.lat, city.lng)
  );
}
