import type { Language } from '@porchlight/api-client';

import { getLocale } from '../i18n/languages';

const EARTH_RADIUS_METERS = 6_371_000;

type Coordinates = { lat: number; lng: number };

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function computeDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Formats `meters` as "350 m", "1.8 km" or "24 km", with the separators of `language`. */
export function formatDistance(meters: number, language: Language): string {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  if (roundedMeters < 1000) return `${roundedMeters} m`;
  const kilometers = (roundedMeters / 1000).toLocaleString(getLocale(language), {
    maximumFractionDigits: roundedMeters < 10_000 ? 1 : 0,
  });
  return `${kilometers} km`;
}
