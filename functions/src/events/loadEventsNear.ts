import { type Event, EVENT_MARGIN_MS, type Interval } from '@boothline/domain';
import type { Firestore, QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { parseTimestamp } from '../database/parseTimestamp';
import { type BoothKey, getBoothRefs } from '../database/references';

export type EventSnapshot = QueryDocumentSnapshot<Event<Timestamp>, Event<Timestamp>>;

export interface LoadedEvent extends Interval {
  id: string;
  albumEnabled: boolean;
  snapshot: EventSnapshot;
}

const toTimestamp = (time: number): Timestamp => parseTimestamp(new Date(time).toISOString());

/** Returns every event of the booth that `findEventForTime` can choose for a time in `interval`. */
export async function loadEventsNear(
  firestore: Firestore,
  booth: BoothKey,
  interval: Interval,
): Promise<LoadedEvent[]> {
  const { docs } = await getBoothRefs(firestore, booth)
    .events.where('endsAt', '>=', toTimestamp(interval.startsAt - EVENT_MARGIN_MS))
    .where('startsAt', '<=', toTimestamp(interval.endsAt + EVENT_MARGIN_MS))
    .orderBy('endsAt')
    .get();
  return docs.map((snapshot) => {
    const { startsAt, endsAt, albumEnabled } = snapshot.data();
    const times = { startsAt: startsAt.toMillis(), endsAt: endsAt.toMillis() };
    return { id: snapshot.id, ...times, albumEnabled, snapshot };
  });
}
