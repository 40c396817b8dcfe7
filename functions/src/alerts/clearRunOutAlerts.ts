import { containsTime, OVERTIME_GRACE_MS } from '@boothline/domain';
import { type Firestore, type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { requireUnchanged, tryWrite } from '../database/conflicts';
import type { StoredBooth } from '../database/documents';
import { getBoothRefs, getCollection, getCollectionGroup } from '../database/references';
import { MAX_MATCHES } from '../database/updateMatches';
import type { Dependencies } from '../dependencies';
import { clearBoothAlerts } from './boothAlerts';

type BoothSnapshot = QueryDocumentSnapshot<StoredBooth, StoredBooth>;

/** True while the alert's event includes the booth, and is in progress or open to overtime. */
async function isAlertCurrent(
  firestore: Firestore,
  booth: BoothSnapshot,
  now: number,
): Promise<boolean> {
  const events = getCollection(firestore, booth.get('orgId'), 'events');
  const event = (await events.doc(booth.get('runOutAlertEventId')).get()).data();
  if (!event?.boothIds.includes(booth.id)) return false;
  const endsAt = event.endsAt.toMillis() + OVERTIME_GRACE_MS;
  return containsTime({ startsAt: event.startsAt.toMillis(), endsAt }, now);
}

/** A concurrent heartbeat or `saveEvent` fails the precondition, and the next run checks again. */
async function clearAlert(firestore: Firestore, booth: BoothSnapshot, now: number): Promise<void> {
  const refs = getBoothRefs(firestore, { orgId: booth.get('orgId'), boothId: booth.id });
  const batch = firestore
    .batch()
    .update(refs.booth, { runOutAlertEventId: null }, requireUnchanged(booth));
  await clearBoothAlerts(batch, refs, 'paperRunOut', Timestamp.fromMillis(now));
  await tryWrite(batch.commit());
}

/**
 * Clears and rearms each `paperRunOut` alert whose event has ended, or was moved or deleted.
 * A heartbeat cannot do this, because a booth is usually shut down after its event.
 */
export async function clearRunOutAlerts({ firestore, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  // This range matches every ID, and neither a null nor an absent field.
  const { docs } = await getCollectionGroup(firestore, 'booths')
    .where('runOutAlertEventId', '>', '')
    .limit(MAX_MATCHES)
    .get();
  await Promise.all(
    docs.map(async (booth) => {
      if (!(await isAlertCurrent(firestore, booth, now))) await clearAlert(firestore, booth, now);
    }),
  );
}
