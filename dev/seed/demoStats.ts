import { DAY_MS, HOUR_MS, type Interval, MINUTE_MS, type StatsRequest } from '@boothline/domain';

import { createRandom } from './samplePhotos';

/** One reported minute stands for this much activity, which keeps the requests few. */
const STEP_MS = 5 * MINUTE_MS;
const PEAK_VIEWS_PER_STEP = 4.5;
const DAYS_AGO = [1, 3, 4, 6, 7, 11, 13, 14, 18, 20, 21, 25, 27];

/** Returns activity that rises to a peak in the middle of `interval`, without times after `now`. */
export function createDemoMinutes(
  { startsAt, endsAt }: Interval,
  now: number,
): StatsRequest['minutes'] {
  const random = createRandom(startsAt);
  const minutes: StatsRequest['minutes'] = [];
  for (let time = startsAt; time < Math.min(endsAt, now); time += STEP_MS) {
    const level = 0.2 + 0.8 * Math.sin((Math.PI * (time - startsAt)) / (endsAt - startsAt)) ** 2;
    const views = Math.round(level * PEAK_VIEWS_PER_STEP * (0.6 + random()));
    const sessions = Math.round(views * (0.4 + random() * 0.45));
    const prints = Math.round(sessions * (1 + random()));
    minutes.push({ minuteStart: new Date(time).toISOString(), views, sessions, prints });
  }
  return minutes;
}

/** Returns local evenings of the last four weeks, shared out among `boothCount` booths. */
export function listPastEvenings(now: number, boothIndex: number, boothCount: number): Interval[] {
  return DAYS_AGO.filter((_, index) => index % boothCount === boothIndex).map((dayCount) => {
    const startsAt = new Date(now - dayCount * DAY_MS).setHours(17 + (dayCount % 2), 0, 0, 0);
    return { startsAt, endsAt: startsAt + (3 + (dayCount % 3)) * HOUR_MS };
  });
}
