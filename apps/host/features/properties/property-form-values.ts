import type { Property } from '@porchlight/api-client';

export interface PropertyFormValues extends Pick<
  Property,
  'name' | 'city' | 'country' | 'timeZone' | 'sourceLang' | 'coverPhotoId'
> {
  /** The text of the field, which the chosen city and the map pin also write. */
  coordinates: string;
}
