import type { KioskGuide, Occasion, Photo, Place, Section } from '@porchlight/api-client';

import { selectSlideshowPhotos } from '../content/images';
import { selectShownSections } from '../content/sections';
import { getParentPage, type GuidePage } from './guide-page';
import { findFocusedIndex } from './list-focus';

/** A page together with the content that it shows. */
export type ResolvedPage = { page: GuidePage } & (
  | { name: 'home' | 'nearby' | 'language' }
  | { name: 'section'; section: Section }
  | { name: 'place'; place: Place }
  | { name: 'photos'; photos: Photo[]; photo: Photo }
  | { name: 'occasion'; occasion: Occasion }
);

function findPageContent(
  page: GuidePage,
  guide: KioskGuide,
  occasion: Occasion | null,
): ResolvedPage | null {
  const { name, itemId } = page;
  switch (name) {
    case 'home':
    case 'language':
      return { name, page };
    case 'nearby':
      return guide.places.length > 0 ? { name, page } : null;
    case 'section': {
      const section = selectShownSections(guide.sections).find(({ id }) => id === itemId);
      return section ? { name, page, section } : null;
    }
    case 'place': {
      const place = guide.places.find(({ id }) => id === itemId);
      return place ? { name, page, place } : null;
    }
    case 'photos': {
      const photos = selectSlideshowPhotos(guide);
      const photo = photos[findFocusedIndex(photos, itemId)];
      return photo ? { name, page, photos, photo } : null;
    }
    case 'occasion':
      return occasion ? { name, page, occasion } : null;
  }
}

/** Resolves `page`, or its nearest ancestor when its content is hidden, empty or deleted. */
export function resolvePage(
  page: GuidePage,
  guide: KioskGuide,
  activeOccasion: Occasion | null,
): ResolvedPage {
  return (
    findPageContent(page, guide, activeOccasion) ??
    resolvePage(getParentPage(page), guide, activeOccasion)
  );
}
