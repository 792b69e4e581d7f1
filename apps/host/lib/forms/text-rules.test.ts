import { findTextError } from './text-rules';

test('an emoji counts as one character', () => {
  expect(findTextError('🏊🏊🏊', { maxLength: 3 })).toBeUndefined();
});

test('text over the limit is told the limit', () => {
  expect(findTextError('a'.repeat(4001), { maxLength: 4000 })).toBe(
    'Use at most 4,000 characters.',
  );
});

test('text under the minimum is told the minimum', () => {
  expect(findTextError('short', { minLength: 8 })).toBe('Use at least 8 characters.');
});

test('whitespace does not fill a required field', () => {
  expect(findTextError(' \n', { isRequired: true })).toBe("This can't be empty.");
});

test('whitespace counts towards a minimum length, as it does in a password', () => {
  expect(findTextError(' '.repeat(8), { minLength: 8 })).toBeUndefined();
});
