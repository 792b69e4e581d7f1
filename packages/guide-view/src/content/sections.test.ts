import { buildSection } from '../test-support/build-guide';
import { hasSectionContent, selectShownSections } from './sections';

it.each([
  ['a Wi-Fi section without an SSID', { kind: 'wifi', body: 'In the hall' }, false],
  ['an open network', { kind: 'wifi', wifiSsid: 'Guests' }, true],
  ['a welcome title alone', { kind: 'welcome', title: 'Hello, Ana' }, true],
  ['a custom title alone', { kind: 'custom', title: 'Parking' }, false],
  ['a body of white space', { kind: 'checkout', body: ' \n' }, false],
] as const)('hasSectionContent judges %s', (_name, values, expected) => {
  expect(hasSectionContent(buildSection(values))).toBe(expected);
});

it('selectShownSections puts built-in sections before custom ones, which follow their order', () => {
  const sections = [
    buildSection({ id: 'second', body: 'Text', order: 2 }),
    buildSection({ id: 'first', body: 'Text', order: 1 }),
    buildSection({ kind: 'checkout', body: 'Text', order: 9 }),
  ];

  expect(selectShownSections(sections).map(({ id }) => id)).toEqual([
    'checkout',
    'first',
    'second',
  ]);
});
