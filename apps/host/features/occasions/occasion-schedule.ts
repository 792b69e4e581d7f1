import type { Occasion } from '@porchlight/api-client';
import { selectActiveOccasion } from '@porchlight/guide-view';

export type Schedule = Pick<Occasion, 'id' | 'startAt' | 'endAt'>;
export type OccasionPhase = 'current' | 'upcoming' | 'ended';

const PHASES: readonly OccasionPhase[] = ['current', 'upcoming', 'ended'];

function getPhase({ startAt, endAt }: Schedule, nowMs: number): OccasionPhase {
  if (nowMs < Date.parse(startAt)) return 'upcoming';
  return nowMs < Date.parse(endAt) ? 'current' : 'ended';
}

/** Groups occasions by phase, leaving out empty groups. Each starts with the one nearest to now. */
export function groupOccasions<Item extends Schedule>(
  occasions: readonly Item[],
  nowMs: number,
): { phase: OccasionPhase; data: Item[] }[] {
  const getDistanceMs = ({ startAt }: Schedule): number => Math.abs(Date.parse(startAt) - nowMs);
  const sortedOccasions = [...occasions].sort((a, b) => getDistanceMs(a) - getDistanceMs(b));
  return PHASES.map((phase) => ({
    phase,
    data: sortedOccasions.filter((occasion) => getPhase(occasion, nowMs) === phase),
  })).filter(({ data }) => data.length > 0);
}

/** Lists the occasions that overlap `draft` from `nowMs` on, and whether each one hides it. */
export function findOverlaps<Item extends Schedule>(
  draft: Schedule,
  occasions: readonly Item[],
  nowMs: number,
): { occasion: Item; hidesDraft: boolean }[] {
  return occasions.flatMap((occasion) => {
    const startMs = Math.max(nowMs, Date.parse(draft.startAt), Date.parse(occasion.startAt));
    const endMs = Math.min(Date.parse(draft.endAt), Date.parse(occasion.endAt));
    if (occasion.id === draft.id || startMs >= endMs) return [];
    const shown = selectActiveOccasion<Schedule>([draft, occasion], startMs);
    return [{ occasion, hidesDraft: shown === occasion }];
  });
}
