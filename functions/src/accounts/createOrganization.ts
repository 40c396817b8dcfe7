import { randomUUID } from 'node:crypto';

import {
  type CallableRequest,
  type CallableResponse,
  DEFAULT_ORGANIZATION_NAME,
} from '@boothline/domain';
import { FieldValue, Timestamp, type WriteBatch } from 'firebase-admin/firestore';

import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import { getCollection, getOrganizationRef, getUserRef } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { finishRemoval } from '../team/finishRemoval';
import { requireUserId } from './membership';
import { requireActiveUser } from './users';

/** Adds a new organization and its owner's Member to `batch`. Returns the organization's ID. */
export function addOrganization(
  { firestore, clock }: Pick<Dependencies, 'firestore' | 'clock'>,
  batch: WriteBatch,
  { userId, email }: { userId: string; email: string },
): string {
  const orgId = randomUUID();
  batch
    .create(getOrganizationRef(firestore, orgId), {
      name: DEFAULT_ORGANIZATION_NAME,
      ownerId: userId,
      createdAt: Timestamp.fromMillis(clock.now()),
    })
    .create(getCollection(firestore, orgId, 'members').doc(userId), {
      orgId,
      userId,
      email,
      role: 'owner',
      status: 'active',
    });
  return orgId;
}

export async function createOrganization(
  dependencies: Dependencies,
  _request: CallableRequest<'createOrganization'>,
  caller: Caller,
): Promise<CallableResponse<'createOrganization'>> {
  const { firestore } = dependencies;
  const userId = requireUserId(caller);
  await finishRemoval(firestore, userId);
  await retryOnConflict(async () => {
    const snapshot = await getUserRef(firestore, userId).get();
    const user = requireActiveUser(userId, snapshot.data());
    if (user.orgId !== null) return;
    const batch = firestore.batch();
    const orgId = addOrganization(dependencies, batch, { userId, email: user.email });
    await batch
      .update(snapshot.ref, { orgId, departure: FieldValue.delete() }, requireUnchanged(snapshot))
      .commit();
  });
  return {};
}
