import { buildPlace, buildSection, buildTranslation } from '../test-support/build-guide';
import { selectPlaceNote, selectSectionText } from './guest-text';

describe('selectSectionText', () => {
  it.each([
    ['a done translation', { state: 'done' }, 'Bis 10:00'],
    ['a manual text', { state: 'manual' }, 'Bis 10:00'],
    ['a manual text whose source changed', { state: 'manual', isSourceChanged: true }, 'Bis 10:00'],
    [
      'a manual text with outdated values',
      { state: 'manual', hasOutdatedValues: true },
      'By 11:00',
    ],
    ['an outdated machine translation', { state: 'done', isSourceChanged: true }, 'By 11:00'],
    ['a pending translation', { state: 'pending' }, 'By 11:00'],
    ['a failed translation', { state: 'failed' }, 'By 11:00'],
  ] as const)('given %s, shows the right body', (_name, values, expectedBody) => {
    const translations = { de: buildTranslation({ body: 'Bis 10:00', ...values }) };
    const section = buildSection({ kind: 'checkout', body: 'By 11:00', translations });

    expect(selectSectionText(section, 'de').body).toBe(expectedBody);
  });

  it("gives a built-in section without a title its label in the guest's language", () => {
    expect(selectSectionText(buildSection({ kind: 'rules' }), 'nl').title).toBe('Huisregels');
  });

  it('keeps the source of a field that the translation leaves empty', () => {
    const translations = { de: buildTranslation({ state: 'manual', title: 'Regeln' }) };
    const section = buildSection({ kind: 'rules', items: ['No smoking'], translations });

    expect(selectSectionText(section, 'de').items).toEqual(['No smoking']);
  });
});

it("selectPlaceNote reads the note from the translation's body", () => {
  const translations = { fr: buildTranslation({ body: 'À marée basse.' }) };

  expect(
    selectPlaceNote(buildPlace({ name: 'Cove', hostNote: 'At low tide.', translations }), 'fr'),
  ).toBe('À marée basse.');
});
