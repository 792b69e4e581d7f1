import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideBoundary } from '@/components/guide-boundary';

import { PairKioskScreen } from './pair-kiosk-screen';

export function ReplaceKioskScreen(): ReactElement {
  const { t } = useTranslation('kiosk');
  return (
    <GuideBoundary title={t('pair.replaceTitle')}>
      {(guide) => (
        <PairKioskScreen
          guide={guide}
          onPaired={() => router.dismissTo(`/properties/${guide.property.id}/kiosk`)}
        />
      )}
    </GuideBoundary>
  );
}
