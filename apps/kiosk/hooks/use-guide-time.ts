import type { Occasion } from '@porchlight/api-client';
import { useMemo } from 'react';

import { useKioskStore } from '../lib/kiosk-store';
import { useClockValue } from './use-clock-value';

const MINUTE_MS = 60_000;

/**
 * Returns the server's time, rounded down to the last moment at which the screen changes: a full
 * minute, or the start or end of one of `occasions`.
 */
export function useGuideTime(occasions: Occasion[]): number {
  const clockOffsetMs = useKioskStore((state) => state.clockOffsetMs);
  const boundaries = useMemo(
    () => occasions.flatMap(({ startAt, endAt }) => [Date.parse(startAt), Date.parse(endAt)]),
    [occasions],
  );

  return useClockValue((deviceTime) => {
    const now = deviceTime + clockOffsetMs;
    return Math.max(now - (now % MINUTE_MS), ...boundaries.filter((boundary) => boundary <= now));
  });
}
