const LINE_LENGTH = 58;
const MAX_LINE_COUNT = 4;

/**
 * Shortens `text` to about four lines of the home screen, at a word boundary. Counting characters
 * instead of measuring gives the same excerpt on the TV and in Preview.
 */
export function createExcerpt(text: string): { excerpt: string; isTruncated: boolean } {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
  const keptLines: string[] = [];
  let remainingLineCount = MAX_LINE_COUNT;

  for (const line of lines) {
    if (remainingLineCount === 0) return { excerpt: keptLines.join('\n'), isTruncated: true };
    const characters = Array.from(line);
    const capacity = remainingLineCount * LINE_LENGTH;
    if (characters.length > capacity) {
      const start = characters.slice(0, capacity).join('');
      keptLines.push(`${start.replace(/[\s,.;:]+\S*$/, '')}…`);
      return { excerpt: keptLines.join('\n'), isTruncated: true };
    }
    keptLines.push(line);
    remainingLineCount -= Math.ceil(characters.length / LINE_LENGTH);
  }
  return { excerpt: keptLines.join('\n'), isTruncated: false };
}
