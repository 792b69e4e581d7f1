import { formatUtcOffset, formatWallClock, getTimeZoneCity, resolveWallClock } from './time-zones';

test('resolves a wall-clock time in the given zone', () => {
  expect(resolveWallClock('2027-07-01T18:00', 'Europe/Lisbon')).toEqual({
    kind: 'unique',
    instant: '2027-07-01T17:00:00.000Z',
  });
});

test('reports a time that the clock change skips', () => {
  expect(resolveWallClock('2027-03-28T02:30', 'Europe/Berlin').kind).toBe('nonexistent');
});

test('resolves a repeated time to its first occurrence', () => {
  expect(resolveWallClock('2027-10-31T02:30', 'Europe/Berlin')).toEqual({
    kind: 'ambiguous',
    instant: '2027-10-31T00:30:00.000Z',
  });
});

test('treats the hour before a repeated hour as unique', () => {
  expect(resolveWallClock('2027-10-31T01:30', 'Europe/Berlin').kind).toBe('unique');
});

test('formats an instant on the clocks of the given zone', () => {
  expect(formatWallClock('2027-07-01T03:00:00Z', 'America/New_York')).toBe('2027-06-30T23:00');
});

test('formats the offset that applies at the instant', () => {
  expect(formatUtcOffset('2027-10-31T00:30:00Z', 'Europe/Berlin')).toBe('UTC+02:00');
});

test('names a zone by its city', () => {
  expect(getTimeZoneCity('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});
