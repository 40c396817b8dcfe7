import { MINUTE_MS } from '@boothline/domain';
import {
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  Timestamp,
} from 'firebase-admin/firestore';

import {
  type BoothKey,
  type CommandSnapshot,
  getBoothRefs,
  getCollection,
  getCollectionGroup,
} from '../database/references';
import { MAX_MATCHES, updateMatches } from '../database/updateMatches';
import type { Batch } from '../database/writeList';
import type { Dependencies } from '../dependencies';
import { groupBy } from '../groupBy';

/** The `createdBy` of a `lockRefresh` that no user caused. */
const SERVER_AUTHOR = 'server';
/** Several runs of the schedule, so that a missed run does no harm. */
const RECENT_WINDOW_MS = 15 * MINUTE_MS;

/** Adds to `batch` the command on which the booth fetches its config. */
export function queueLockRefresh(
  firestore: Firestore,
  batch: Batch,
  { orgId, boothId }: BoothKey,
  createdBy = SERVER_AUTHOR,
): void {
  batch.create(getCollection(firestore, orgId, 'commands').doc(), {
    boothId,
    type: 'lockRefresh',
    payload: {},
    status: 'pending',
    createdBy,
    // The database's clock, which also orders the commands that the app creates.
    createdAt: FieldValue.serverTimestamp(),
    expiresAt: null,
  });
}

/** Finishes the booth's refreshes that precede `refresh`, whose config includes their changes. */
export function supersedeOlderRefreshes(
  { firestore, clock }: Dependencies,
  boothKey: BoothKey,
  refresh: DocumentSnapshot,
): Promise<void> {
  const olderRefreshes = getBoothRefs(firestore, boothKey)
    .unfinishedCommands.where('type', '==', 'lockRefresh')
    .endBefore(refresh);
  const finishedAt = Timestamp.fromMillis(clock.now());
  return updateMatches(olderRefreshes, { status: 'expired', finishedAt });
}

export function getBoothKey(command: CommandSnapshot): BoothKey {
  const [, orgId = ''] = command.ref.path.split('/');
  return { orgId, boothId: command.data().boothId };
}

/** Leaves each booth one unfinished refresh, however many were queued while it was offline. */
export async function supersedeRefreshes(dependencies: Dependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  const { docs } = await getCollectionGroup(firestore, 'commands')
    .where('type', '==', 'lockRefresh')
    .where('status', '==', 'pending')
    .where('createdAt', '>', Timestamp.fromMillis(clock.now() - RECENT_WINDOW_MS))
    .orderBy('createdAt', 'desc')
    .limit(MAX_MATCHES)
    .get();
  const refreshesByBooth = groupBy(docs, (refresh) => refresh.data().boothId);
  await Promise.all(
    refreshesByBooth.map(([newest]) =>
      supersedeOlderRefreshes(dependencies, getBoothKey(newest), newest),
    ),
  );
}
