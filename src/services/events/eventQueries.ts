import { type Event, HOUR_MS, type Interval } from '@boothline/domain';

import type { LiveQuery } from '../cache/liveQueries';
import type { Services } from '../createServices';
import type { Unsubscribe, WithId } from '../subscription';
import { getCurrentRange } from './eventDays';

/** The app may stay open for days, so the current range moves with the date. */
const RANGE_RENEWAL_INTERVAL_MS = 12 * HOUR_MS;

export interface CurrentEvents {
  range: Interval;
  events: WithId<Event>[];
}

export interface EventQueries {
  currentEvents: LiveQuery<CurrentEvents>;
  getEvent(eventId: string): LiveQuery<WithId<Event> | null>;
  getEventsInRange(range: Interval): LiveQuery<WithId<Event>[]>;
  getUpcomingEvents(count: number, boothId?: string): LiveQuery<WithId<Event>[]>;
}

export function createEventQueries({ events, deviceClock }: Services, orgId: string): EventQueries {
  return {
    currentEvents: {
      queryKey: [orgId, 'currentEvents'],
      subscribe(observer) {
        function subscribeToCurrentRange(): Unsubscribe {
          const range = getCurrentRange(deviceClock.now());
          return events.subscribeToRange(orgId, range, {
            onData: (eventsInRange, isLive) =>
              observer.onData({ range, events: eventsInRange }, isLive),
            onError: observer.onError,
          });
        }

        let unsubscribe = subscribeToCurrentRange();
        const timer = setInterval(() => {
          unsubscribe();
          unsubscribe = subscribeToCurrentRange();
        }, RANGE_RENEWAL_INTERVAL_MS);
        return () => {
          clearInterval(timer);
          unsubscribe();
        };
      },
    },
    getEvent: (eventId) => ({
      queryKey: [orgId, 'event', eventId],
      subscribe: (observer) => events.subscribeToEvent(orgId, eventId, observer),
    }),
    getEventsInRange: (range) => ({
      queryKey: [orgId, 'eventsInRange', range],
      subscribe: (observer) => events.subscribeToRange(orgId, range, observer),
    }),
    getUpcomingEvents: (count, boothId) => ({
      queryKey: [orgId, 'upcomingEvents', count, boothId],
      subscribe: (observer) =>
        events.subscribeToUpcoming(orgId, { now: deviceClock.now(), count, boothId }, observer),
    }),
  };
}
