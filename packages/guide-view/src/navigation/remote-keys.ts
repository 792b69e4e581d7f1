import { createContext, useContext, useEffectEvent, useLayoutEffect } from 'react';

export type RemoteKey = 'up' | 'down' | 'left' | 'right' | 'select' | 'back';

export type RemoteKeyListeners = Set<(key: RemoteKey) => void>;

export const RemoteKeyContext = createContext<RemoteKeyListeners>(new Set());

/** Calls the handler of each remote key that is pressed while the component is mounted. */
export function useRemoteKeys(handlers: Partial<Record<RemoteKey, () => void>>): void {
  const listeners = useContext(RemoteKeyContext);
  const handleKey = useEffectEvent((key: RemoteKey) => handlers[key]?.());

  useLayoutEffect(() => {
    const listener = (key: RemoteKey) => handleKey(key);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [listeners]);
}
