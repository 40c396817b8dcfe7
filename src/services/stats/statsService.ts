import {
  type Event,
  type FleetStatBucket,
  getCollectionPath,
  HOUR_MS,
  type Interval,
  type StatBucket,
} from '@boothline/domain';
import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsServiceError } from '../firebase/firebaseErrors';
import { readDocument, subscribeToList } from '../firebase/listeners';
import type { Observer, Unsubscribe, WithId } from '../subscription';

/** Older events lead to their stats from the calendar. */
const STARTED_EVENT_LIMIT = 200;
/** The hours of about forty events. */
const RECENT_BUCKET_LIMIT = 200;

/** A null `boothId` means all booths. */
export type StatsFilter = { boothId: string | null } & ({ eventId: string } | { range: Interval });

export interface StatsService {
  /** For a range, also reports the hour that is in progress at its start. */
  subscribeToBuckets(
    orgId: string,
    filter: StatsFilter,
    observer: Observer<FleetStatBucket[]>,
  ): Unsubscribe;
  /** Returns the latest hours in which any booth was used. */
  getRecentBuckets(orgId: string): Promise<StatBucket[]>;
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

    async getRecentBuckets(orgId) {
      const buckets = collection(firestore, getCollectionPath(orgId, 'statBuckets'));
      const { docs } = await getDocsFromServer(
        query(buckets, orderBy('hourStart', 'desc'), limit(RECENT_BUCKET_LIMIT)),
      ).catch(rethrowAsServiceError);
      return docs.map(readDocument<StatBucket>);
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
