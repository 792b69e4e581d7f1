// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { buildLocaleTag, findSupportedLanguage, PORTUGUESE_LOCALE } from './locale';
import { resources } from './resources';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { ...resources, [PORTUGUESE_LOCALE]: resources.pt },
  lng: buildLocaleTag(findSupportedLanguage(getLocales()), getLocales()),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native draws text as text, so HTML escaping would only show entities to the host.
  interpolation: { escapeValue: false },
});
