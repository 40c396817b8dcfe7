import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { requireUnchanged, tryWrite } from '../database/conflicts';
import { getUserRef } from '../database/references';
import { deleteMemberData } from './endMembership';

const MAX_REMOVALS_PER_RUN = 20;

/**
 * Deletes a removed member's data if the User has a `cleanupOrgId`, and then that field. Call it
 * before the user's next membership begins, whose data it would otherwise delete too.
 */
export async function finishRemoval(firestore: Firestore, userId: string): Promise<void> {
  const snapshot = await getUserRef(firestore, userId).get();
  const orgId = snapshot.data()?.cleanupOrgId;
  if (orgId === undefined) return;
  await deleteMemberData(firestore, { orgId, userId });
  await tryWrite(
    snapshot.ref.update({ cleanupOrgId: FieldValue.delete() }, requireUnchanged(snapshot)),
  );
}

/** Resumes the removals whose cleanup has failed. */
export async function finishRemovals(firestore: Firestore): Promise<void> {
  // An ordering matches only the documents that have its field.
  const { docs } = await firestore
    .collection('users')
    .orderBy('cleanupOrgId')
    .limit(MAX_REMOVALS_PER_RUN)
    .get();
  for (const { id } of docs) {
    await finishRemoval(firestore, id).catch((error: unknown) =>
      logger.error(`Deleting the data of removed user ${id} failed`, error),
    );
  }
}
