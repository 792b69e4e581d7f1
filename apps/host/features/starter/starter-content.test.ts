import { FIELD_LIMITS, LANGUAGES, type Language } from '@porchlight/api-client';

import { i18n } from '@/lib/i18n';

import { listBlanks } from './template';

type Group = 'welcome' | 'sections' | 'rules' | 'checkout';

function listTexts(lang: Language, group: Group): { title?: string; body: string }[] {
  return Object.values(i18n.getResourceBundle(lang, 'starter')[group]);
}

function listAllTexts(lang: Language) {
  const groups: Group[] = ['welcome', 'sections', 'rules', 'checkout'];
  return groups.flatMap((group) => listTexts(lang, group));
}

function countBlanks(lang: Language) {
  return listAllTexts(lang).map((text) => listBlanks(text).length);
}

describe.each(LANGUAGES)('starter content in %s', (lang) => {
  test('states no number that a host could save by accident', () => {
    expect(listAllTexts(lang).filter(({ body }) => /\d/.test(body))).toEqual([]);
  });

  test('has the same blanks as the English content', () => {
    expect(countBlanks(lang)).toEqual(countBlanks('en'));
  });

  test('has rules that can be saved without editing', () => {
    const { itemMaxLength } = FIELD_LIMITS.SectionUpdate.items;

    const invalidRules = listTexts(lang, 'rules').filter(
      (rule) => listBlanks(rule).length > 0 || rule.body.length > itemMaxLength,
    );

    expect(invalidRules).toEqual([]);
  });
});
