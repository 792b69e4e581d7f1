import type { Translation } from '@porchlight/api-client';

import {
  EMPTY_TEXT,
  getSourceText,
  type GuestText,
  type TranslatableItem,
} from '@/lib/guide/translatable-item';

/** One field in the source language and in a target language. Either side may be empty. */
export interface TextPair {
  /** The field's path in `GuestText`. */
  name: 'title' | 'body' | `items.${number}`;
  ruleNumber?: number;
  source: string;
  target: string;
}

/** Pairs the fields of `source` and `target`, rules by index, and omits pairs without text. */
export function listTextPairs(source: GuestText, target: GuestText): TextPair[] {
  const ruleCount = Math.max(source.items.length, target.items.length);
  const pairs: TextPair[] = [
    { name: 'title', source: source.title, target: target.title },
    { name: 'body', source: source.body, target: target.body },
    ...Array.from({ length: ruleCount }, (_, index) => ({
      name: `items.${index}` as const,
      ruleNumber: index + 1,
      source: source.items[index] ?? '',
      target: target.items[index] ?? '',
    })),
  ];
  return pairs.filter((pair) => pair.source.trim() !== '' || pair.target.trim() !== '');
}

export function hasSourceText(item: TranslatableItem): boolean {
  return listTextPairs(getSourceText(item), EMPTY_TEXT).length > 0;
}

/** Returns the stored text of `translation`. A pending or failed entry has none to show. */
export function getTargetText(translation: Translation | undefined): GuestText {
  if (translation?.state !== 'done' && translation?.state !== 'manual') return EMPTY_TEXT;
  const { title, body, items } = translation;
  return { title, body, items };
}
