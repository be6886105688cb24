const LOCK_DELAY_MS = 60_000;

/** Allows for the small corrections that network time makes. */
const CLOCK_TOLERANCE_MS = 2000;

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/**
 * The monotonic clock can pause while the device sleeps, and the user can set the wall clock. The
 * app therefore locks when either shows the delay, or when the wall clock has been set back.
 */
export function shouldLock(backgroundTime: ClockReading, foregroundTime: ClockReading): boolean {
  const wallElapsedMs = foregroundTime.wallMs - backgroundTime.wallMs;
  const monotonicElapsedMs = foregroundTime.monotonicMs - backgroundTime.monotonicMs;
  const isClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return isClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_DELAY_MS;
}
