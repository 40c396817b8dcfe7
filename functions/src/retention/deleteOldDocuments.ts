import { DAY_MS } from '@boothline/domain';
import {
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import { getCollectionGroup } from '../database/references';
import { MAX_MATCHES } from '../database/updateMatches';
import type { Dependencies } from '../dependencies';
import { repeatFailedRefresh } from './repeatFailedRefresh';

export const HISTORY_RETENTION_MS = 90 * DAY_MS;

async function deleteDocuments(firestore: Firestore, docs: QueryDocumentSnapshot[]): Promise<void> {
  const writer = firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}

/** An unfinished command has no `finishedAt`, and a range filter does not match an absent field. */
async function deleteOldCommands(
  firestore: Firestore,
  cutoff: Timestamp,
  maxCount: number,
): Promise<void> {
  const { docs } = await getCollectionGroup(firestore, 'commands')
    .where('finishedAt', '<=', cutoff)
    .limit(maxCount)
    .get();
  await Promise.all(docs.map((command) => repeatFailedRefresh(firestore, command)));
  await deleteDocuments(firestore, docs);
}

/** Queries what else ended at or before `cutoff`. An open alert's null `clearedAt` never matches. */
function getOldDocumentQueries(firestore: Firestore, cutoff: Timestamp): Query[] {
  return [
    getCollectionGroup(firestore, 'alerts').where('clearedAt', '<=', cutoff),
    getCollectionGroup(firestore, 'messages').where('expiresAt', '<=', cutoff),
    getCollectionGroup(firestore, 'templateDeliveries')
      .where('status', 'in', ['delivered', 'failed'])
      .where('updatedAt', '<=', cutoff),
  ];
}

/**
 * Deletes at most `maxCount` old documents of each kind. A TTL policy cannot do this: it needs a
 * field with the time of deletion, which stored documents lack and an open one cannot have.
 */
export async function deleteOldDocuments(
  { firestore, clock }: Pick<Dependencies, 'firestore' | 'clock'>,
  maxCount = MAX_MATCHES,
): Promise<void> {
  const cutoff = Timestamp.fromMillis(clock.now() - HISTORY_RETENTION_MS);
  await Promise.all([
    deleteOldCommands(firestore, cutoff, maxCount),
    ...getOldDocumentQueries(firestore, cutoff).map(async (query) =>
      deleteDocuments(firestore, (await query.select().limit(maxCount).get()).docs),
    ),
  ]);
}
