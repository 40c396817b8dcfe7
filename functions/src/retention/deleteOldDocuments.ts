import { DAY_MS } from '@boothline/domain';
import { type Firestore, type Query, Timestamp } from 'firebase-admin/firestore';

import { getCollectionGroup } from '../database/references';
import { MAX_MATCHES } from '../database/updateMatches';
import type { Dependencies } from '../dependencies';

export const HISTORY_RETENTION_MS = 90 * DAY_MS;

/**
 * Queries what ended at or before `cutoff`. A range filter matches neither a null nor an absent
 * field, which excludes open alerts and unfinished commands.
 */
function getOldDocumentQueries(firestore: Firestore, cutoff: Timestamp): Query[] {
  return [
    getCollectionGroup(firestore, 'commands').where('finishedAt', '<=', cutoff),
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
  await Promise.all(
    getOldDocumentQueries(firestore, cutoff).map(async (query) => {
      const { docs } = await query.select().limit(maxCount).get();
      const writer = firestore.bulkWriter();
      await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
    }),
  );
}
