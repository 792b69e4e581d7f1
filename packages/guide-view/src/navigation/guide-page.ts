import type { PlaceCategory } from '@porchlight/api-client';

const PAGE_NAMES = [
  'home',
  'section',
  'nearby',
  'place',
  'photos',
  'occasion',
  'language',
] as const;

export type GuidePageName = (typeof PAGE_NAMES)[number];

export type GuidePage = {
  name: GuidePageName;
  /**
   * The section, place or photo that the page shows. On `home` and `nearby` it is the focused
   * item; being an id and not an index, it keeps its meaning when the guide changes.
   */
  itemId?: string;
  /** The category filter of `nearby`, which `place` carries for the way back. */
  category?: PlaceCategory;
};

export const HOME_PAGE: GuidePage = { name: 'home' };

export function isGuidePageName(value: unknown): value is GuidePageName {
  return PAGE_NAMES.some((name) => name === value);
}

/** Returns the `itemId` that focuses the home screen's button for `page`. */
export function getHomeItemId(page: GuidePage): string {
  return page.name === 'section' && page.itemId ? page.itemId : page.name;
}

/** Returns the page that Back leads to, focused on the item that opened `page`. */
export function getParentPage(page: GuidePage): GuidePage {
  if (page.name === 'home') return HOME_PAGE;
  if (page.name === 'place') return { ...page, name: 'nearby' };
  return { name: 'home', itemId: getHomeItemId(page) };
}
