import { isDeepStrictEqual } from 'node:util';

import { HOUR_MS, type StatBucket } from '@boothline/domain';
import { type Firestore, Timestamp, type WriteBatch } from 'firebase-admin/firestore';

import { requireUnchanged } from '../database/conflicts';
import { type BoothKey, getCollection, type Reference } from '../database/references';
import { loadEventsNear } from '../events/loadEventsNear';
import { AgentError } from '../requests/errors';
import { mergeMinutes, replaceShare, sumMinutes, sumMinutesByEvent } from './statArithmetic';
import type { MinuteTotals } from './statDocuments';

/** Twenty installations that report every minute. It bounds the size of a StatHour. */
const HOUR_MAX_MINUTE_COUNT = 20 * 60;

export interface BoothHour extends BoothKey {
  hourStart: number;
}

async function updateFleetBucket(
  firestore: Firestore,
  batch: WriteBatch,
  { orgId, hourStart }: BoothHour,
  previous: MinuteTotals[],
  current: MinuteTotals[],
): Promise<void> {
  const buckets = getCollection(firestore, orgId, 'fleetStatBuckets');
  const snapshot = await buckets.doc(String(hourStart)).get();
  const total = snapshot.data() ?? sumMinutes([]);
  const bucket = {
    hourStart: Timestamp.fromMillis(hourStart),
    ...replaceShare(total, sumMinutes(previous), sumMinutes(current)),
  };
  if (snapshot.exists) batch.update(snapshot.ref, bucket, requireUnchanged(snapshot));
  else batch.create(snapshot.ref, bucket);
}

/**
 * Merges `reported` into the booth's hour, and commits it with its StatBuckets and the fleet's.
 * Without `reported`, it derives the StatBuckets again. Fails with a conflict on a concurrent write.
 */
export async function writeStatHour(
  firestore: Firestore,
  hour: BoothHour,
  reported?: MinuteTotals[],
): Promise<void> {
  const { orgId, boothId } = hour;
  const hourId = `${boothId}_${hour.hourStart}`;
  // Read before the events, so that the precondition covers a rebuild that follows an edit.
  const snapshot = await getCollection(firestore, orgId, 'statHours').doc(hourId).get();
  const { minutes: stored = [], eventIds: storedIds = [], revision = 0 } = snapshot.data() ?? {};
  const minutes = mergeMinutes(stored, reported ?? []);
  const isChanged = !isDeepStrictEqual(minutes, stored);
  if (!isChanged && (reported || !snapshot.exists)) return;
  if (minutes.length > HOUR_MAX_MINUTE_COUNT) {
    const message = `An hour holds at most ${HOUR_MAX_MINUTE_COUNT} minutes of all installations`;
    throw new AgentError('invalidRequest', message);
  }

  const batch = firestore.batch();
  const interval = { startsAt: hour.hourStart, endsAt: hour.hourStart + HOUR_MS };
  const [events] = await Promise.all([
    loadEventsNear(firestore, hour, interval),
    isChanged && updateFleetBucket(firestore, batch, hour, stored, minutes),
  ]);

  const hourStart = Timestamp.fromMillis(hour.hourStart);
  const buckets = sumMinutesByEvent(hour.hourStart, minutes, events);
  const eventIds = buckets.map(({ eventId }) => eventId);
  const getBucketRef = (eventId: string | null): Reference<StatBucket<Timestamp>> =>
    getCollection(firestore, orgId, 'statBuckets').doc(`${hourId}_${eventId ?? ''}`);
  for (const bucket of buckets) {
    batch.set(getBucketRef(bucket.eventId), { boothId, hourStart, ...bucket });
  }
  for (const eventId of storedIds) {
    if (!eventIds.includes(eventId)) batch.delete(getBucketRef(eventId));
  }

  const statHour = { boothId, hourStart, minutes, eventIds, revision: revision + 1 };
  if (snapshot.exists) batch.update(snapshot.ref, statHour, requireUnchanged(snapshot));
  else batch.create(snapshot.ref, statHour);
  await batch.commit();
}
