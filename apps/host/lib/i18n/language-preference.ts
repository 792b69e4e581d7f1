import type { Language } from '@porchlight/api-client';
import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { usePreferences } from '../preferences';
import { i18n } from './instance';
import { buildLocaleTag, findSupportedLanguage } from './locale';

export function usePhoneLanguage(): Language {
  return findSupportedLanguage(useLocales());
}

/** Returns the interface language: the host's choice, else the phone's. */
export function useLanguage(): Language {
  const phoneLanguage = usePhoneLanguage();
  return usePreferences((preferences) => preferences.language) ?? phoneLanguage;
}

/** Keeps i18next in the interface language. The root component calls it once. */
export function useLanguageSync(): void {
  const localeTag = buildLocaleTag(useLanguage(), useLocales());
  useLayoutEffect(() => {
    void i18n.changeLanguage(localeTag);
  }, [localeTag]);
}
