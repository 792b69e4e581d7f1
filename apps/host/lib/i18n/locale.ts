import { LANGUAGES, type Language } from '@porchlight/api-client';
import type { Locale } from 'expo-localization';

/** Plain `pt` has Brazil's plural rules and number formats, and the app's text is European. */
export const PORTUGUESE_LOCALE = 'pt-PT';

type PhoneLocale = Pick<Locale, 'languageCode' | 'regionCode'>;

/** Returns the first of the phone's preferred languages that the app has, else English. */
export function findSupportedLanguage(phoneLocales: readonly PhoneLocale[]): Language {
  const matches = phoneLocales.map(({ languageCode }) =>
    LANGUAGES.find((language) => language === languageCode),
  );
  return matches.find((language) => language !== undefined) ?? 'en';
}

/** Combines `language` with the phone's region, which decides the date order and the separators. */
export function buildLocaleTag(language: Language, phoneLocales: readonly PhoneLocale[]): string {
  if (language === 'pt') return PORTUGUESE_LOCALE;
  const regionCode = phoneLocales[0]?.regionCode;
  return regionCode ? `${language}-${regionCode}` : language;
}
