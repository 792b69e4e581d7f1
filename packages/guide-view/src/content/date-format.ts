import type { Language } from '@porchlight/api-client';

import { getLocale } from '../i18n/languages';

// Constructing a formatter loads time zone data, which takes milliseconds on a TV.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(
  time: number,
  language: Language,
  options: Intl.DateTimeFormatOptions & { timeZone: string },
): string {
  const key = JSON.stringify([language, options]);
  const formatter = formatters.get(key) ?? createFormatter(getLocale(language), options);
  formatters.set(key, formatter);
  return formatter.format(time);
}

function createFormatter(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch {
    // A TV's firmware can predate `options.timeZone` (Europe/Kyiv, for example). The TV is at the
    // property, so its own zone is the closest substitute.
    return new Intl.DateTimeFormat(locale, { ...options, timeZone: undefined });
  }
}
