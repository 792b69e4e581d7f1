import { type Language, LANGUAGES } from '@porchlight/api-client';
import { createLabelGetter } from '@porchlight/guide-view';

import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import nl from './locales/nl.json';
import pt from './locales/pt.json';

export const getLabel = createLabelGetter<keyof typeof en>({ en, de, fr, es, it, nl, pt });

/** Returns the TV's own language, for the screens that show before there is a guide. */
export function getDeviceLanguage(): Language {
  return LANGUAGES.find((language) => navigator.language.split('-')[0] === language) ?? 'en';
}
