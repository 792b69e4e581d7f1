import { parsePairCodeInput } from './pair-code';

test.each(['k7mp4x', 'K7M P4X', 'K7M-P4X', ' k7m – p4x\n'])('reads %j as K7MP4X', (text) => {
  expect(parsePairCodeInput(text, '')).toBe('K7MP4X');
});

test('ignores a seventh typed character', () => {
  expect(parsePairCodeInput('K7MP4XA', 'K7MP4X')).toBe('K7MP4X');
});

test.each(['AB', 'ABCDEF'])('a code pasted after %s replaces it', (currentCode) => {
  expect(parsePairCodeInput(`${currentCode}k7m-p4x`, currentCode)).toBe('K7MP4X');
});
