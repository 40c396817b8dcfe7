import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  containsTime,
  EVENT_MAX_DURATION_MS,
  findCurrentOrNextEvent,
  hasOverlap,
  saveEventRequestSchema,
} from './event';

const times = fc.integer({ min: 0, max: 40 });
const intervals = fc
  .tuple(times, fc.integer({ min: 1, max: 20 }))
  .map(([startsAt, duration]) => ({ startsAt, endsAt: startsAt + duration }));
const REQUEST = {
  name: 'Gala',
  customerName: 'Customer',
  startsAt: '2030-06-01T18:00:00Z',
  endsAt: '2030-06-02T01:00:00Z',
  timeZone: 'Europe/London',
  boothIds: ['booth'],
  albumEnabled: true,
};

test('two intervals overlap exactly if they share a time', () => {
  const allTimes = Array.from({ length: 60 }, (_, time) => time);
  fc.assert(
    fc.property(intervals, intervals, (first, second) => {
      const hasSharedTime = allTimes.some(
        (time) => containsTime(first, time) && containsTime(second, time),
      );
      expect(hasOverlap(first, second)).toBe(hasSharedTime);
    }),
  );
});

test('back-to-back intervals do not overlap', () => {
  fc.assert(
    fc.property(intervals, (first) => {
      expect(hasOverlap(first, { startsAt: first.endsAt, endsAt: first.endsAt + 1 })).toBe(false);
    }),
  );
});

test('the current or next event is the first to start of those that have not ended', () => {
  fc.assert(
    fc.property(fc.array(intervals), times, (events, now) => {
      const starts = events.filter(({ endsAt }) => now < endsAt).map(({ startsAt }) => startsAt);
      expect(findCurrentOrNextEvent(events, now)?.startsAt ?? Infinity).toBe(Math.min(...starts));
    }),
  );
});

test('an event lasts from 1 ms to the maximum', () => {
  const durations = fc
    .tuple(fc.constantFrom(0, EVENT_MAX_DURATION_MS), fc.integer({ min: -2, max: 2 }))
    .map(([limit, offset]) => limit + offset);
  fc.assert(
    fc.property(durations, (durationMs) => {
      const endsAt = new Date(Date.parse(REQUEST.startsAt) + durationMs).toISOString();
      expect(saveEventRequestSchema.safeParse({ ...REQUEST, endsAt }).success).toBe(
        durationMs > 0 && durationMs <= EVENT_MAX_DURATION_MS,
      );
    }),
  );
});

test('parsing a parsed request changes nothing', () => {
  const texts = fc.string({ unit: fc.constantFrom('a', ' ', '\r', '\n', '🎉') });
  fc.assert(
    fc.property(texts, texts, (name, notes) => {
      const parsed = saveEventRequestSchema.parse({ ...REQUEST, name: `A${name}`, notes });
      expect(saveEventRequestSchema.parse(parsed)).toEqual(parsed);
    }),
  );
});

test.each([
  { name: ' ' },
  { timeZone: 'Mars/Olympus' },
  { boothIds: [] },
  { customerPhone: 'call me' },
])('refuses %j', (fields) => {
  expect(saveEventRequestSchema.safeParse({ ...REQUEST, ...fields }).success).toBe(false);
});
