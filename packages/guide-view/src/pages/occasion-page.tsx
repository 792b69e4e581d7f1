import type { Occasion } from '@porchlight/api-client';
import type { ReactElement } from 'react';

import { OCCASION_THEMES } from '../artwork/occasion-themes';
import { TextPageLayout } from '../components/page-layout';
import { Paragraphs } from '../components/paragraphs';
import { selectOccasionText } from '../content/guest-text';
import { OCCASION_ICONS } from '../content/icons';
import { useGuideContext } from '../guide-context';

/** The whole message of an occasion that is too long for the home screen. */
export function OccasionPage({ occasion }: { occasion: Occasion }): ReactElement {
  const { language } = useGuideContext();
  const { title, body } = selectOccasionText(occasion, language);

  return (
    <TextPageLayout
      icon={OCCASION_ICONS[occasion.type]}
      title={title}
      scrimColor={OCCASION_THEMES[occasion.type].dark}
    >
      <Paragraphs text={body} />
    </TextPageLayout>
  );
}
