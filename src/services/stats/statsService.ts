import {
  type Event,
  type FleetStatBucket,
  getCollectionPath,
  HOUR_MS,
  type Interval,
  type StatBucket,
} from '@boothline/domain';
import { collection, limit, orderBy, query, Timestamp, where } from 'firebase/firestore';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { subscribeToList } from '../firebase/listeners';
import type { Observer, Unsubscribe, WithId } from '../subscription';

/** Older events lead to their stats from the calendar. */
const STARTED_EVENT_LIMIT = 200;

/** A null `boothId` means all booths. */
export type StatsFilter = { boothId: string | null } & ({ eventId: string } | { range: Interval });

export interface StatsService {
  /** For a range, also reports the hour that is in progress at its start. */
  subscribeToBuckets(
    orgId: string,
    filter: StatsFilter,
    observer: Observer<FleetStatBucket[]>,
  ): Unsubscribe;
  /** Reports the latest events that started before `now`, newest first. */
  subscribeToStartedEvents(
    orgId: string,
    now: number,
    observer: Observer<WithId<Event>[]>,
  ): Unsubscribe;
}

export function createStatsService({ firestore }: FirebaseClient): StatsService {
  return {
    subscribeToBuckets(orgId, filter, observer) {
      const isFleetRange = 'range' in filter && filter.boothId === null;
      const path = getCollectionPath(orgId, isFleetRange ? 'fleetStatBuckets' : 'statBuckets');
      const boothFilter = filter.boothId === null ? [] : [where('boothId', '==', filter.boothId)];
      const periodFilter =
        'range' in filter
          ? [
              where('hourStart', '>', Timestamp.fromMillis(filter.range.startsAt - HOUR_MS)),
              where('hourStart', '<', Timestamp.fromMillis(filter.range.endsAt)),
            ]
          : [where('eventId', '==', filter.eventId)];
      return subscribeToList<StatBucket>(
        query(collection(firestore, path), ...boothFilter, ...periodFilter),
        observer,
      );
    },

    subscribeToStartedEvents: (orgId, now, observer) =>
      subscribeToList(
        query(
          collection(firestore, getCollectionPath(orgId, 'events')),
          where('startsAt', '<=', Timestamp.fromMillis(now)),
          orderBy('startsAt', 'desc'),
          limit(STARTED_EVENT_LIMIT),
        ),
        observer,
      ),
  };
}
