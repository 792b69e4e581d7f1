export type ClockCorrection = {
  /** Server time minus the TV's time. */
  offsetMs: number;
  /** The server time at which `offsetMs` was measured, in epoch milliseconds. */
  measuredAt: number;
};

export const NO_CORRECTION: ClockCorrection = { offsetMs: 0, measuredAt: 0 };

/** Measures the offset against the middle of the request that returned `serverTime`. */
export function measureCorrection(serverTime: string, roundTripMs: number): ClockCorrection {
  const measuredAt = Date.parse(serverTime);
  if (Number.isNaN(measuredAt)) throw new Error(`serverTime (${serverTime}) is not a timestamp`);
  return { offsetMs: Math.round(measuredAt + roundTripMs / 2 - Date.now()), measuredAt };
}

/**
 * Adapts a stored correction after a restart. A TV without a clock battery starts in the past
 * after a power cut; its time then resumes from the last known server time.
 */
export function restoreCorrection({ offsetMs, measuredAt }: ClockCorrection): ClockCorrection {
  return { offsetMs: Math.max(offsetMs, measuredAt - Date.now()), measuredAt };
}
