import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getHourlyActivity, type HourlyActivity } from './hourlyActivity';
import { getConversionPct, sumCounts } from './stats';
import { DAY_MS, HOUR_MS } from './time';

function createBucket(hourStart: string | number, quarterSessions: number[]) {
  const quarters = quarterSessions.map((sessions) => ({ views: 0, sessions, prints: 0 }));
  return { hourStart: new Date(hourStart).getTime(), quarters, ...sumCounts(quarters) };
}

function getActiveBars({ bars }: HourlyActivity) {
  return bars.filter(({ sessions }) => sessions > 0).map(({ hour, sessions }) => [hour, sessions]);
}

const getUtcOffset = () => 0;
const getKolkataOffset = () => 5.5 * HOUR_MS;

test('in UTC+5:30, one UTC hour is split between two local hours', () => {
  const buckets = [createBucket('2027-06-12T12:00Z', [1, 2, 4, 8])];
  expect(getActiveBars(getHourlyActivity(buckets, null, getKolkataOffset))).toEqual([
    [17, 3],
    [18, 12],
  ]);
});

test('a range that begins within a UTC hour leaves out the earlier quarters', () => {
  const startsAt = Date.parse('2027-06-12T00:00+05:30');
  const range = { startsAt, endsAt: startsAt + DAY_MS };
  const buckets = [createBucket('2027-06-11T18:00Z', [1, 2, 4, 8])];
  expect(getHourlyActivity(buckets, range, getKolkataOffset).total.sessions).toBe(12);
});

test('an hour that the clocks repeat has two bars', () => {
  const getLondonOffset = (time: number) => (time < Date.parse('2027-10-31T01:00Z') ? HOUR_MS : 0);
  const buckets = ['00', '01', '02'].map((hour, index) =>
    createBucket(`2027-10-31T${hour}:00Z`, [index + 1, 0, 0, 0]),
  );
  expect(getActiveBars(getHourlyActivity(buckets, null, getLondonOffset))).toEqual([
    [1, 1],
    [1, 2],
    [2, 3],
  ]);
});

test('an hour that the clocks skip has no bar', () => {
  const getLondonOffset = (time: number) => (time < Date.parse('2027-03-28T01:00Z') ? 0 : HOUR_MS);
  const buckets = ['00', '01'].map((hour) => createBucket(`2027-03-28T${hour}:00Z`, [1, 0, 0, 0]));
  const { bars } = getHourlyActivity(buckets, null, getLondonOffset);
  expect(bars.map(({ hour }) => hour)).toEqual([22, 23, 0, 2, 3, 4]);
});

test('several days are added up by the hour of the day', () => {
  const buckets = ['12', '19'].map((day) => createBucket(`2027-06-${day}T20:00Z`, [5, 0, 0, 0]));
  const activity = getHourlyActivity(buckets, null, getUtcOffset);
  expect(activity.isByHourOfDay).toBe(true);
  expect(getActiveBars(activity)).toEqual([[20, 10]]);
});

test('the bars add up to the total in any zone', () => {
  const bucket = fc
    .tuple(fc.nat(60), fc.array(fc.nat(20), { minLength: 4, maxLength: 4 }))
    .map(([hour, sessions]) => createBucket(Date.UTC(2027, 5, 12, hour), sessions));
  fc.assert(
    fc.property(fc.array(bucket), fc.integer({ min: -48, max: 56 }), (buckets, quarterCount) => {
      const { bars, total } = getHourlyActivity(buckets, null, () => (quarterCount * HOUR_MS) / 4);
      expect(sumCounts(bars)).toEqual(sumCounts(buckets));
      expect(total).toEqual(sumCounts(buckets));
    }),
  );
});

test('conversion is sessions per 100 views, and unknown without views', () => {
  expect(getConversionPct({ views: 200, sessions: 30, prints: 0 })).toBe(15);
  expect(getConversionPct({ views: 0, sessions: 3, prints: 0 })).toBeNull();
});
