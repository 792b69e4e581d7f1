import type { Host } from '@porchlight/api-client';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SessionState {
  /** `expired` follows a 401. It keeps `host`, so that the same host can resume their work. */
  status: 'signedOut' | 'signedIn' | 'expired';
  host: Host | null;
  /** Held in memory only. */
  token: string | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'signedOut', host: null, token: null }));
}

/** Ends the session that `token` belongs to. A late 401 for an earlier token changes nothing. */
export function expireSession(store: SessionStore, token: string): void {
  if (store.getState().token === token) {
    store.setState({ status: 'expired', token: null });
  }
}
