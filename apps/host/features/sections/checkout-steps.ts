import type { Suggestion } from '@/features/starter/starter-content';

const BULLET = '• ';

export function appendStep(body: string, step: string): string {
  const previousLines = body.trimEnd();
  return `${previousLines}${previousLines === '' ? '' : '\n'}${BULLET}${step}`;
}

/** A step counts as added while `body` has its text up to the first blank, which the host fills. */
export function listUnusedSteps(steps: Suggestion[], body: string): Suggestion[] {
  return steps.filter((step) => !body.includes(step.body.replace(/\[.*/, '')));
}
