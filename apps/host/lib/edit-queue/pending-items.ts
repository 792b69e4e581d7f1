/** Builds the items that queued creates stand for, with the server's defaults. */
import type {
  HostGuide,
  Occasion,
  OccasionCreate,
  Photo,
  Place,
  PlaceCreate,
  Section,
  SectionCreate,
} from '@porchlight/api-client';

import type { PhotoValues } from './edit';

function getNextOrder(items: { order: number }[]): number {
  return (items.at(-1)?.order ?? -1) + 1;
}

export function buildSection(guide: HostGuide, values: SectionCreate, createdAt: string): Section {
  return {
    propertyId: guide.property.id,
    kind: 'custom',
    body: '',
    items: [],
    wifiSsid: '',
    wifiPassword: '',
    showQr: true,
    visible: true,
    order: getNextOrder(guide.sections),
    updatedAt: createdAt,
    translations: {},
    ...values,
  };
}

export function buildPlace(guide: HostGuide, values: PlaceCreate, createdAt: string): Place {
  return {
    propertyId: guide.property.id,
    providerPlaceId: null,
    address: '',
    rating: null,
    ratingCount: null,
    hours: [],
    photoRefs: [],
    reviews: [],
    attribution: null,
    hostNote: '',
    photoId: null,
    order: getNextOrder(guide.places),
    fetchedAt: values.providerPlaceId ? createdAt : null,
    translations: {},
    ...values,
  };
}

export function buildPhoto(guide: HostGuide, values: PhotoValues, createdAt: string): Photo {
  return { propertyId: guide.property.id, createdAt, translations: {}, ...values };
}

export function buildOccasion(guide: HostGuide, values: OccasionCreate): Occasion {
  return { propertyId: guide.property.id, message: '', photoId: null, translations: {}, ...values };
}
