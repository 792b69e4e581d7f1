import type { ReactElement } from 'react';

import { TvText } from './tv-text';

/** Renders `text` with one element per paragraph, for a parent that sets the gap between them. */
export function Paragraphs({ text }: { text: string }): ReactElement {
  const paragraphs = text.split(/\n\s*\n/).filter((paragraph) => paragraph.trim() !== '');
  return (
    <>
      {paragraphs.map((paragraph, index) => (
        <TvText key={index}>{paragraph.trim()}</TvText>
      ))}
    </>
  );
}
