import { LANGUAGES, type HostGuide, type Language } from '@porchlight/api-client';

import { listTranslatableItems, type TranslatableItem } from '@/lib/guide/translatable-item';

import { hasSourceText } from './text-pairs';
import { getTranslationStatus, needsReview, type TranslationStatus } from './translation-status';

/** The most urgent first. A language with none of these statuses is done. */
const UNFINISHED_STATUSES = ['failed', 'sourceChanged', 'pending'] as const;

interface TranslationSummary {
  totalCount: number;
  pendingCount: number;
  failedCount: number;
  sourceChangedCount: number;
}

export interface ReviewGroup {
  item: TranslatableItem;
  languages: Language[];
}

function listStatuses(guide: HostGuide, languages: readonly Language[]): TranslationStatus[] {
  const { sourceLang } = guide.property;
  return listTranslatableItems(guide)
    .filter(hasSourceText)
    .flatMap((item) => languages.map((lang) => getTranslationStatus(item, lang, sourceLang)));
}

export function summarizeTranslations(guide: HostGuide): TranslationSummary {
  const statuses = listStatuses(guide, LANGUAGES).filter((status) => status !== 'source');
  const countStatus = (status: TranslationStatus): number =>
    statuses.filter((candidate) => candidate === status).length;
  return {
    totalCount: statuses.length,
    pendingCount: countStatus('pending'),
    failedCount: countStatus('failed'),
    sourceChangedCount: countStatus('sourceChanged'),
  };
}

/** Returns the most urgent status of `lang` among all texts of `guide`. */
export function getLanguageStatus(guide: HostGuide, lang: Language): TranslationStatus {
  if (lang === guide.property.sourceLang) return 'source';
  const statuses = listStatuses(guide, [lang]);
  return UNFINISHED_STATUSES.find((status) => statuses.includes(status)) ?? 'done';
}

/** Returns each item that has failed or source-changed translations, with their languages. */
export function listReviewGroups(guide: HostGuide): ReviewGroup[] {
  const { sourceLang } = guide.property;
  return listTranslatableItems(guide)
    .filter(hasSourceText)
    .map((item) => ({
      item,
      languages: LANGUAGES.filter((lang) =>
        needsReview(getTranslationStatus(item, lang, sourceLang)),
      ),
    }))
    .filter((group) => group.languages.length > 0);
}
