import { getDeviceName } from './device-name';

it.each([
  ['Mozilla/5.0 (SMART-TV; Linux; Tizen 7.0)', 'Samsung TV'],
  ['Mozilla/5.0 (Web0S; Linux/SmartTV)', 'LG TV'],
  ['Mozilla/5.0 (Linux; Android 9; AFTMM)', 'Fire TV'],
  ['Mozilla/5.0 (X11; Linux aarch64)', 'TV'],
])('names %s', (userAgent, expectedName) => {
  expect(getDeviceName(userAgent)).toBe(expectedName);
});
