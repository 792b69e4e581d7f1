import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * Returns `select(Date.now())` and renders again when that value changes. Sampling, unlike one
 * long timeout, stays correct when the TV's clock is set or the TV wakes from standby.
 */
export function useClockValue(select: (deviceTime: number) => number): number {
  return useSyncExternalStore(subscribeToTicks, () => select(Date.now()));
}
