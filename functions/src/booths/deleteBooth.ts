import type { CallableRequest, CallableResponse } from '@boothline/domain';

import { requireOwner } from '../accounts/membership';
import { getBoothRefs } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';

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

  // Revokes the token. The rules accept no further command for an offline booth, and without
  // a `restartDeadline` the schedule raises no further alert for it.
  await firestore
    .batch()
    .delete(refs.secrets)
    .update(refs.booth, { state: 'offline', online: false, restartDeadline: null })
    .commit();

  const results = await Promise.all([refs.commands.select().get(), refs.alerts.select().get()]);
  const documents = results.flatMap(({ docs }) => docs);
  const writer = firestore.bulkWriter();
  await Promise.all([...documents.map(({ ref }) => writer.delete(ref)), writer.close()]);

  await firestore.batch().delete(refs.printerStatus).delete(refs.booth).commit();
  return {};
}
