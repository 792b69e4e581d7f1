import type { KioskGuide } from '@porchlight/api-client';
import { type GuidePage, GuideView, type GuideViewHandle, HOME_PAGE } from '@porchlight/guide-view';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { CachedImage } from '../components/cached-image';
import { useGuideTime } from '../hooks/use-guide-time';
import { useRemoteControl } from '../hooks/use-remote-control';
import { idleStore } from '../lib/idle';
import { type KioskSession, useKioskStore } from '../lib/kiosk-store';

type GuideScreenProps = { guide: KioskGuide; session: KioskSession };

export function GuideScreen({ guide, session }: GuideScreenProps): ReactElement {
  const guideView = useRef<GuideViewHandle>(null);
  const [page, setPage] = useState<GuidePage>(HOME_PAGE);
  const language = useKioskStore((state) => state.language) ?? guide.property.sourceLang;
  const now = useGuideTime(guide.occasions);
  const { contentVersion } = guide.property;

  useRemoteControl((key) => guideView.current?.pressKey(key));

  useEffect(() => idleStore.subscribe(({ isIdle }) => isIdle && setPage(HOME_PAGE)), []);

  // An effect runs only after a successful commit, so a guide that fails to render is not reported.
  useEffect(() => session.reportAppliedVersion(contentVersion), [session, contentVersion]);

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <GuideView
      ref={guideView}
      guide={guide}
      now={now}
      language={language}
      onLanguageChange={session.selectLanguage}
      page={page}
      onPageChange={setPage}
      ImageComponent={CachedImage}
    />
  );
}
