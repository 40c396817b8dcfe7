import { DAY_MS, getOrganizationPath, SECOND_MS } from '@boothline/domain';
import { FieldValue, type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { DeletionRequest, PurgeTarget } from '../accounts/accountDocuments';
import { requireUnchanged, tryWrite } from '../database/conflicts';
import { getOrganizationRef, getServerCollection, getUserRef } from '../database/references';
import type { Dependencies } from '../dependencies';
import { finishRemovals } from '../team/finishRemoval';
import { revokeOrganization } from './revokeOrganization';
import { deleteServerDocuments } from './serverCollections';

export const PURGE_TIMEOUT_SEC = 540;
/** A run that has claimed a request has ended by then, whether or not it has succeeded. */
export const PURGE_RETRY_DELAY_MS = PURGE_TIMEOUT_SEC * SECOND_MS;
/** Longer than any upload URL or ID token that was issued before the request stays valid. */
export const FINAL_PURGE_DELAY_MS = DAY_MS;
const MAX_REQUESTS_PER_RUN = 20;

/** Every step is idempotent, and none depends on a document that an earlier one deletes. */
async function purgeTarget(
  dependencies: Dependencies,
  { orgId, userIds }: PurgeTarget,
): Promise<void> {
  const { auth, firestore, mediaStore } = dependencies;
  if (orgId !== null) await revokeOrganization(dependencies, orgId);

  const { errors } = await auth.deleteUsers(userIds);
  if (errors[0]) throw errors[0].error;
  for (const userId of userIds) {
    await deleteServerDocuments(firestore, 'userId', userId);
    await firestore.recursiveDelete(getUserRef(firestore, userId));
  }

  if (orgId === null) return;
  await firestore.recursiveDelete(getOrganizationRef(firestore, orgId));
  await mediaStore.deletePrefix(`${getOrganizationPath(orgId)}/`);
}

async function processRequest(
  dependencies: Dependencies,
  snapshot: QueryDocumentSnapshot<DeletionRequest, DeletionRequest>,
): Promise<void> {
  const getTimeAfter = (delayMs: number): Timestamp =>
    Timestamp.fromMillis(dependencies.clock.now() + delayMs);
  const { status, target } = snapshot.data();
  const lease = { purgeAt: getTimeAfter(PURGE_RETRY_DELAY_MS) };
  if (!(await tryWrite(snapshot.ref.update(lease, requireUnchanged(snapshot))))) return;

  if (target) await purgeTarget(dependencies, target);
  await snapshot.ref.update(
    status === 'pending'
      ? { status: 'done', purgeAt: getTimeAfter(FINAL_PURGE_DELAY_MS) }
      : { target: FieldValue.delete(), purgeAt: FieldValue.delete() },
  );
}

/**
 * Purges each request twice: at once, and a day later for writes that were under way. A request
 * whose run fails or times out is taken up again after `PURGE_RETRY_DELAY_MS`. The run also
 * resumes the cleanup of removed members.
 */
export async function purgeDeletedAccounts(dependencies: Dependencies): Promise<void> {
  const { docs } = await getServerCollection(dependencies.firestore, 'deletionRequests')
    .where('purgeAt', '<=', Timestamp.fromMillis(dependencies.clock.now()))
    .orderBy('purgeAt')
    .limit(MAX_REQUESTS_PER_RUN)
    .get();
  for (const snapshot of docs) {
    await processRequest(dependencies, snapshot).catch((error: unknown) =>
      logger.error(`Purging deletion request ${snapshot.id} failed`, error),
    );
  }
  await finishRemovals(dependencies.firestore);
}
