interface BackoffOptions {
  baseMs: number;
  maxMs: number;
}

/**
 * Returns the delay after `failureCount` consecutive failures: exponential, capped at `maxMs`,
 * and randomized over its upper half so that clients do not reconnect in step after an outage.
 */
export function computeBackoffMs(failureCount: number, { baseMs, maxMs }: BackoffOptions): number {
  const ceilingMs = Math.min(maxMs, baseMs * 2 ** (failureCount - 1));
  return Math.round(ceilingMs * (0.5 + Math.random() / 2));
}
