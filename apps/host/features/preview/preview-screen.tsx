import type { HostGuide } from '@porchlight/api-client';
import { GuideView, HOME_PAGE, type GuideViewHandle } from '@porchlight/guide-view';
import { radii, sizes } from '@porchlight/theme';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { GuideBoundary } from '@/components/guide-boundary';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { useNow } from '@/lib/format';

import { AsOfField } from './as-of-field';
import { FullScreenView } from './full-screen-view';
import { LanguageSwitcher } from './language-switcher';
import { useDraftGuide } from './preview-draft';
import { PreviewImage } from './preview-image';
import { getOmissionReason, resolveInitialView, type PreviewParams } from './preview-params';
import { RemoteControl } from './remote-control';
import { TvFrame } from './tv-frame';

const CLOCK_INTERVAL_MS = 5000;

function Preview({ savedGuide }: { savedGuide: HostGuide }): ReactElement {
  const { t } = useTranslation('preview');
  const params = useLocalSearchParams<PreviewParams>();
  const draftGuide = useDraftGuide(savedGuide, params.draftId);
  const guide = draftGuide ?? savedGuide;
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const [view, setView] = useState(() => resolveInitialView(guide, params, nowMs));
  const [isFullScreen, setIsFullScreen] = useState(false);
  const guideViewRef = useRef<GuideViewHandle>(null);
  const omissionReason = getOmissionReason(guide, params.itemId);

  function updateView(changes: Partial<typeof view>): void {
    setView((current) => ({ ...current, ...changes }));
  }

  const guideView = (
    <View role="region" aria-label={t('tvScreen')}>
      <GuideView
        ref={guideViewRef}
        guide={guide}
        now={view.asOfMs ?? nowMs}
        language={view.language}
        onLanguageChange={(language) => updateView({ language })}
        page={view.page}
        onPageChange={(page) => updateView({ page })}
        ImageComponent={PreviewImage}
      />
    </View>
  );

  return (
    <Screen
      surface="navy"
      title={t('title')}
      headerRight={
        <IconButton
          icon="expand-outline"
          label={t('fullScreen.open')}
          onPress={() => setIsFullScreen(true)}
        />
      }
    >
      <TvFrame>{!isFullScreen && guideView}</TvFrame>
      <RemoteControl onKeyPress={(key) => guideViewRef.current?.pressKey(key)} />
      {draftGuide && (
        <Card isPadded={false}>
          <Notice tone="accent" icon="create-outline" message={t('draft')} />
        </Card>
      )}
      {omissionReason && (
        <Card isPadded={false}>
          <Notice tone="warning" icon="eye-off-outline" message={t(`omitted.${omissionReason}`)} />
        </Card>
      )}
      <LanguageSwitcher
        guide={savedGuide}
        language={view.language}
        onChange={(language) => updateView({ language })}
      />
      <AsOfField
        guide={guide}
        nowMs={nowMs}
        asOfMs={view.asOfMs}
        // Occasions appear on the home page.
        onChange={(asOfMs) => updateView({ asOfMs, page: HOME_PAGE })}
      />
      {isFullScreen && (
        <FullScreenView onClose={() => setIsFullScreen(false)}>{guideView}</FullScreenView>
      )}
    </Screen>
  );
}

function PreviewSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <TvFrame />
      <Skeleton height={sizes.touchTarget} radius={radii.full} />
      <Skeleton width={120} />
      <Skeleton height={sizes.input} radius={radii.card} />
      <Skeleton height={sizes.input} radius={radii.card} />
      <Skeleton height={sizes.input} radius={radii.card} />
    </SkeletonGroup>
  );
}

export function PreviewScreen(): ReactElement {
  const { t } = useTranslation('preview');
  return (
    <GuideBoundary title={t('title')} surface="navy" skeleton={<PreviewSkeleton />}>
      {(guide) => <Preview savedGuide={guide} />}
    </GuideBoundary>
  );
}
