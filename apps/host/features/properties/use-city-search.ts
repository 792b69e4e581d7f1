import { LIMITS, unwrapData, type CitySuggestion } from '@porchlight/api-client';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { useServices } from '@/lib/services/services-context';
import { useDebouncedValue } from '@/lib/use-debounced-value';

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;

export type CitySearch =
  | { status: 'offline' | 'idle' | 'loading' }
  | { status: 'failed'; error: Error; retry: () => void }
  | { status: 'loaded'; cities: CitySuggestion[] };

/** Each query has its own cache key, so a late response cannot replace a newer query's cities. */
export function useCitySearch(text: string): CitySearch {
  const { api } = useServices();
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const typedQuery = Array.from(text.trim()).slice(0, LIMITS.maxSearchQueryLength).join('');
  const query = useDebouncedValue(typedQuery, DEBOUNCE_MS);

  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: ['cities', language, query],
    queryFn: ({ signal }) =>
      unwrapData(
        api.GET('/v1/cities', {
          params: { query: { query } },
          headers: { 'Accept-Language': language },
          signal,
        }),
      ),
    enabled: isOnline && query.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });

  if (!isOnline) return { status: 'offline' };
  if (typedQuery.length < MIN_QUERY_LENGTH) return { status: 'idle' };
  const isCurrent = query === typedQuery && !isPlaceholderData;
  if (error && isCurrent) return { status: 'failed', error, retry: () => void refetch() };
  // The previous cities stay while the host types, but "no match" is said only of the typed text.
  if (data && (isCurrent || data.length > 0)) return { status: 'loaded', cities: data };
  return { status: 'loading' };
}
