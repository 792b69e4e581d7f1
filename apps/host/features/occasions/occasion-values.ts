import type { HostGuide, OccasionType, OccasionUpdate } from '@porchlight/api-client';

import { formatWallClock, parseWallClockAsUtc, resolveWallClock } from '@/lib/time-zones';

const HOUR_MS = 60 * 60 * 1000;
const DEFAULT_DURATION_MS = 24 * HOUR_MS;

export interface OccasionValues {
  type: OccasionType;
  title: string;
  message: string;
  photoId: string | null;
  /** Wall-clock times in the property's time zone. */
  startAt: string;
  endAt: string;
}

/** An occasion that is not in `guide` starts at the full hour after `nowMs` and lasts a day. */
export function selectOccasionValues(
  { property, occasions }: HostGuide,
  occasionId: string,
  nowMs: number,
): OccasionValues {
  const occasion = occasions.find(({ id }) => id === occasionId);
  const nextHourMs = Math.ceil(nowMs / HOUR_MS) * HOUR_MS;
  return {
    type: occasion?.type ?? 'birthday',
    title: occasion?.title ?? '',
    message: occasion?.message ?? '',
    photoId: occasion?.photoId ?? null,
    startAt: formatWallClock(occasion?.startAt ?? nextHourMs, property.timeZone),
    endAt: formatWallClock(occasion?.endAt ?? nextHourMs + DEFAULT_DURATION_MS, property.timeZone),
  };
}

/** Replaces the wall-clock times that `values` has with instants. */
export function resolveOccasionValues<Values extends OccasionUpdate>(
  values: Values,
  timeZone: string,
): Values {
  const { startAt, endAt } = values;
  return {
    ...values,
    ...(startAt && { startAt: resolveWallClock(startAt, timeZone).instant }),
    ...(endAt && { endAt: resolveWallClock(endAt, timeZone).instant }),
  };
}

/**
 * Returns the end that keeps the occasion's length on the clock when its start moves. An `endAt`
 * that is not after `startAt` stays, so that moving the start can correct the schedule.
 */
export function shiftEnd(
  { startAt, endAt }: Pick<OccasionValues, 'startAt' | 'endAt'>,
  newStartAt: string,
): string {
  const durationMs = parseWallClockAsUtc(endAt).getTime() - parseWallClockAsUtc(startAt).getTime();
  if (durationMs <= 0) return endAt;
  return formatWallClock(parseWallClockAsUtc(newStartAt).getTime() + durationMs, 'UTC');
}
