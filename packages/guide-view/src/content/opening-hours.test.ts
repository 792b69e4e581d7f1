import { formatTodayHours, localizeOpeningHours } from './opening-hours';

const MONDAY_NOON = Date.parse('2027-05-03T12:00:00Z');

describe('localizeOpeningHours', () => {
  it.each([
    ['Mo-Fr 09:00-18:00', 'fr', 'Lun.–Ven.', '09:00–18:00'],
    ['Su off', 'nl', 'Zo', 'Gesloten'],
    ['Sa,PH 10:00-12:00,14:00-16:00', 'en', 'Sat, Holidays', '10:00–12:00, 14:00–16:00'],
    ['24/7', 'es', 'Todos los días', 'Abierto 24 horas'],
    ['sunrise-sunset', 'it', 'Tutti i giorni', 'alba–tramonto'],
    ['May-Oct Mo 10:00-16:00', 'it', '', 'mag–ott Lun 10:00–16:00'],
    ['"We open on call-in"', 'de', '', '"We open on call-in"'],
  ] as const)('localizes %s in %s', (rule, language, days, times) => {
    expect(localizeOpeningHours([rule], language)).toEqual([{ days, times }]);
  });
});

describe('formatTodayHours', () => {
  it.each([
    ['a matching rule', ['Mo-Fr 09:00-18:00'], 'Today 09:00–18:00'],
    ['a day without a rule', ['Tu-Su 09:00-18:00'], 'Closed today'],
    ['a later rule that overrides', ['09:00-18:00', 'Mo off'], 'Closed today'],
    ['a range across the weekend', ['Sa-Tu 18:00-02:00'], 'Today 18:00–02:00'],
    ['an additional rule', ['Mo-Fr 09:00-12:00, Mo 14:00-18:00'], 'Today 09:00–12:00, 14:00–18:00'],
    ['a holiday rule', ['24/7', 'PH off'], 'Open 24 hours'],
    ['a seasonal rule', ['Mo-Su 09:00-18:00', 'Nov-Mar off'], null],
    ['no rules', [], null],
  ])('handles %s', (_name, hours, expected) => {
    expect(formatTodayHours(hours, MONDAY_NOON, 'Europe/Lisbon', 'en')).toBe(expected);
  });

  it("uses the weekday of the property's time zone", () => {
    const hours = ['Mo 09:00-18:00', 'Tu 10:00-12:00'];

    expect(formatTodayHours(hours, MONDAY_NOON, 'Pacific/Kiritimati', 'en')).toBe(
      'Today 10:00–12:00',
    );
  });
});
