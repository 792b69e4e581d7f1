import { TvText } from '@porchlight/guide-view';
import type { ReactElement } from 'react';

import { BrandLayout } from '../components/brand-layout';
import { getDeviceLanguage, getLabel } from '../lib/labels';

export function MessageScreen({ kind }: { kind: 'loading' | 'error' }): ReactElement {
  const language = getDeviceLanguage();
  return (
    <BrandLayout title={getLabel(`${kind}.title`, language)}>
      <TvText>{getLabel(`${kind}.message`, language)}</TvText>
    </BrandLayout>
  );
}
