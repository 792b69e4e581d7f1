import type { Property } from '@porchlight/api-client';

/** Returns "Lagos, Portugal", or only the city when `country` is unknown. */
export function formatLocality({ city, country }: Pick<Property, 'city' | 'country'>): string {
  return country ? `${city}, ${country}` : city;
}
