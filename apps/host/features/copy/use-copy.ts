import { ApiError, type CopyRequest } from '@porchlight/api-client';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccessMessage } from '@/lib/flash-messages';
import { useServices } from '@/lib/services/services-context';

interface Copy {
  /** Sends the request without permission to replace anything. */
  start: () => void;
  /** Whether the server refused because the copy would replace content. */
  isConfirming: boolean;
  confirmReplacement: () => void;
  cancelReplacement: () => void;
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
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (replaceExisting: boolean) =>
      properties.copyContent(targetId, { ...request, replaceExisting }),
    onSuccess: () => showSuccessMessage(t('success')),
  });

  function sendRequest(replaceExisting: boolean): void {
    mutate(replaceExisting, {
      onSettled: (_guide, failure) => {
        setIsConfirming(needsConfirmation(failure));
        if (!failure) router.dismissTo(`/properties/${targetId}`);
      },
    });
  }

  return {
    start: () => sendRequest(false),
    isConfirming,
    confirmReplacement: () => sendRequest(true),
    cancelReplacement: () => setIsConfirming(false),
    isPending,
    error: needsConfirmation(error) ? null : error,
    clearError: () => {
      if (error) reset();
    },
  };
}
