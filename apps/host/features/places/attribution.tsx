import type { Place } from '@porchlight/api-client';
import type { ReactElement } from 'react';

import { Text } from '@/components/text';

interface Props {
  places: Partial<Pick<Place, 'attribution'>>[];
}

/** Credits each data source of `places` once. */
export function Attribution({ places }: Props): ReactElement | null {
  const credits = new Set(places.flatMap(({ attribution }) => attribution || []));
  if (credits.size === 0) return null;
  return (
    <Text variant="caption" color="muted" align="center">
      {[...credits].join(' · ')}
    </Text>
  );
}
