import { type Event, findCurrentOrNextEvent, hasOverlap, type Interval } from '@boothline/domain';
import { useMemo, useState } from 'react';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import { createRandomId } from '../services/createRandomId';
import { sortByStart } from '../services/events/eventDays';
import type { EventDraft } from '../services/events/eventForm';
import type { CurrentEvents } from '../services/events/eventQueries';
import type { WithId } from '../services/subscription';
import { type Action, useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

const EVENT_PAGE_SIZE = 50;

export interface EventList {
  /** Undefined until loaded. */
  events: WithId<Event>[] | undefined;
  error: Error | null;
}

/** The always-loaded events, which stand in while a query loads and while the phone is offline. */
function useCurrentEvents(): CurrentEvents | undefined {
  return useLiveQuery(useSessionScope().queries.currentEvents).data;
}

/** `event` is null when it does not exist, and undefined until that is known. */
export function useEvent(eventId: string): {
  event: WithId<Event> | null | undefined;
  error: Error | null;
} {
  const { queries } = useSessionScope();
  const { data, error } = useLiveQuery(
    useMemo(() => queries.getEvent(eventId), [queries, eventId]),
  );
  const currentEvent = useCurrentEvents()?.events.find(({ id }) => id === eventId);
  return { event: data === undefined ? currentEvent : data, error };
}

export function useEventsInRange({ startsAt, endsAt }: Interval): EventList {
  const { queries } = useSessionScope();
  const query = useMemo(
    () => queries.getEventsInRange({ startsAt, endsAt }),
    [queries, startsAt, endsAt],
  );
  const { data, error } = useLiveQuery(query);
  const current = useCurrentEvents();

  const events = useMemo(() => {
    if (data || !current || startsAt < current.range.startsAt || endsAt > current.range.endsAt)
      return data;
    return current.events.filter((event) => hasOverlap(event, { startsAt, endsAt }));
  }, [data, current, startsAt, endsAt]);
  return { events, error };
}

/** Returns the events that have not ended, earliest first, a page at a time. */
export function useUpcomingEvents(now: number, boothId?: string): EventList & { loadMore(): void } {
  const { queries } = useSessionScope();
  const [count, setCount] = useState(EVENT_PAGE_SIZE);
  const query = useMemo(() => queries.getUpcomingEvents(count, boothId), [queries, count, boothId]);
  const { data, error } = useLiveQuery(query, undefined, { keepsPreviousData: true });
  const currentEvents = useCurrentEvents()?.events.filter(
    (event) => !boothId || event.boothIds.includes(boothId),
  );
  const upcomingEvents = (data ?? currentEvents)?.filter((event) => now < event.endsAt);

  return {
    // An empty current range says nothing about later events.
    events:
      upcomingEvents && (data || upcomingEvents.length > 0)
        ? sortByStart(upcomingEvents)
        : undefined,
    error,
    loadMore() {
      if (data?.length === count) setCount(count + EVENT_PAGE_SIZE);
    },
  };
}

/** Returns the booth's event in progress, or its next one in the current range. */
export function useBoothEvent(boothId: string, now: number): WithId<Event> | null {
  const { data } = useLiveQuery(useSessionScope().queries.currentEvents, ({ events }) =>
    findCurrentOrNextEvent(
      events.filter((event) => event.boothIds.includes(boothId)),
      now,
    ),
  );
  return data ?? null;
}

/** Changes `event`, or adds one when it is undefined. The result is the event's ID. */
export function useSaveEvent(event: WithId<Event> | undefined): Action<EventDraft, string> {
  const { events } = useServices();
  const [idempotencyKey] = useState(() => createRandomId());
  const target = event ? { id: event.id } : { idempotencyKey };
  return useAction((draft: EventDraft) => events.saveEvent(target, draft));
}

export function useDeleteEvent(eventId: string): Action<void> {
  const { events } = useServices();
  return useAction(() => events.deleteEvent(eventId));
}
