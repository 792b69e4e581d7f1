import { computeBackoffMs } from '@porchlight/api-client';
import { createStore, type StoreApi } from 'zustand/vanilla';

const PROBE_BACKOFF = { baseMs: 1_000, maxMs: 15_000 };
/** A connection that fails again sooner than this keeps its backoff, which damps flapping. */
const STABLE_CONNECTION_MS = 30_000;

export interface Connectivity {
  store: StoreApi<{ isOnline: boolean }>;
  /** Records evidence about the connection: a request's outcome, or the loss of the network. */
  reportReachability: (isReachable: boolean) => void;
  /** Probes the server without waiting for the backoff. Does nothing while online. */
  probeNow: () => void;
  /** Probes the server whenever it is unreachable, until the returned function is called. */
  start: () => () => void;
}

/**
 * Tracks whether the API answers. Only an answer from the API ends the offline state, so a
 * network without a route to the server counts as offline.
 *
 * @param sendProbe Sends a cheap request whose outcome reaches `reportReachability`.
 */
export function createConnectivity(sendProbe: () => Promise<unknown>): Connectivity {
  const store = createStore(() => ({ isOnline: true }));
  let isStarted = false;
  let probeCount = 0;
  let reconnectedAtMs = 0;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleProbe(): void {
    clearTimeout(probeTimer);
    if (isStarted && !store.getState().isOnline) {
      probeCount += 1;
      probeTimer = setTimeout(probeNow, computeBackoffMs(probeCount, PROBE_BACKOFF));
    }
  }

  function probeNow(): void {
    if (!store.getState().isOnline) {
      sendProbe().catch(scheduleProbe);
    }
  }

  function reportReachability(isReachable: boolean): void {
    if (isReachable === store.getState().isOnline) {
      return;
    }
    if (isReachable) {
      reconnectedAtMs = Date.now();
    } else if (Date.now() - reconnectedAtMs > STABLE_CONNECTION_MS) {
      probeCount = 0;
    }
    store.setState({ isOnline: isReachable });
    scheduleProbe();
  }

  function start(): () => void {
    isStarted = true;
    scheduleProbe();
    return () => {
      isStarted = false;
      clearTimeout(probeTimer);
    };
  }

  return { store, reportReachability, probeNow, start };
}
