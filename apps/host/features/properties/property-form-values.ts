import type { Property } from '@porchlight/api-client';

export type PropertyFormValues = Pick<
  Property,
  'name' | 'city' | 'country' | 'lat' | 'lng' | 'timeZone' | 'sourceLang' | 'coverPhotoId'
>;
