import { type Event, getCollectionPath, type Interval } from '@boothline/domain';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  type Query,
  Timestamp,
  where,
} from 'firebase/firestore';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { subscribeToDocument, subscribeToList } from '../firebase/listeners';
import type { Observer, Unsubscribe, WithId } from '../subscription';
import type { EventDraft } from './eventForm';

/** Changes the event `id`, or adds one that a retry with the same `idempotencyKey` does not repeat. */
export type EventTarget = { id: string } | { idempotencyKey: string };

export interface UpcomingFilter {
  now: number;
  count: number;
  boothId?: string;
}

export interface EventService {
  subscribeToEvent(
    orgId: string,
    eventId: string,
    observer: Observer<WithId<Event> | null>,
  ): Unsubscribe;
  /** Reports the events that overlap `range`, and reads no others. */
  subscribeToRange(
    orgId: string,
    range: Interval,
    observer: Observer<WithId<Event>[]>,
  ): Unsubscribe;
  /** Reports the `count` events that end soonest after `now`. */
  subscribeToUpcoming(
    orgId: string,
    filter: UpcomingFilter,
    observer: Observer<WithId<Event>[]>,
  ): Unsubscribe;
  /** Returns the event's ID. */
  saveEvent(target: EventTarget, draft: EventDraft): Promise<string>;
  deleteEvent(eventId: string): Promise<void>;
}

export function createEventService({ firestore, callFunction }: FirebaseClient): EventService {
  function getEventsEndingAfter(orgId: string, time: number): Query {
    return query(
      collection(firestore, getCollectionPath(orgId, 'events')),
      where('endsAt', '>', Timestamp.fromMillis(time)),
      orderBy('endsAt'),
    );
  }

  return {
    subscribeToEvent: (orgId, eventId, observer) =>
      subscribeToDocument<Event>(
        doc(firestore, getCollectionPath(orgId, 'events'), eventId),
        observer,
      ),

    subscribeToRange: (orgId, { startsAt, endsAt }, observer) =>
      subscribeToList(
        query(
          getEventsEndingAfter(orgId, startsAt),
          where('startsAt', '<', Timestamp.fromMillis(endsAt)),
        ),
        observer,
      ),

    subscribeToUpcoming(orgId, { now, count, boothId }, observer) {
      const boothFilter = boothId ? [where('boothIds', 'array-contains', boothId)] : [];
      return subscribeToList(
        query(getEventsEndingAfter(orgId, now), ...boothFilter, limit(count)),
        observer,
      );
    },

    async saveEvent(target, draft) {
      const { eventId } = await callFunction('saveEvent', {
        ...target,
        ...draft,
        startsAt: new Date(draft.startsAt).toISOString(),
        endsAt: new Date(draft.endsAt).toISOString(),
      });
      return eventId;
    },

    async deleteEvent(eventId) {
      await callFunction('deleteEvent', { eventId });
    },
  };
}
