import type { Occasion } from '@porchlight/api-client';
import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react';

import { Backdrop } from './components/backdrop';
import { Header } from './components/header';
import { TvCanvas } from './components/tv-canvas';
import { createPhotoSource, selectBackdropImage } from './content/images';
import { selectActiveOccasion } from './content/occasions';
import { GuideContext, type GuideContextValue } from './guide-context';
import { getParentPage, type GuidePage } from './navigation/guide-page';
import {
  type RemoteKey,
  RemoteKeyContext,
  type RemoteKeyListeners,
} from './navigation/remote-keys';
import { type ResolvedPage, resolvePage } from './navigation/resolve-page';
import { HomePage } from './pages/home/home-page';
import { LanguagePage } from './pages/language-page';
import { NearbyPage } from './pages/nearby/nearby-page';
import { PlacePage } from './pages/nearby/place-page';
import { OccasionPage } from './pages/occasion-page';
import { SectionPage } from './pages/section-page';
import { SlideshowPage } from './pages/slideshow-page';

export type GuideViewHandle = { pressKey: (key: RemoteKey) => void };

type GuideViewProps = GuideContextValue & { page: GuidePage; ref?: Ref<GuideViewHandle> };

/** The guest guide as the TV shows it, at 16:9 in the width of its parent. */
export function GuideView({ page, ref, ...context }: GuideViewProps): ReactElement {
  const { guide, now, onPageChange } = context;
  const [keyListeners] = useState<RemoteKeyListeners>(() => new Set());
  const occasion = selectActiveOccasion(guide.occasions, now);
  const resolvedPage = resolvePage(page, guide, occasion);
  const isHome = resolvedPage.name === 'home';

  const backdropOccasion = isHome || resolvedPage.name === 'occasion' ? occasion : null;
  const occasionImage = occasion?.photoId ? createPhotoSource(occasion.photoId) : null;
  const backdropImage = backdropOccasion ? occasionImage : selectBackdropImage(guide);

  function goBack() {
    onPageChange(getParentPage(resolvedPage.page));
  }

  useImperativeHandle(ref, () => ({
    pressKey: (key) =>
      key === 'back' ? goBack() : keyListeners.forEach((listener) => listener(key)),
  }));

  return (
    <GuideContext value={context}>
      <RemoteKeyContext value={keyListeners}>
        <TvCanvas>
          <Backdrop image={backdropImage} occasionType={backdropOccasion?.type} />
          {renderPage(resolvedPage, occasion, backdropImage !== null)}
          {!isHome && <Header onBack={goBack} />}
        </TvCanvas>
      </RemoteKeyContext>
    </GuideContext>
  );
}

function renderPage(resolved: ResolvedPage, occasion: Occasion | null, hasPhoto: boolean) {
  switch (resolved.name) {
    case 'home':
      return <HomePage focusedId={resolved.page.itemId} occasion={occasion} hasPhoto={hasPhoto} />;
    case 'section':
      return <SectionPage key={resolved.section.id} section={resolved.section} />;
    case 'nearby':
      return <NearbyPage page={resolved.page} />;
    case 'place':
      return <PlacePage key={resolved.place.id} place={resolved.place} />;
    case 'photos':
      return <SlideshowPage photos={resolved.photos} photo={resolved.photo} />;
    case 'occasion':
      return <OccasionPage occasion={resolved.occasion} />;
    case 'language':
      return <LanguagePage />;
  }
}
