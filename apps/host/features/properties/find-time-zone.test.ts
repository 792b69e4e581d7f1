import { findTimeZone } from './find-time-zone';

test.each([
  ['Lagos', 37.1028, -8.673, 'PT', 'Europe/Lisbon'],
  ['Funchal', 32.6496, -16.9086, 'PT', 'Atlantic/Madeira'],
  ['Denver', 39.7392, -104.9903, 'US', 'America/Denver'],
])('finds the zone of %s among those of its country', (_name, lat, lng, countryCode, expected) => {
  expect(findTimeZone({ lat, lng, countryCode })).toBe(expected);
});

test('keeps the border town Valencia de Alcántara in mainland Spain', () => {
  expect(findTimeZone({ lat: 39.41148, lng: -7.24435, countryCode: 'ES' })).toBe('Europe/Madrid');
});

test.each([null, 'ZZ'])('uses the coordinates alone for countryCode %s', (countryCode) => {
  expect(findTimeZone({ lat: 52.52, lng: 13.405, countryCode })).toBe('Europe/Berlin');
});

test('finds a zone beside the antimeridian', () => {
  expect(findTimeZone({ lat: -16.78, lng: 179.98, countryCode: 'FJ' })).toBe('Pacific/Fiji');
});
