import type { PropertySummary } from '@porchlight/api-client';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOnline } from '../connectivity/use-is-online';
import { applyPendingPropertyEdits } from '../edit-queue/apply-pending-edits';
import { useEditQueue } from '../edit-queue/use-edit-queue';
import { useServices } from '../services/services-context';
import { useSession } from '../session/use-session';
import { KIOSK_POLL_INTERVAL_MS } from './guide-cache';

interface PropertiesResult {
  /** The server's list with the waiting edits applied. */
  properties: PropertySummary[] | undefined;
  /** Set only when there is no list to show. */
  error: Error | null;
  refetch: () => Promise<void>;
}

export function useProperties(): PropertiesResult {
  const { guideCache } = useServices();
  const { status } = useSession();
  const isOnline = useIsOnline();
  const { data, error } = useQuery({
    ...guideCache.propertiesQuery,
    enabled: status === 'signedIn',
    refetchInterval: isOnline && KIOSK_POLL_INTERVAL_MS,
  });
  const edits = useEditQueue((state) => state.edits);
  const properties = useMemo(() => data && applyPendingPropertyEdits(data, edits), [data, edits]);

  return { properties, error: properties ? null : error, refetch: guideCache.refreshAll };
}
