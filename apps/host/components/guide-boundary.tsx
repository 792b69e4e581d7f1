import { ApiError, type HostGuide } from '@porchlight/api-client';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useGuide } from '@/lib/guide/use-guide';

import { ErrorState } from './error-state';
import { NotFoundState } from './not-found-state';
import { Screen } from './screen';
import { FormSkeleton } from './skeleton';
import type { Surface } from './surface';

interface Props {
  /** The header's title until the guide is there. */
  title: string;
  skeleton?: ReactElement;
  surface?: Surface;
  children: (guide: HostGuide, refetch: () => Promise<void>) => ReactElement;
}

/** Shows a loading or error screen until the guide of the route's `propertyId` is available. */
export function GuideBoundary({
  skeleton = <FormSkeleton />,
  children,
  ...screenProps
}: Props): ReactElement {
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();
  const { guide, error, refetch } = useGuide(propertyId);

  if (guide) return children(guide, refetch);
  if (!error) return <Screen {...screenProps}>{skeleton}</Screen>;
  const isDeleted = error instanceof ApiError && error.code === 'not_found';
  return (
    <Screen {...screenProps}>
      {isDeleted ? <NotFoundState /> : <ErrorState error={error} onRetry={refetch} />}
    </Screen>
  );
}
