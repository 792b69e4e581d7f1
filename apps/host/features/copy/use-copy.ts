import { ApiError, type CopyRequest } from '@porchlight/api-client';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useConfirmation, type Confirmation } from '@/components/use-confirmation';
import { showSuccessMessage } from '@/lib/flash-messages';
import { useServices } from '@/lib/services/services-context';

interface Copy {
  /** Sends the request without permission to replace anything. */
  start: () => void;
  /** The dialog opens when the server answers that the copy would replace content. */
  replacementDialogProps: Confirmation['dialogProps'];
  isPending: boolean;
  error: Error | null;
  clearError: () => void;
}

function needsConfirmation(error: Error | null): boolean {
  return error instanceof ApiError && error.code === 'copy_would_replace';
}

export function useCopy(targetId: string, request: Omit<CopyRequest, 'replaceExisting'>): Copy {
  const { t } = useTranslation('copy');
  const { properties } = useServices();
  const replacement = useConfirmation(() => sendRequest(true));
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (replaceExisting: boolean) =>
      properties.copyContent(targetId, { ...request, replaceExisting }),
    onSuccess: () => showSuccessMessage(t('success')),
  });

  function sendRequest(replaceExisting: boolean): void {
    mutate(replaceExisting, {
      onSuccess: () => router.dismissTo(`/properties/${targetId}`),
      onError: (failure) => {
        if (needsConfirmation(failure)) replacement.openDialog();
      },
    });
  }

  return {
    start: () => sendRequest(false),
    replacementDialogProps: replacement.dialogProps,
    isPending,
    error: needsConfirmation(error) ? null : error,
    clearError: () => {
      if (error) reset();
    },
  };
}
