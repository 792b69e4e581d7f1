/** Predicts the translation states that the server will report after a queued edit. */
import {
  LANGUAGES,
  type Language,
  type Translation,
  type TranslationUpdate,
} from '@porchlight/api-client';

import {
  EMPTY_TEXT,
  getSourceText,
  type GuestText,
  type TranslatableItem,
} from '../guide/translatable-item';

export const PENDING_TRANSLATION: Translation = {
  ...EMPTY_TEXT,
  state: 'pending',
  isSourceChanged: false,
  hasOutdatedValues: false,
};

function listBlocks({ title, body, items }: GuestText): string[] {
  return [title, body, ...items];
}

function isSameText(first: GuestText, second: GuestText): boolean {
  const secondBlocks = listBlocks(second);
  return (
    first.items.length === second.items.length &&
    listBlocks(first).every((block, index) => block === secondBlocks[index])
  );
}

/** Lists the numbers in the blocks of `text` that `otherText` lacks. Unedited rules may move. */
function listEditedNumbers(text: GuestText, otherText: GuestText): string[] {
  const otherBlocks = listBlocks(otherText);
  return listBlocks(text)
    .filter((block) => !otherBlocks.includes(block))
    .flatMap((block) => block.match(/\d+/g) ?? []);
}

/** Approximates the server's check of protected values, so Preview hides an outdated code or time. */
function haveNumbersChanged(oldText: GuestText, newText: GuestText): boolean {
  return listEditedNumbers(oldText, newText).join() !== listEditedNumbers(newText, oldText).join();
}

/**
 * Returns `item` after its text changed from `previousText`, or after the source language changed:
 * machine translations become pending, and manual ones are flagged.
 */
export function invalidateTranslations<Item extends TranslatableItem>(
  item: Item,
  sourceLang: Language,
  previousText: GuestText = getSourceText(item),
): Item {
  const text = getSourceText(item);
  if (listBlocks(text).every((block) => block.trim() === '')) {
    return { ...item, translations: {} };
  }
  const translations: Item['translations'] = {};
  for (const lang of LANGUAGES.filter((candidate) => candidate !== sourceLang)) {
    const previous = item.translations[lang];
    translations[lang] =
      previous?.state === 'manual'
        ? {
            ...previous,
            isSourceChanged: previous.isSourceChanged || !isSameText(previousText, text),
            hasOutdatedValues: previous.hasOutdatedValues || haveNumbersChanged(previousText, text),
          }
        : PENDING_TRANSLATION;
  }
  return { ...item, translations };
}

/** Returns `item` with `values` set, and with its translations invalidated if its text changed. */
export function updateItem<Item extends TranslatableItem>(
  item: Item,
  values: object,
  sourceLang: Language,
): Item {
  const updatedItem = { ...item, ...values };
  const previousText = getSourceText(item);
  return isSameText(previousText, getSourceText(updatedItem))
    ? updatedItem
    : invalidateTranslations(updatedItem, sourceLang, previousText);
}

export function buildManualTranslation(
  item: TranslatableItem,
  { source, ...text }: TranslationUpdate,
): Translation {
  const currentSource = getSourceText(item);
  const translatedSource = source ? { ...EMPTY_TEXT, ...source } : currentSource;
  return {
    ...EMPTY_TEXT,
    ...text,
    state: 'manual',
    isSourceChanged: !isSameText(translatedSource, currentSource),
    hasOutdatedValues: haveNumbersChanged(translatedSource, currentSource),
  };
}
