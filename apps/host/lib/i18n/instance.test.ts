import { i18n } from './instance';
import { buildLocaleTag, findSupportedLanguage } from './locale';

const SWEDISH = { languageCode: 'sv', regionCode: 'SE' };
const SWISS_GERMAN = { languageCode: 'de', regionCode: 'CH' };
const BRAZILIAN = { languageCode: 'pt', regionCode: 'BR' };

afterEach(() => jest.restoreAllMocks());

test('the first supported language of the phone is used', () => {
  expect(findSupportedLanguage([SWEDISH, SWISS_GERMAN, BRAZILIAN])).toBe('de');
});

test('a phone without a supported language gets English', () => {
  expect(findSupportedLanguage([SWEDISH])).toBe('en');
});

test("a chosen language keeps the phone's region", () => {
  expect(buildLocaleTag('en', [SWISS_GERMAN])).toBe('en-CH');
});

test('a regional locale gets the texts of its language', () => {
  expect(i18n.getFixedT('de-CH')('actions.save')).toBe('Speichern');
});

test('zero is plural in Portuguese, as it is in Portugal', () => {
  const t = i18n.getFixedT(buildLocaleTag('pt', [BRAZILIAN]));

  expect(t('duration.minutes', { count: 0 })).toBe('0 minutos');
});

test.each(['<script>alert(1)</script>', '{{name}}', '{{label}}', '$t(actions.save)', "$& & ' /"])(
  'the interpolated text %s appears as typed',
  (label) => {
    expect(i18n.t('reorder.handle', { label })).toBe(`Reorder ${label}`);
  },
);

test('plurals work on an engine without Intl.PluralRules', () => {
  jest.replaceProperty(
    globalThis,
    'Intl',
    Object.create(Intl, { PluralRules: { writable: true } }),
  );

  jest.isolateModules(() => {
    const t = jest.requireActual('./instance').i18n.getFixedT('fr');

    // French, unlike i18next's fallback rule, uses the singular for zero.
    expect(t('duration.minutes', { count: 0 })).toBe('0 minute');
  });
});
