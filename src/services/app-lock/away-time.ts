import type { Clock } from '../../ports/device';

const LOCK_TIMEOUT_MS = 60_000;
const MAX_CLOCK_DRIFT_MS = 2000;

export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

export function readClock(clock: Clock): ClockReading {
  return { wallTime: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
}

/**
 * The wall clock can be set and the monotonic clock can stop during sleep. If they disagree, the
 * elapsed time is unknown, which counts as expired.
 */
export function hasLockTimeoutExpired(start: ClockReading, end: ClockReading): boolean {
  const wallMs = end.wallTime - start.wallTime;
  const monotonicMs = end.monotonicTime - start.monotonicTime;
  return (
    Math.max(wallMs, monotonicMs) >= LOCK_TIMEOUT_MS ||
    Math.abs(wallMs - monotonicMs) > MAX_CLOCK_DRIFT_MS
  );
}
