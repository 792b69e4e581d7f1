import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/not-found-state';
import { Screen } from '@/components/screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Porchlight">
      <NotFoundState />
    </Screen>
  );
}
