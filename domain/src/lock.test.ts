import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isBoothLocked } from './lock';

const times = fc.integer({ min: 0, max: 4e12 });
const intervals = fc
  .tuple(times, fc.integer({ min: 1, max: 1e9 }))
  .map(([startsAt, duration]) => ({ startsAt, endsAt: startsAt + duration }));

test('a booth is never locked without lockEnforced', () => {
  fc.assert(
    fc.property(fc.array(intervals), fc.option(times), times, (events, unlockedUntil, now) => {
      expect(isBoothLocked({ lockEnforced: false, events, unlockedUntil }, now)).toBe(false);
    }),
  );
});

test('an event unlocks from exactly its start until exactly its end', () => {
  fc.assert(
    fc.property(intervals, (event) => {
      const schedule = { lockEnforced: true, events: [event], unlockedUntil: null };
      const boundaries = [event.startsAt - 1, event.startsAt, event.endsAt - 1, event.endsAt];
      expect(boundaries.map((time) => isBoothLocked(schedule, time))).toEqual([
        true,
        false,
        false,
        true,
      ]);
    }),
  );
});

test('a timed unlock lasts until exactly unlockedUntil', () => {
  fc.assert(
    fc.property(times, (unlockedUntil) => {
      const schedule = { lockEnforced: true, events: [], unlockedUntil };
      expect(isBoothLocked(schedule, unlockedUntil - 1)).toBe(false);
      expect(isBoothLocked(schedule, unlockedUntil)).toBe(true);
    }),
  );
});
