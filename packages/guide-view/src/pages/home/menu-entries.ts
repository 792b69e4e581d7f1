import type { KioskGuide, Language } from '@porchlight/api-client';

import { selectSectionText } from '../../content/guest-text';
import { type IconName, SECTION_ICONS } from '../../content/icons';
import { selectSlideshowPhotos } from '../../content/images';
import { selectShownSections } from '../../content/sections';
import { getLabel, getSectionLabel } from '../../i18n/labels';
import { getHomeItemId, type GuidePage } from '../../navigation/guide-page';

export type MenuEntry = { id: string; page: GuidePage; label: string; icon: IconName };

function createEntry(page: GuidePage, label: string, icon: IconName): MenuEntry {
  return { id: getHomeItemId(page), page, label, icon };
}

/** Lists the pages that have content. Welcome is listed only while an occasion displaces it. */
export function listMenuEntries(
  guide: KioskGuide,
  language: Language,
  hasActiveOccasion: boolean,
): MenuEntry[] {
  const builtInEntries: MenuEntry[] = [];
  const customEntries: MenuEntry[] = [];
  for (const section of selectShownSections(guide.sections)) {
    const { id, kind } = section;
    if (kind === 'welcome' && !hasActiveOccasion) continue;
    const label =
      kind === 'welcome'
        ? getSectionLabel(kind, language)
        : selectSectionText(section, language).title;
    const entry = createEntry({ name: 'section', itemId: id }, label, SECTION_ICONS[kind]);
    (kind === 'custom' ? customEntries : builtInEntries).push(entry);
  }

  if (guide.places.length > 0) {
    builtInEntries.push(
      createEntry({ name: 'nearby' }, getLabel('nearby.title', language), 'map-outline'),
    );
  }
  if (selectSlideshowPhotos(guide).length > 0) {
    builtInEntries.push(
      createEntry({ name: 'photos' }, getLabel('photos.title', language), 'images-outline'),
    );
  }
  return [...builtInEntries, ...customEntries];
}
