import type { Clock } from "./dependencies";

/** A smaller difference between the two clocks is jitter, not sleep. */
const MIN_SLEEP_MS = 1000;

/**
 * Returns a clock in milliseconds that never runs backwards and includes device sleep. The system time can be set back
 * and the monotonic time can pause, so this is the monotonic time plus each forward jump of the system time.
 */
export function createElapsedClock(clock: Clock): () => number {
  let previousOffsetMs = clock.getNow().getTime() - clock.getMonotonicMs();
  let sleepMs = 0;
  return () => {
    const monotonicMs = clock.getMonotonicMs();
    const offsetMs = clock.getNow().getTime() - monotonicMs;
    if (offsetMs - previousOffsetMs >= MIN_SLEEP_MS) sleepMs += offsetMs - previousOffsetMs;
    previousOffsetMs = offsetMs;
    return monotonicMs + sleepMs;
  };
}
