import type { Clock } from '@boothline/domain';

/** A clock that moves only when told to. It starts at the present, which the rules also use. */
export class FakeClock implements Clock {
  private time = Date.now();

  now() {
    return this.time;
  }

  advance(durationMs: number) {
    this.time += durationMs;
  }
}
