import type { TranslationRetry } from '@porchlight/api-client';
import { useMutation } from '@tanstack/react-query';

import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { showErrorMessage } from '@/lib/flash-messages';
import { getErrorMessage } from '@/lib/forms/error-messages';
import { useServices } from '@/lib/services/services-context';

interface RetryButtonProps {
  onPress: () => void;
  isLoading: boolean;
  disabled: boolean;
}

/** Returns the props of a button that retries the failed translations matching `filter`. */
export function useRetryTranslations(
  propertyId: string,
  filter: TranslationRetry = {},
): RetryButtonProps {
  const { properties } = useServices();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: () => properties.retryTranslations(propertyId, filter),
    onError: (error) => showErrorMessage(getErrorMessage(error)),
  });
  return { onPress: () => mutate(), isLoading: isPending, disabled: !isOnline };
}
