import type { HostGuide, Language, Place, Section } from '@porchlight/api-client';
import {
  CATEGORY_ICONS,
  getCategoryLabel,
  getSectionLabel,
  hasSectionContent,
  SECTION_ICONS,
  selectSectionText,
} from '@porchlight/guide-view';

import type { IconName } from '@/components/icon';
import { GUIDE_TILE_NAMES } from '@/features/dashboard/tiles';

export interface CopyItem {
  id: string;
  title: string;
  summary: string;
  icon: IconName;
  /** Whether the target has a counterpart. The server decides; this only tells the host early. */
  replacesContent: boolean;
}

export interface CopyItems {
  sections: CopyItem[];
  places: CopyItem[];
}

function summarizeSection({ body, items }: Section): string {
  return [body, ...items].join(' ').replace(/\s+/g, ' ').trim();
}

function replacesSection(section: Section, target: HostGuide): boolean {
  const title = selectSectionText(section, target.property.sourceLang).title.toLowerCase();
  return target.sections.some((existing) =>
    section.kind === 'custom'
      ? existing.kind === 'custom' && existing.title.toLowerCase() === title
      : existing.kind === section.kind && (existing.title !== '' || hasSectionContent(existing)),
  );
}

function getPlaceKey({ providerPlaceId, name, lat, lng }: Place): string {
  return providerPlaceId ?? `${name.toLowerCase()} ${lat} ${lng}`;
}

/** Lists what `source` offers to `target`. Built-in labels are in `interfaceLanguage`. */
export function listCopyItems(
  source: HostGuide,
  target: HostGuide,
  interfaceLanguage: Language,
): CopyItems {
  const targetPlaceKeys = new Set(target.places.map(getPlaceKey));
  return {
    sections: source.sections
      .filter((section) => section.kind !== 'wifi' && hasSectionContent(section))
      .sort((a, b) => GUIDE_TILE_NAMES.indexOf(a.kind) - GUIDE_TILE_NAMES.indexOf(b.kind))
      .map((section) => ({
        id: section.id,
        title:
          section.kind === 'custom'
            ? section.title
            : getSectionLabel(section.kind, interfaceLanguage),
        summary: summarizeSection(section),
        icon: SECTION_ICONS[section.kind],
        replacesContent: replacesSection(section, target),
      })),
    places: source.places.map((place) => ({
      id: place.id,
      title: place.name,
      summary: getCategoryLabel(place.category, interfaceLanguage),
      icon: CATEGORY_ICONS[place.category],
      replacesContent: targetPlaceKeys.has(getPlaceKey(place)),
    })),
  };
}
