import type {
  KioskGuide,
  Occasion,
  Photo,
  Place,
  Section,
  Translation,
} from '@porchlight/api-client';

const TIMESTAMP = '2027-01-01T00:00:00Z';
const ITEM = { propertyId: 'property', translations: {} };

export function buildSection(values: Partial<Section>): Section {
  const kind = values.kind ?? 'custom';
  const wifi = { wifiSsid: '', wifiPassword: '', showQr: true };
  const text = { title: '', body: '', items: [] };
  return {
    ...ITEM,
    ...wifi,
    ...text,
    id: kind,
    kind,
    visible: true,
    order: 0,
    updatedAt: TIMESTAMP,
    ...values,
  };
}

export function buildTranslation(values: Partial<Translation>): Translation {
  return {
    state: 'done',
    title: '',
    body: '',
    items: [],
    isSourceChanged: false,
    hasOutdatedValues: false,
    ...values,
  };
}

export function buildPlace(values: Partial<Place> & { name: string }): Place {
  const details = {
    rating: null,
    ratingCount: null,
    hours: [],
    photoRefs: [],
    reviews: [],
    attribution: null,
  };
  return {
    ...ITEM,
    ...details,
    id: values.name,
    providerPlaceId: null,
    category: 'restaurant',
    address: '',
    lat: 37.106,
    lng: -8.673,
    hostNote: '',
    photoId: null,
    order: 0,
    fetchedAt: null,
    ...values,
  };
}

export function buildPhoto(values: Partial<Photo> & { id: string }): Photo {
  return { ...ITEM, caption: '', role: 'slideshow', createdAt: TIMESTAMP, ...values };
}

/** By default the occasion lasts from 10:00 to 14:00 UTC on 3 May 2027. */
export function buildOccasion(values: Partial<Occasion>): Occasion {
  return {
    ...ITEM,
    id: 'occasion',
    type: 'birthday',
    title: 'Happy birthday!',
    message: '',
    photoId: null,
    startAt: '2027-05-03T10:00:00Z',
    endAt: '2027-05-03T14:00:00Z',
    ...values,
  };
}

export function buildGuide(
  content: Partial<Omit<KioskGuide, 'property'>> = {},
  property: Partial<KioskGuide['property']> = {},
): KioskGuide {
  return {
    sections: [],
    places: [],
    photos: [],
    occasions: [],
    ...content,
    property: {
      id: 'property',
      name: 'Casa Azul',
      city: 'Lagos',
      country: 'Portugal',
      lat: 37.1028,
      lng: -8.673,
      timeZone: 'Europe/Lisbon',
      sourceLang: 'en',
      coverPhotoId: null,
      contentVersion: 1,
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      ...property,
    },
  };
}
