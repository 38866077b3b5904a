import type { Clock } from '../../src/domain/platform/device';

export interface FakeClock extends Clock {
  setNow(instant: Date): void;
  advanceTime(durationMs: number): void;
}

/** Follows the system clock until it is given an instant, and from then on moves only when it is told to. */
export function createFakeClock(initialInstant?: Date): FakeClock {
  let fixedTimestamp = initialInstant?.getTime();
  const getTimestamp = (): number => fixedTimestamp ?? Date.now();

  return {
    getNow: () => new Date(getTimestamp()),
    setNow(instant) {
      fixedTimestamp = instant.getTime();
    },
    advanceTime(durationMs) {
      fixedTimestamp = getTimestamp() + durationMs;
    },
  };
}
