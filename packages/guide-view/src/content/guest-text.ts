import type {
  Language,
  Occasion,
  Photo,
  Place,
  Section,
  Translation,
} from '@porchlight/api-client';

import { getSectionLabel } from '../i18n/labels';

export type GuestText = Pick<Translation, 'title' | 'body' | 'items'>;

/**
 * Returns whether guests see `translation` instead of the source text. A manual text outlives a
 * source edit unless a code, time or price changed; a machine translation never does.
 */
function isTranslationShown(translation: Translation | undefined): boolean {
  switch (translation?.state) {
    case 'done':
      return !translation.isSourceChanged;
    case 'manual':
      return !translation.hasOutdatedValues;
    default:
      return false;
  }
}

/** A field that is empty in the translation falls back to `source`, so no content disappears. */
function selectGuestText(source: GuestText, translation: Translation | undefined): GuestText {
  if (!translation || !isTranslationShown(translation)) return source;
  return {
    title: translation.title || source.title,
    body: translation.body || source.body,
    items: translation.items.length > 0 ? translation.items : source.items,
  };
}

export function selectSectionText(section: Section, language: Language): GuestText {
  const { title, body, items } = selectGuestText(section, section.translations[language]);
  const hasBuiltInTitle = title.trim() === '';
  return {
    title:
      hasBuiltInTitle && section.kind !== 'custom'
        ? getSectionLabel(section.kind, language)
        : title,
    body,
    items,
  };
}

export function selectOccasionText(occasion: Occasion, language: Language): GuestText {
  const source = { title: occasion.title, body: occasion.message, items: [] };
  return selectGuestText(source, occasion.translations[language]);
}

export function selectPlaceNote(place: Place, language: Language): string {
  const source = { title: '', body: place.hostNote, items: [] };
  return selectGuestText(source, place.translations[language]).body;
}

export function selectPhotoCaption(photo: Photo, language: Language): string {
  const source = { title: '', body: photo.caption, items: [] };
  return selectGuestText(source, photo.translations[language]).body;
}
