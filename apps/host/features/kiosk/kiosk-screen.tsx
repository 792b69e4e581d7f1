import { radii } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideBoundary } from '@/components/guide-boundary';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';

import { KioskDetailsScreen } from './kiosk-details-screen';
import { PairKioskScreen } from './pair-kiosk-screen';

function KioskSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={380} radius={radii.card} />
      <Skeleton height={130} radius={radii.card} />
    </SkeletonGroup>
  );
}

export function KioskScreen(): ReactElement {
  const { t } = useTranslation('kiosk');
  return (
    <GuideBoundary title={t('details.title')} skeleton={<KioskSkeleton />}>
      {(guide, refetch) =>
        guide.kiosk ? (
          <KioskDetailsScreen property={guide.property} kiosk={guide.kiosk} onRefresh={refetch} />
        ) : (
          <PairKioskScreen guide={guide} />
        )
      }
    </GuideBoundary>
  );
}
