import { HOUR_MS, MINUTE_MS } from '@boothline/domain';
import fc from 'fast-check';

import { createEvent } from '../../../dev/app/testing/testDocuments';
import { getEventDays } from './eventDays';
import { resolveInterval, toDuplicateValues, toFormValues } from './eventForm';
import { fromWallTime, toWallTime } from './wallTime';

const timeZones = fc.constantFrom(
  'Europe/London',
  'America/New_York',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
);
/** Within two days of a clock change in one of the zones. */
const times = fc
  .tuple(
    fc.constantFrom(
      '2027-03-14',
      '2027-03-28',
      '2027-04-04',
      '2027-09-26',
      '2027-10-03',
      '2027-10-31',
      '2027-11-07',
    ),
    fc.integer({ min: -96, max: 96 }),
  )
  .map(([date, halfHours]) => Date.parse(date) + halfHours * 30 * MINUTE_MS);

function resolveLondon(start: string, end: string) {
  const toWall = (text: string) => ({ date: text.slice(0, 10), time: text.slice(11) });
  return resolveInterval({ start: toWall(start), end: toWall(end), timeZone: 'Europe/London' });
}

test('every time that a clock shows can be entered', () => {
  fc.assert(
    fc.property(times, timeZones, (time, timeZone) => {
      const entered = fromWallTime(toWallTime(time, timeZone), timeZone);
      expect(Math.abs(entered! - time)).toBeLessThanOrEqual(HOUR_MS);
    }),
    { numRuns: 1000 },
  );
});

test('saving an unchanged event keeps its times, also in a repeated hour', () => {
  fc.assert(
    fc.property(times, timeZones, (startsAt, timeZone) => {
      const interval = { startsAt, endsAt: startsAt + 30 * MINUTE_MS };
      const event = createEvent({ ...interval, timeZone });
      expect(resolveInterval(toFormValues(event), event)).toEqual(interval);
    }),
    { numRuns: 1000 },
  );
});

test('a night on which the clocks go back is an hour longer', () => {
  expect(resolveLondon('2027-10-30 22:00', '2027-10-31 03:00')).toEqual({
    startsAt: Date.parse('2027-10-30T21:00Z'),
    endsAt: Date.parse('2027-10-31T03:00Z'),
  });
});

test('refuses a time that the clocks skip', () => {
  expect(resolveLondon('2027-03-27 22:00', '2027-03-28 01:30')).toEqual({
    field: 'end',
    problem: 'skippedTime',
  });
});

test('a duplicate keeps its hours across a clock change', () => {
  const startsAt = Date.parse('2027-03-27T18:00Z');
  const event = createEvent({ startsAt, endsAt: startsAt + HOUR_MS, timeZone: 'Europe/London' });

  expect(toDuplicateValues(event).start).toEqual({ date: '2027-04-03', time: '18:00' });
});

test.each([
  ['2027-06-13T00:00Z', '2027-06-12'],
  ['2027-06-13T00:01Z', '2027-06-13'],
])('an event that ends at %s has %s as its last day', (endsAt, expected) => {
  const event = createEvent({
    startsAt: Date.parse('2027-06-12T20:00Z'),
    endsAt: Date.parse(endsAt),
    timeZone: 'UTC',
  });

  expect(getEventDays(event).lastDay).toBe(expected);
});

test('an event in a zone that the phone does not know is shown in the phone’s zone', () => {
  expect(toFormValues(createEvent({ timeZone: 'America/Future_City' }))).toEqual(
    toFormValues(createEvent()),
  );
});
