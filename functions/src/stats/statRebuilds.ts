import { type Event, EVENT_MARGIN_MS, HOUR_MS, MINUTE_MS } from '@boothline/domain';
import { type Firestore, Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import { retryOnConflict, tryWrite } from '../database/conflicts';
import { getCollection, getCollectionGroup } from '../database/references';
import type { Dependencies } from '../dependencies';
import { STATS_MAX_LEAD_MS } from './recordStats';
import type { StatRebuild } from './statDocuments';
import { writeStatHour } from './writeStatHour';

/** Longer than a stats request can run, so that the scheduled pass follows one with old events. */
export const REBUILD_REPEAT_DELAY_MS = 2 * MINUTE_MS;
/** Of all booths together, so that a save stays quick. The schedule takes the remainder. */
const FIRST_PASS_HOUR_COUNT = 200;
const HOURS_PER_PAGE = 100;
const REBUILDS_PER_RUN = 500;

type Booking = Pick<Event<Timestamp>, 'orgId' | 'boothIds' | 'startsAt' | 'endsAt'>;

function isSameTime(first: Booking, second: Booking): boolean {
  return first.startsAt.isEqual(second.startsAt) && first.endsAt.isEqual(second.endsAt);
}

/** Returns the hours of `booking` for each of its booths that `other` does not book alike. */
function listRebuilds(now: number, booking?: Booking, other?: Booking): StatRebuild[] {
  if (!booking) return [];
  const startsAt = Math.max(booking.startsAt.toMillis() - EVENT_MARGIN_MS - HOUR_MS, 0);
  const endsAt = Math.min(booking.endsAt.toMillis() + EVENT_MARGIN_MS, now + STATS_MAX_LEAD_MS);
  if (startsAt > endsAt) return [];

  const keptBoothIds = other && isSameTime(booking, other) ? other.boothIds : [];
  return booking.boothIds
    .filter((boothId) => !keptBoothIds.includes(boothId))
    .map((boothId) => ({
      orgId: booking.orgId,
      boothId,
      startsAt: Timestamp.fromMillis(startsAt),
      endsAt: Timestamp.fromMillis(endsAt),
      dueAt: Timestamp.fromMillis(now + REBUILD_REPEAT_DELAY_MS),
    }));
}

/** Rebuilds up to `hourCount` hours. Returns the start of the remainder, or null without one. */
async function rebuildHours(
  firestore: Firestore,
  { orgId, boothId, startsAt, endsAt }: StatRebuild,
  hourCount: number,
): Promise<Timestamp | null> {
  const { docs } = await getCollection(firestore, orgId, 'statHours')
    .where('boothId', '==', boothId)
    .where('hourStart', '>=', startsAt)
    .where('hourStart', '<=', endsAt)
    .orderBy('hourStart')
    .select('hourStart')
    .limit(hourCount + 1)
    .get();
  const hourStarts: Timestamp[] = docs.map((snapshot) => snapshot.get('hourStart'));
  await Promise.all(
    hourStarts.slice(0, hourCount).map((hourStart) => {
      const hour = { orgId, boothId, hourStart: hourStart.toMillis() };
      return retryOnConflict(() => writeStatHour(firestore, hour));
    }),
  );
  return hourStarts[hourCount] ?? null;
}

/**
 * Records in `batch` the hours whose event may change when `previous` becomes `current`. Returns
 * the first pass, to run after the commit. It never rejects, because the schedule repeats it.
 */
export function queueStatRebuilds(
  { firestore, clock }: Dependencies,
  batch: WriteBatch,
  { previous, current }: { previous?: Booking; current?: Booking },
): () => Promise<void> {
  const now = clock.now();
  const rebuilds = [
    ...listRebuilds(now, previous, current),
    ...listRebuilds(now, current, previous),
  ];
  for (const rebuild of rebuilds) {
    batch.create(getCollection(firestore, rebuild.orgId, 'statRebuilds').doc(), rebuild);
  }
  return async () => {
    const hourCount = Math.ceil(FIRST_PASS_HOUR_COUNT / rebuilds.length);
    await Promise.all(
      rebuilds.map((rebuild) =>
        rebuildHours(firestore, rebuild, hourCount).catch((error: unknown) =>
          logger.warn(`The first stats rebuild of booth ${rebuild.boothId} failed`, error),
        ),
      ),
    );
  };
}

/** Runs each rebuild that is due, and records its progress after every page. */
export async function runStatRebuilds({ firestore, clock }: Dependencies): Promise<void> {
  const { docs } = await getCollectionGroup(firestore, 'statRebuilds')
    .where('dueAt', '<=', Timestamp.fromMillis(clock.now()))
    .limit(REBUILDS_PER_RUN)
    .get();
  for (const snapshot of docs) {
    const rebuild = snapshot.data();
    let startsAt = await rebuildHours(firestore, rebuild, HOURS_PER_PAGE);
    while (startsAt) {
      await tryWrite(snapshot.ref.update({ startsAt }));
      startsAt = await rebuildHours(firestore, { ...rebuild, startsAt }, HOURS_PER_PAGE);
    }
    await snapshot.ref.delete();
  }
}
