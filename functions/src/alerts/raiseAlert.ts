import { Timestamp } from 'firebase-admin/firestore';

import type { StoredAlert } from '../database/documents';
import { getCollection } from '../database/references';
import type { Batch } from '../database/writeList';
import type { Dependencies } from '../dependencies';
import type { Recipient } from './recipients';

type AlertContent = Pick<StoredAlert, 'boothId' | 'type' | 'title' | 'message' | 'errorKey'>;

/** An Alert in a batch, with what its push needs once the batch is committed. */
export interface RaisedAlert extends AlertContent {
  id: string;
  userId: string;
  boothName: string;
  isMuted: boolean;
}

/**
 * Adds an Alert to `batch`. The batch must also update the Booth with a precondition, which keeps
 * a concurrent request from raising the same alert.
 */
export function raiseAlert(
  { firestore, clock }: Dependencies,
  batch: Batch,
  { orgId, userId, prefs }: Recipient,
  { boothName, ...content }: AlertContent & { boothName: string },
): RaisedAlert {
  const now = clock.now();
  const alertRef = getCollection(firestore, orgId, 'alerts').doc();
  batch.create(alertRef, {
    ...content,
    userId,
    createdAt: Timestamp.fromMillis(now),
    readAt: null,
    clearedAt: null,
  });
  const isMuted = prefs.mutedBoothIds.includes(content.boothId);
  return { ...content, id: alertRef.id, userId, boothName, isMuted };
}
