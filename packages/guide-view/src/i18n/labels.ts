import type { Language, PlaceCategory, SectionKind } from '@porchlight/api-client';

import { createLabelGetter } from './create-label-getter';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import nl from './locales/nl.json';
import pt from './locales/pt.json';

export const getLabel = createLabelGetter<keyof typeof en>({ en, de, fr, es, it, nl, pt });

/** Returns the title that guests see for a built-in section without a title of its own. */
export function getSectionLabel(kind: Exclude<SectionKind, 'custom'>, language: Language): string {
  return getLabel(`section.${kind}`, language);
}

export function getCategoryLabel(category: PlaceCategory, language: Language): string {
  return getLabel(`category.${category}`, language);
}
