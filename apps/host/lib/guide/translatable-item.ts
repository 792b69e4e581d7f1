import type { HostGuide, Occasion, Photo, Place, Section } from '@porchlight/api-client';

export type TranslatableItem = Section | Place | Photo | Occasion;

export interface GuestText {
  title: string;
  body: string;
  items: string[];
}

export const EMPTY_TEXT: GuestText = { title: '', body: '', items: [] };

/** Returns an item's guest-facing text in the shape that its translations have. */
export function getSourceText(item: TranslatableItem): GuestText {
  if ('kind' in item) {
    return { title: item.title, body: item.body, items: item.items };
  }
  if ('hostNote' in item) {
    return { title: '', body: item.hostNote, items: [] };
  }
  if ('caption' in item) {
    return { title: '', body: item.caption, items: [] };
  }
  return { title: item.title, body: item.message, items: [] };
}

export function listTranslatableItems(guide: HostGuide): TranslatableItem[] {
  return [...guide.sections, ...guide.places, ...guide.photos, ...guide.occasions];
}

export function findTranslatableItem(
  guide: HostGuide,
  itemId: string | null,
): TranslatableItem | undefined {
  return listTranslatableItems(guide).find(({ id }) => id === itemId);
}
