import { formatCoordinates, parseCoordinates } from './coordinates';

test.each([
  '37.1028, -8.673',
  '37.1028,-8.673',
  ' (37.1028, -8.673) ',
  '37.1028 -8.673',
  '37,1028, -8,673',
  '37,1028; -8,673',
  '37.1028° N, 8.673° W',
])('parses %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 37.1028, lng: -8.673 });
});

test('parses the southern and eastern hemispheres', () => {
  expect(parseCoordinates('33.86° S, 151.21° E')).toEqual({ lat: -33.86, lng: 151.21 });
});

test.each(['', 'Lagos', '37.1028', '37,10', '91.0, 0.0', '0.0, 180.5', '1.0, 2.0, 3.0'])(
  'rejects %j',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

test('parses its own format, also for whole degrees', () => {
  expect(parseCoordinates(formatCoordinates({ lat: 0, lng: -8 }))).toEqual({ lat: 0, lng: -8 });
});
