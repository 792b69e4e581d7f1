import type { ReactElement } from 'react';

import { TvText } from './tv-text';

interface Props {
  text: string;
  isLarge?: boolean;
}

/** Renders `text` with one element per paragraph, for a parent that sets the gap between them. */
export function Paragraphs({ text, isLarge = false }: Props): ReactElement {
  const paragraphs = text.split(/\n\s*\n/).filter((paragraph) => paragraph.trim() !== '');
  return (
    <>
      {paragraphs.map((paragraph, index) => (
        <TvText key={index} variant={isLarge ? 'bodyLarge' : 'body'}>
          {paragraph.trim()}
        </TvText>
      ))}
    </>
  );
}
