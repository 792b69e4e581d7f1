import { computeDistanceMeters, formatDistance } from './distance';

it('computes the distance from Berlin to Paris', () => {
  const meters = computeDistanceMeters({ lat: 52.52, lng: 13.405 }, { lat: 48.8566, lng: 2.3522 });

  expect(Math.round(meters / 1000)).toBe(877);
});

it.each([
  [347, 'en', '350 m'],
  [996, 'en', '1 km'],
  [1830, 'de', '1,8 km'],
  [23_600, 'en', '24 km'],
] as const)('formats %d meters in %s as %s', (meters, language, expected) => {
  expect(formatDistance(meters, language)).toBe(expected);
});
