import type { Clock } from '../src/context.ts';

export interface AdjustableClock extends Clock {
  /** The clock keeps running from `time`. Null returns it to real time. */
  setTime(time: Date | null): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = time ? time.getTime() - Date.now() : 0;
    },
  };
}
