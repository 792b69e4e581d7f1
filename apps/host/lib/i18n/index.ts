import type { Language } from '@porchlight/api-client';

export { LANGUAGES } from '@porchlight/api-client';
export { i18n } from './instance';
export { useLanguage, useLanguageSync, usePhoneLanguage } from './language-preference';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  nl: 'Nederlands',
  pt: 'Português',
};
