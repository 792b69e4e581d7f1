const COMBINING_MARKS = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES = /[‘’‚]/g;
const TYPOGRAPHIC_QUOTES = /[“”„]/g;

/** Removes what differs between keyboards: case, accents, smart punctuation and extra spaces. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .replace(TYPOGRAPHIC_QUOTES, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Returns whether `text` contains every word of `query`. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}

export function matchesPropertyName(typedName: string, name: string): boolean {
  return normalizeText(typedName) === normalizeText(name);
}
