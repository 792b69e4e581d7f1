import type { Language } from '@porchlight/api-client';

import { getLocale } from '../i18n/languages';

/** Formats `rating` with one decimal and the separator of `language`. */
export function formatRating(rating: number, language: Language): string {
  return rating.toLocaleString(getLocale(language), {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
}
