import { unwrapData, type CitySuggestion } from '@porchlight/api-client';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/lib/services/services-context';
import { useTypeAhead, type TypeAhead } from '@/lib/use-type-ahead';

export function useCitySearch(text: string): TypeAhead<CitySuggestion> {
  const { api } = useServices();
  const { language } = useTranslation().i18n;
  return useTypeAhead({
    text,
    cacheKey: ['cities', language],
    fetchResults: (query, signal) =>
      unwrapData(
        api.GET('/v1/cities', {
          params: { query: { query } },
          headers: { 'Accept-Language': language },
          signal,
        }),
      ),
  });
}
