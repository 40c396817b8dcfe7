import fc from 'fast-check';
import { expect, test } from 'vitest';

import { EVENT_MARGIN_MS, findEventForTime } from './media';
import { HOUR_MS, MINUTE_MS } from './time';

const FIRST = { startsAt: 10 * HOUR_MS, endsAt: 12 * HOUR_MS };
const SECOND = { startsAt: 12 * HOUR_MS, endsAt: 14 * HOUR_MS };
const THIRD = { startsAt: 15 * HOUR_MS, endsAt: 16 * HOUR_MS };
const EVENTS = [FIRST, SECOND, THIRD];

test.each([
  ['the shared boundary of two events', SECOND.startsAt, SECOND],
  ['the start of the margin', FIRST.startsAt - EVENT_MARGIN_MS, FIRST],
  ['a time before the margin', FIRST.startsAt - EVENT_MARGIN_MS - 1, null],
  ['a time after the margin', THIRD.endsAt + EVENT_MARGIN_MS + 1, null],
  ['the middle of a gap', SECOND.endsAt + 30 * MINUTE_MS, SECOND],
  ['the later half of a gap', SECOND.endsAt + 31 * MINUTE_MS, THIRD],
])('findEventForTime assigns %s', (_name, time, expectedEvent) => {
  expect(findEventForTime(EVENTS, time)).toBe(expectedEvent);
});

test('findEventForTime does not depend on the order of the events', () => {
  const orderArbitrary = fc.shuffledSubarray(EVENTS, { minLength: EVENTS.length });
  fc.assert(
    fc.property(orderArbitrary, fc.integer({ min: 32, max: 72 }), (events, quarterCount) => {
      const time = quarterCount * 15 * MINUTE_MS;
      expect(findEventForTime(events, time)).toBe(findEventForTime(EVENTS, time));
    }),
  );
});
