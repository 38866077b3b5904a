import type { Clock } from '../../src/domain/platform/device';

export interface FakeClock extends Clock {
  setNow(instant: Date): void;
  advanceTime(durationMs: number): void;
}

/** A clock that moves only when it is told to. */
export function createFakeClock(initialInstant: Date): FakeClock {
  let timestamp = initialInstant.getTime();
  return {
    getNow: () => new Date(timestamp),
    setNow(instant) {
      timestamp = instant.getTime();
    },
    advanceTime(durationMs) {
      timestamp += durationMs;
    },
  };
}
