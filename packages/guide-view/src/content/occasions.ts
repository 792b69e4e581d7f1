import type { Occasion } from '@porchlight/api-client';

/**
 * Returns the occasion with the latest start among those with `startAt <= now < endAt`.
 * Equal starts are ordered by id, so the TV and Preview agree whatever the array order.
 */
export function selectActiveOccasion<T extends Pick<Occasion, 'id' | 'startAt' | 'endAt'>>(
  occasions: readonly T[],
  now: number,
): T | null {
  const activeOccasions = occasions
    .filter(({ startAt, endAt }) => Date.parse(startAt) <= now && now < Date.parse(endAt))
    .sort((a, b) => Date.parse(b.startAt) - Date.parse(a.startAt) || (a.id < b.id ? -1 : 1));
  return activeOccasions[0] ?? null;
}
