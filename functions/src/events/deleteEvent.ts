import type { CallableRequest, CallableResponse } from '@boothline/domain';

import { requireOwner } from '../accounts/membership';
import { queueLockRefresh } from '../commands/lockRefresh';
import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { commitWithDeletion } from '../media/mediaDeletions';
import type { Caller } from '../requests/defineCallable';
import { queueStatRebuilds } from '../stats/statRebuilds';

/**
 * Deletes the event with its album and media. Also succeeds if the event does not exist, so that a
 * call can be repeated.
 */
export async function deleteEvent(
  dependencies: Dependencies,
  { eventId }: CallableRequest<'deleteEvent'>,
  caller: Caller,
): Promise<CallableResponse<'deleteEvent'>> {
  const { firestore } = dependencies;
  const { orgId, userId } = await requireOwner(firestore, caller);

  await retryOnConflict(async () => {
    const snapshot = await getCollection(firestore, orgId, 'events').doc(eventId).get();
    const event = snapshot.data();
    if (!event) return;

    const batch = firestore
      .batch()
      .delete(snapshot.ref, requireUnchanged(snapshot))
      .delete(getCollection(firestore, orgId, 'albums').doc(eventId));
    for (const boothId of event.boothIds) {
      queueLockRefresh(firestore, batch, { orgId, boothId }, userId);
    }
    const rebuildStats = queueStatRebuilds(dependencies, batch, { previous: event });
    await commitWithDeletion(dependencies, batch, { orgId, eventId });
    await rebuildStats();
  });
  return {};
}
