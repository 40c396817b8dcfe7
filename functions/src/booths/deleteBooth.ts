import type { CallableRequest, CallableResponse } from '@boothline/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { requireOwner } from '../accounts/membership';
import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import { type BoothRefs, getBoothRefs } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';

/** Conflicts with a concurrent `saveEvent`, so that no event keeps the ID of a deleted booth. */
async function deleteBoothAndBookings(firestore: Firestore, refs: BoothRefs): Promise<void> {
  const booth = await refs.booth.get();
  if (!booth.exists) return;
  const batch = firestore
    .batch()
    .delete(refs.printerStatus)
    .delete(refs.booth, requireUnchanged(booth));
  for (const { ref } of (await refs.events.select().get()).docs) {
    batch.update(ref, { boothIds: FieldValue.arrayRemove(booth.id) });
  }
  await batch.commit();
}

/** Deletes the Booth document last, so that a call that fails halfway can be repeated. */
export async function deleteBooth(
  { firestore }: Dependencies,
  { boothId }: CallableRequest<'deleteBooth'>,
  caller: Caller,
): Promise<CallableResponse<'deleteBooth'>> {
  const { orgId } = await requireOwner(firestore, caller);
  const refs = getBoothRefs(firestore, { orgId, boothId });
  if (!(await refs.booth.get()).exists) {
    throw new CallableError('boothNotFound', `Booth ${boothId} does not exist`);
  }

  // Revokes the token and the PINs. The rules accept no control command for an offline booth, and
  // without a `restartDeadline` the schedule raises no further alert for it.
  await firestore
    .batch()
    .delete(refs.secrets)
    .update(refs.booth, { state: 'offline', online: false, restartDeadline: null })
    .commit();

  const results = await Promise.all([
    refs.commands.select().get(),
    refs.alerts.select().get(),
    refs.messages.select().get(),
    refs.templateDeliveries.select().get(),
  ]);
  const documents = results.flatMap(({ docs }) => docs);
  const writer = firestore.bulkWriter();
  await Promise.all([...documents.map(({ ref }) => writer.delete(ref)), writer.close()]);

  await retryOnConflict(() => deleteBoothAndBookings(firestore, refs));
  return {};
}
