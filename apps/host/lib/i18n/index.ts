export { LANGUAGES } from '@porchlight/api-client';
export { LANGUAGE_NAMES } from '@porchlight/guide-view';
export { i18n } from './instance';
export { useLanguage, useLanguageSync, usePhoneLanguage } from './language-preference';
