import type { Clock } from '@boothline/domain';

/** System time, shifted by `offsetMs`. */
export class OffsetClock implements Clock {
  offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }
}
