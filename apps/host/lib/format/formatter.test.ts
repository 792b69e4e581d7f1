import { i18n } from '../i18n';
import { createFormatter, formatWaitDuration, type FormatterOptions } from './formatter';

const NOW_MS = Date.parse('2027-05-01T12:00:00Z');

function createTestFormatter(localeTag: string, options: Partial<FormatterOptions> = {}) {
  const t = i18n.getFixedT(localeTag);
  return createFormatter({ t, localeTag, uses24HourClock: null, usesMiles: false, ...options });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2027-05-01T11:59:01Z', 'just now'],
  ['2027-05-01T11:59:00Z', '1 minute ago'],
  ['2027-05-01T08:30:00Z', '3 hours ago'],
  ['2027-04-29T12:00:00Z', '2 days ago'],
  ['2027-05-01T12:05:00Z', 'just now'],
])('at noon, %s is "%s"', (instant, expected) => {
  expect(createTestFormatter('en-GB').formatRelativeTime(instant, NOW_MS)).toBe(expected);
});

test('a date is written in the interface language', () => {
  expect(createTestFormatter('de-DE').formatDate(NOW_MS, 'UTC')).toBe('1. Mai 2027');
});

test('a time is written in the given time zone', () => {
  expect(createTestFormatter('en-GB').formatTime(NOW_MS, 'Europe/Lisbon')).toBe('13:00');
});

test("a time is written in a zone that the phone's system lacks", () => {
  const { formatTime } = createTestFormatter('en-GB');
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid time zone');
    return new DateTimeFormat(locale, options);
  });

  expect(formatTime(NOW_MS, 'Europe/Kyiv')).toBe('15:00');
});

test("the phone's 24-hour setting overrides the locale", () => {
  const { formatTime } = createTestFormatter('en-US', { uses24HourClock: true });

  expect(formatTime('2027-05-01T19:42:00Z', 'UTC')).toBe('19:42');
});

test('a 24-hour time has two digits for the hour', () => {
  expect(createTestFormatter('en-GB').formatTime('2027-05-01T01:30:00Z', 'UTC')).toBe('01:30');
});

test.each([
  ['2027-12-31T18:00:00Z', 'Fr., 31. Dez., 18:00'],
  ['2028-01-01T18:00:00Z', 'Sa., 1. Jan. 2028, 18:00'],
])('in 2027, the date and time %s is "%s"', (instant, expected) => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);

  expect(createTestFormatter('de-DE').formatDateTime(instant, 'UTC')).toBe(expected);
});

test.each([
  [347, '350\u00A0m'],
  [996, '1\u00A0km'],
  [1840, '1,8\u00A0km'],
  [23_600, '24\u00A0km'],
])('%d metres are "%s" in German', (meters, expected) => {
  expect(createTestFormatter('de-DE').formatDistance(meters)).toBe(expected);
});

test.each([
  [100, '330\u00A0ft'],
  [2400, '1.5\u00A0mi'],
])('%d metres are "%s" on a phone that uses miles', (meters, expected) => {
  expect(createTestFormatter('en-US', { usesMiles: true }).formatDistance(meters)).toBe(expected);
});

test.each([
  [0, '1 second'],
  [45, '45 seconds'],
  [61, '2 minutes'],
  [7201, '3 hours'],
])('a wait of %d seconds is rounded up to "%s"', (seconds, expected) => {
  expect(formatWaitDuration(i18n.getFixedT('en'), seconds)).toBe(expected);
});
