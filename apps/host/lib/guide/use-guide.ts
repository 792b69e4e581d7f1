import { ApiError, type HostGuide } from '@porchlight/api-client';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { selectPendingGuide } from '../edit-queue/select-pending-guide';
import { usePropertyEdits } from '../edit-queue/use-edit-queue';
import { useServices } from '../services/services-context';
import { useSession } from '../session/use-session';

interface GuideResult {
  /** The server's guide with the waiting edits applied. */
  guide: HostGuide | undefined;
  /** Set only when there is no guide to show. */
  error: Error | null;
  refetch: () => Promise<void>;
}

export function useGuide(propertyId: string): GuideResult {
  const { guideCache } = useServices();
  const { status } = useSession();
  const { data, error } = useQuery({
    ...guideCache.getGuideQuery(propertyId),
    enabled: status === 'signedIn',
  });
  const edits = usePropertyEdits(propertyId);

  const isDeleted = error instanceof ApiError && error.status === 404;
  const guide = data && !isDeleted ? selectPendingGuide(data, edits) : undefined;
  const refetch = useCallback(() => guideCache.refreshGuide(propertyId), [guideCache, propertyId]);

  return { guide, error: guide ? null : error, refetch };
}
