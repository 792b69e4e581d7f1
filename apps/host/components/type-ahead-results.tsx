import type { ReactElement } from 'react';

import type { TypeAhead } from '@/lib/use-type-ahead';

import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { ListSkeleton } from './skeleton';

type TextName =
  'idleTitle' | 'idle' | 'noMatchTitle' | 'noMatch' | 'offlineTitle' | 'offline' | 'errorTitle';

interface Props<Result> {
  search: TypeAhead<Result>;
  getText: (name: TextName) => string;
  /** Renders one or more results. */
  children: (results: Result[]) => ReactElement;
}

/** Shows a search's results, or the reason why there are none. */
export function TypeAheadResults<Result>({
  search,
  getText,
  children,
}: Props<Result>): ReactElement {
  switch (search.status) {
    case 'offline':
      return (
        <EmptyState art="offline" title={getText('offlineTitle')} message={getText('offline')} />
      );
    case 'idle':
      return <EmptyState art="places" title={getText('idleTitle')} message={getText('idle')} />;
    case 'loading':
      return <ListSkeleton />;
    case 'failed':
      return (
        <ErrorState title={getText('errorTitle')} error={search.error} onRetry={search.retry} />
      );
    case 'loaded':
      if (search.results.length > 0) return children(search.results);
      return (
        <EmptyState art="search" title={getText('noMatchTitle')} message={getText('noMatch')} />
      );
  }
}
