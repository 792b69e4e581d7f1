import { type Language, LANGUAGES } from '@porchlight/api-client';
import { createInstance } from 'i18next';

type LabelValues = Record<string, string | number>;

type LabelGetter<Key extends string> = (
  key: Key,
  language: Language,
  values?: LabelValues,
) => string;

/**
 * Creates a label lookup on a private i18next instance, so the guest's language is independent
 * of the host app's. A key that is missing from one of the `labels` is a type error.
 */
export function createLabelGetter<Key extends string>(
  labels: Record<Language, Record<Key, string>>,
): LabelGetter<Key> {
  const i18n = createInstance();
  void i18n.init({
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: labels[language] }]),
    ),
    initAsync: false,
    keySeparator: false,
    interpolation: { escapeValue: false },
  });

  return (key: string, language, values) =>
    i18n.t(key, { lng: language, replace: values, defaultValue: key });
}
