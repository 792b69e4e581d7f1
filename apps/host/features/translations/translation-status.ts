import type { Language, Translation } from '@porchlight/api-client';

import type { TranslatableItem } from '@/lib/guide/translatable-item';

/** The API's states, plus the source language and a manual text whose source has changed. */
export type TranslationStatus = Translation['state'] | 'source' | 'sourceChanged';

/** A target language without an entry is pending: the server has not received the text yet. */
export function getTranslationStatus(
  item: TranslatableItem,
  lang: Language,
  sourceLang: Language,
): TranslationStatus {
  if (lang === sourceLang) return 'source';
  const translation = item.translations[lang];
  if (!translation) return 'pending';
  const isStaleManualText = translation.state === 'manual' && translation.isSourceChanged;
  return isStaleManualText ? 'sourceChanged' : translation.state;
}

export function needsReview(status: TranslationStatus): boolean {
  return status === 'failed' || status === 'sourceChanged';
}
