import { LIMITS, type HostGuide } from '@porchlight/api-client';
import { selectActiveOccasion } from '@porchlight/guide-view';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { GuideBoundary } from '@/components/guide-boundary';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SectionHeading } from '@/components/section-heading';
import { ListSkeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useListProps } from '@/components/use-list-props';
import { PreviewButton } from '@/features/preview/preview-button';
import { useNow } from '@/lib/format';
import { getTimeZoneCity } from '@/lib/time-zones';

import { OccasionRow } from './occasion-row';
import { groupOccasions } from './occasion-schedule';

const LIMIT = LIMITS.maxOccasionsPerProperty;
const REGROUP_INTERVAL_MS = 5000;

interface Props {
  guide: HostGuide;
  onRefresh: () => Promise<void>;
}

function OccasionList({ guide: { property, occasions }, onRefresh }: Props): ReactElement {
  const { t } = useTranslation('occasions');
  const nowMs = useNow(REGROUP_INTERVAL_MS);
  const shownOccasion = selectActiveOccasion(occasions, nowMs);
  const isAtLimit = occasions.length >= LIMIT;

  const header = isAtLimit ? (
    <Notice tone="info" message={t('atLimit', { limit: LIMIT })} />
  ) : (
    <Text variant="caption" color="muted">
      {t('timeZoneHint', { city: getTimeZoneCity(property.timeZone) })}
    </Text>
  );

  return (
    <Screen
      title={t('title')}
      scrollable={false}
      headerRight={<PreviewButton page={{ name: 'home' }} />}
      footer={
        <Button
          icon="add"
          label={t('add')}
          disabled={isAtLimit}
          onPress={() => router.push(`/properties/${property.id}/occasions/new`)}
        />
      }
    >
      <SectionList
        {...useListProps(onRefresh)}
        sections={groupOccasions(occasions, nowMs)}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={occasions.length > 0 ? header : null}
        ListEmptyComponent={
          <EmptyState art="occasions" title={t('empty.title')} message={t('empty.message')} />
        }
        renderSectionHeader={({ section }) => (
          <SectionHeading title={t(`phases.${section.phase}`)} />
        )}
        renderItem={({ item, section }) => (
          <OccasionRow
            occasion={item}
            timeZone={property.timeZone}
            isCurrent={section.phase === 'current'}
            isShown={item === shownOccasion}
          />
        )}
      />
    </Screen>
  );
}

export function OccasionsScreen(): ReactElement {
  const { t } = useTranslation('occasions');
  return (
    <GuideBoundary title={t('title')} skeleton={<ListSkeleton />}>
      {(guide, refetch) => <OccasionList guide={guide} onRefresh={refetch} />}
    </GuideBoundary>
  );
}
