import type { Language, Occasion, Section } from '@porchlight/api-client';

import { createExcerpt } from '../../content/excerpt';
import { selectOccasionText, selectSectionText } from '../../content/guest-text';
import { getLabel, getSectionLabel } from '../../i18n/labels';
import type { GuidePage } from '../../navigation/guide-page';

type Greeting = {
  title: string;
  excerpt: string;
  /** The page with the whole text; null when `excerpt` is the whole text. */
  fullTextPage: GuidePage | null;
};

function createGreeting(text: { title: string; body: string }, page: GuidePage): Greeting {
  const { excerpt, isTruncated } = createExcerpt(text.body);
  return { title: text.title, excerpt, fullTextPage: isTruncated ? page : null };
}

/** Returns the home screen's text: the occasion, else the welcome section, else a default. */
export function selectGreeting(
  occasion: Occasion | null,
  welcome: Section | undefined,
  language: Language,
): Greeting {
  if (occasion) return createGreeting(selectOccasionText(occasion, language), { name: 'occasion' });
  if (welcome) {
    return createGreeting(selectSectionText(welcome, language), {
      name: 'section',
      itemId: welcome.id,
    });
  }
  return {
    title: getSectionLabel('welcome', language),
    excerpt: getLabel('home.greeting', language),
    fullTextPage: null,
  };
}
