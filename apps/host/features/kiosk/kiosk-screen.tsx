import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideBoundary } from '@/components/guide-boundary';

import { KioskDetailsScreen } from './kiosk-details-screen';
import { PairKioskScreen } from './pair-kiosk-screen';

export function KioskScreen(): ReactElement {
  const { t } = useTranslation('kiosk');
  return (
    <GuideBoundary title={t('details.title')}>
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
