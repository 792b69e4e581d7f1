import { matchesPropertyName, matchesSearchQuery } from './text-matching';

test('a search ignores case, accents and word order', () => {
  expect(matchesSearchQuery('Casa São João Évora', 'evora SAO')).toBe(true);
});

test('a search needs every word', () => {
  expect(matchesSearchQuery('Casa Azul Lagos', 'casa berlin')).toBe(false);
});

test('a name typed with smart punctuation and a trailing space matches', () => {
  expect(matchesPropertyName('Mara’s Loft ', "Mara's Loft")).toBe(true);
});

test('a part of the name does not match', () => {
  expect(matchesPropertyName('Casa', 'Casa Azul')).toBe(false);
});
