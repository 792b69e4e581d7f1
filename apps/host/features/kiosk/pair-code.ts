import { LIMITS } from '@porchlight/api-client';

const NON_CODE_CHARACTERS = /[^A-Z0-9]/g;

/**
 * Returns the code after the input's text changes from `currentCode` to `text`. Case and
 * separators are ignored, and a whole code pasted after `currentCode` replaces it.
 */
export function parsePairCodeInput(text: string, currentCode: string): string {
  const characters = text.toUpperCase().replace(NON_CODE_CHARACTERS, '');
  const isWholeCodeAppended = characters.length === currentCode.length + LIMITS.pairCodeLength;
  return isWholeCodeAppended
    ? characters.slice(currentCode.length)
    : characters.slice(0, LIMITS.pairCodeLength);
}
