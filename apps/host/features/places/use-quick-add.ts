import type { PlaceSuggestion } from '@porchlight/api-client';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { showErrorMessage, showSuccessMessage } from '@/lib/flash-messages';
import { getErrorMessage } from '@/lib/forms/error-messages';
import { useServices } from '@/lib/services/services-context';

import { fetchPlaceDetails } from './place-queries';
import { buildProviderDraft } from './place-values';

/** Adds a suggestion with its suggested category and no note, without leaving the search. */
export function useQuickAdd(
  propertyId: string,
  suggestion: PlaceSuggestion,
): { addPlace: () => void; isAdding: boolean } {
  const { t } = useTranslation('places');
  const { api, editQueue } = useServices();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const details = await fetchPlaceDetails(api, propertyId, suggestion);
      const values = { ...buildProviderDraft(details), id: randomUUID() };
      await editQueue.submitEdit({ type: 'createPlace', propertyId, values });
    },
    onSuccess: () => showSuccessMessage(t('search.added')),
    onError: (error) => showErrorMessage(getErrorMessage(error)),
  });
  return { addPlace: () => mutate(), isAdding: isPending };
}
