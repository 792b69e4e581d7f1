import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';

import type { PlaceFilter } from './place-categories';

export function FilterEmptyState({ filter }: { filter: PlaceFilter }): ReactElement {
  const { t } = useTranslation('places');
  return (
    <EmptyState
      art="places"
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`)}
    />
  );
}
