import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { PurgeTarget } from '../accounts/accountDocuments';
import { getServerCollection } from '../database/references';
import type { Dependencies } from '../dependencies';

/** Hands `target` to the next scheduled purge. */
export function addDeletionRequest(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  userId: string,
  target: PurgeTarget,
): void {
  const now = Timestamp.fromMillis(clock.now());
  transaction.create(getServerCollection(firestore, 'deletionRequests').doc(), {
    userId,
    requestedAt: now,
    status: 'pending',
    target,
    purgeAt: now,
  });
}
