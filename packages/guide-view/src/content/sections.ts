import type { Section, SectionKind } from '@porchlight/api-client';

const KIND_ORDER: readonly SectionKind[] = ['welcome', 'wifi', 'rules', 'checkout', 'custom'];

/** Returns whether `section` has anything to show, regardless of its `visible` flag. */
export function hasSectionContent(section: Section): boolean {
  if (section.kind === 'wifi') return section.wifiSsid !== '';
  // A welcome title is a greeting by itself; any other title only labels a page.
  const title = section.kind === 'welcome' ? section.title : '';
  return [title, section.body, ...section.items].some((text) => text.trim() !== '');
}

/** Returns the sections that guests see, in menu order. */
export function selectShownSections(sections: readonly Section[]): Section[] {
  return sections
    .filter((section) => section.visible && hasSectionContent(section))
    .sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) || a.order - b.order);
}
