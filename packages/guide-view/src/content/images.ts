import type { KioskGuide, Photo, Place } from '@porchlight/api-client';

type ImageSize = 'thumbnail' | 'full';

export type GuideImageSource =
  | { kind: 'photo'; photoId: string; size: ImageSize }
  | { kind: 'place'; photoRef: string; size: ImageSize };

export function createPhotoSource(photoId: string, size: ImageSize = 'full'): GuideImageSource {
  return { kind: 'photo', photoId, size };
}

/** Returns a string that identifies `source`, for caches and React keys. */
export function getImageKey(source: GuideImageSource): string {
  const id = source.kind === 'photo' ? source.photoId : source.photoRef;
  return `${source.kind}/${source.size}/${id}`;
}

/** Returns the pictures of `place`: the host's own photo first, then the provider's. */
export function selectPlaceImages(
  place: Pick<Place, 'photoId' | 'photoRefs'>,
  size: ImageSize,
): GuideImageSource[] {
  return [
    ...(place.photoId ? [createPhotoSource(place.photoId, size)] : []),
    ...place.photoRefs.map((photoRef): GuideImageSource => ({ kind: 'place', photoRef, size })),
  ];
}

/** Returns the welcome photo, else the cover photo. */
export function selectBackdropImage(guide: KioskGuide): GuideImageSource | null {
  const photoId =
    guide.photos.find((photo) => photo.role === 'welcome')?.id ?? guide.property.coverPhotoId;
  return photoId ? createPhotoSource(photoId) : null;
}

export function selectSlideshowPhotos(guide: KioskGuide): Photo[] {
  return guide.photos.filter((photo) => photo.role === 'slideshow');
}

/** Returns every picture that `GuideView` can request for `guide`, the most visible first. */
export function listGuideImages(guide: KioskGuide): GuideImageSource[] {
  const backdrop = selectBackdropImage(guide);
  return [
    ...(backdrop ? [backdrop] : []),
    ...guide.occasions.flatMap(({ photoId }) => (photoId ? [createPhotoSource(photoId)] : [])),
    ...guide.places.flatMap((place) => selectPlaceImages(place, 'thumbnail').slice(0, 1)),
    ...selectSlideshowPhotos(guide).map((photo) => createPhotoSource(photo.id)),
    ...guide.places.flatMap((place) => selectPlaceImages(place, 'full')),
  ];
}
