import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/services-context';

/** In memory only, like the session token: a snapshot can hold a password or a door code. */
const snapshotsByKey = new Map<string, { hostUid: string; snapshot: unknown }>();

interface RecoveryHandlers<Snapshot> {
  /** Returns `undefined` if there is nothing to keep. */
  takeSnapshot: () => Snapshot | undefined;
  restoreSnapshot: (snapshot: Snapshot) => void;
}

/**
 * Carries a component's state across a 401, which unmounts every signed-in screen.
 * The next component that mounts with the same `key` for the same host gets the snapshot.
 */
export function useSessionRecovery<Snapshot>(
  key: string,
  { takeSnapshot, restoreSnapshot }: RecoveryHandlers<Snapshot>,
): void {
  const { session } = useServices();

  const restoreIfSameHost = useEffectEvent(() => {
    const entry = snapshotsByKey.get(key);
    snapshotsByKey.delete(key);
    if (entry && entry.hostUid === session.store.getState().host?.uid) {
      restoreSnapshot(entry.snapshot as Snapshot);
    }
  });

  const keepIfExpired = useEffectEvent(() => {
    const { status, host } = session.store.getState();
    const snapshot = status === 'expired' ? takeSnapshot() : undefined;
    if (host && snapshot !== undefined) snapshotsByKey.set(key, { hostUid: host.uid, snapshot });
  });

  useEffect(() => {
    restoreIfSameHost();
    return () => keepIfExpired();
  }, []);
}
