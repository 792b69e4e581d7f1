import { readdirSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '.';
import { resources } from './resources';

function flattenTexts(node: unknown, key = ''): [string, string][] {
  if (typeof node === 'string') return [[key, node]];
  return Object.entries(node as object).flatMap(([name, child]) =>
    flattenTexts(child, key ? `${key}.${name}` : name),
  );
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
}

const englishTexts = new Map(flattenTexts(resources.en));

describe.each(LANGUAGES)('the %s texts', (language) => {
  const texts = new Map(flattenTexts(resources[language]));

  test('have every English key', () => {
    expect([...englishTexts.keys()].filter((key) => !texts.has(key))).toEqual([]);
  });

  test('have no key that English lacks', () => {
    expect([...texts.keys()].filter((key) => !englishTexts.has(key))).toEqual([]);
  });

  test('have the same placeholders as English', () => {
    const mismatches = [...texts].filter(
      ([key, text]) =>
        listPlaceholders(text).join() !== listPlaceholders(englishTexts.get(key) ?? text).join(),
    );

    expect(mismatches).toEqual([]);
  });

  test('have no blank text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('include every file of their directory', () => {
    const fileNames = readdirSync(path.join(__dirname, 'locales', language));

    const namespaces = Object.keys(resources[language]);
    expect(namespaces.map((namespace) => `${namespace}.json`).sort()).toEqual(fileNames.sort());
  });
});

test('every plural text has a singular and a plural form', () => {
  const pluralKeys = [...englishTexts.keys()].filter((key) => /_(one|other)$/.test(key));

  const incompleteKeys = pluralKeys.filter((key) =>
    ['_one', '_other'].some((suffix) => !englishTexts.has(key.replace(/_(one|other)$/, suffix))),
  );

  expect(incompleteKeys).toEqual([]);
});
