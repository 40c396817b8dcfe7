import {
  type DocumentSnapshot,
  type QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import { requireUnchanged, tryWrite } from '../database/conflicts';
import { getCollectionGroup } from '../database/references';
import type { Dependencies } from '../dependencies';
import { commitWithDeletion } from './mediaDeletions';
import type { StoredUpload, UploadOutcome } from './mediaDocuments';
import { getDerivedKeys } from './mediaKeys';

const EXPIRED_UPLOADS_PER_RUN = 2000;

export type UploadSnapshot = QueryDocumentSnapshot<StoredUpload, StoredUpload>;

export function isExistingUpload(
  snapshot: DocumentSnapshot<StoredUpload, StoredUpload>,
): snapshot is UploadSnapshot {
  return snapshot.exists;
}

/**
 * Removes whatever an unfinished upload has in the store. Without `outcome`, it removes the
 * document too. Fails with a conflict if the upload has changed since `snapshot`.
 */
export async function discardUpload(
  dependencies: Dependencies,
  snapshot: UploadSnapshot,
  outcome?: UploadOutcome,
): Promise<void> {
  const { orgId, key, multipartId } = snapshot.data();
  const batch = dependencies.firestore.batch();
  if (outcome) batch.update(snapshot.ref, { outcome }, requireUnchanged(snapshot));
  else batch.delete(snapshot.ref, requireUnchanged(snapshot));

  const keys = [key, ...Object.values(getDerivedKeys(key))];
  const multipartUpload = { key, multipartId };
  await commitWithDeletion(dependencies, batch, { orgId, keys, multipartUpload });
}

/** Removes abandoned uploads, and the documents of finished ones. */
export async function deleteExpiredUploads(dependencies: Dependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  const { docs } = await getCollectionGroup(firestore, 'uploads')
    .where('expiresAt', '<=', Timestamp.fromMillis(clock.now()))
    .limit(EXPIRED_UPLOADS_PER_RUN)
    .get();
  await Promise.all(
    docs.map((snapshot) =>
      tryWrite(
        snapshot.data().outcome
          ? snapshot.ref.delete(requireUnchanged(snapshot))
          : discardUpload(dependencies, snapshot),
      ),
    ),
  );
}
