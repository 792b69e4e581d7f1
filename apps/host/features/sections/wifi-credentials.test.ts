import { findCredentialWarning, isSsidTooLong } from './wifi-credentials';

test.each([
  [' Casa', 'leadingSpace'],
  ['Casa ', 'trailingSpace'],
  ['Casa\u00A0', 'trailingSpace'],
  ['Ana’s', 'curlyQuote'],
  ["Ana's Wi-Fi", null],
])('finds in %j the warning %s', (text, expected) => {
  expect(findCredentialWarning(text)).toBe(expected);
});

test.each([
  ['a'.repeat(32), false],
  ['a'.repeat(33), true],
  ['ü'.repeat(16), false],
  ['ü'.repeat(17), true],
  ['🏠'.repeat(9), true],
])('counts the bytes of the SSID %s', (ssid, expected) => {
  expect(isSsidTooLong(ssid)).toBe(expected);
});
