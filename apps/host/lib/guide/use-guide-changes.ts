import { openChangeStream } from '@porchlight/api-client';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useIsOnline } from '../connectivity/use-is-online';
import { useServices } from '../services/services-context';
import { expireSession } from '../session/session-store';
import { useSession } from '../session/use-session';
import { KIOSK_POLL_INTERVAL_MS } from './guide-cache';

const FALLBACK_POLL_INTERVAL_MS = 5_000;
/** Events within this delay share one refetch, which does not compete with the TV's download. */
const REFETCH_DELAY_MS = 200;

/** Keeps the open property's guide current while the app is online and in the foreground. */
export function useGuideChanges(propertyId: string): void {
  const { apiUrl, guideCache, session } = useServices();
  const { token } = useSession();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const [isStreamDown, setIsStreamDown] = useState(false);

  useQuery({
    ...guideCache.getGuideQuery(propertyId),
    enabled: token !== null && isOnline,
    refetchInterval: isStreamDown ? FALLBACK_POLL_INTERVAL_MS : KIOSK_POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });

  useEffect(() => {
    if (token === null || !isOnline || !isInForeground) {
      return;
    }
    let refetchTimer: ReturnType<typeof setTimeout> | undefined;
    function handleStreamEvent(isDown: boolean): void {
      setIsStreamDown(isDown);
      refetchTimer ??= setTimeout(() => {
        refetchTimer = undefined;
        void guideCache.refreshGuide(propertyId);
      }, REFETCH_DELAY_MS);
    }
    const closeStream = openChangeStream({
      url: `${apiUrl}/v1/properties/${encodeURIComponent(propertyId)}/changes`,
      token,
      onChange: () => handleStreamEvent(false),
      onDisconnect: () => handleStreamEvent(true),
      onUnauthorized: () => expireSession(session.store, token),
    });
    return () => {
      closeStream();
      clearTimeout(refetchTimer);
    };
  }, [apiUrl, guideCache, isInForeground, isOnline, propertyId, session, token]);
}
