import { ApiError, LIMITS } from '@porchlight/api-client';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';

import { useIsOnline } from './connectivity/use-is-online';
import { useDebouncedValue } from './use-debounced-value';

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;

export type TypeAhead<Result> =
  | { status: 'offline' | 'idle' | 'loading' }
  | { status: 'failed'; error: Error; retry: () => void }
  | { status: 'loaded'; results: Result[] };

interface TypeAheadOptions<Result> {
  text: string;
  /** Holds everything other than the query on which the results depend. */
  cacheKey: QueryKey;
  fetchResults: (query: string, signal: AbortSignal) => Promise<Result[]>;
}

function getRateLimitWaitMs(error: Error | null): number | false {
  return error instanceof ApiError && error.retryAfterSeconds !== null
    ? error.retryAfterSeconds * 1000
    : false;
}

/**
 * Searches for `text` once typing pauses, and again after a rate limit's wait.
 * Each query has its own cache key, so a late response cannot replace a newer query's results.
 */
export function useTypeAhead<Result>({
  text,
  cacheKey,
  fetchResults,
}: TypeAheadOptions<Result>): TypeAhead<Result> {
  const isOnline = useIsOnline();
  const typedQuery = Array.from(text.trim()).slice(0, LIMITS.maxSearchQueryLength).join('');
  const query = useDebouncedValue(typedQuery, DEBOUNCE_MS);

  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: [...cacheKey, query],
    queryFn: ({ signal }) => fetchResults(query, signal),
    enabled: isOnline && query.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => getRateLimitWaitMs(state.error),
  });

  if (!isOnline) return { status: 'offline' };
  if (typedQuery.length < MIN_QUERY_LENGTH) return { status: 'idle' };
  const isCurrent = query === typedQuery && !isPlaceholderData;
  if (error && isCurrent) return { status: 'failed', error, retry: () => void refetch() };
  // The previous results stay while the host types, but "no match" is said only of the typed text.
  if (data && (isCurrent || data.length > 0)) return { status: 'loaded', results: data };
  return { status: 'loading' };
}
