import type { CallableRequest, CallableResponse } from '@boothline/domain';

import { requireOwner } from '../accounts/membership';
import { queueLockRefresh } from '../commands/lockRefresh';
import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import { getBoothRefs } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { hashPin, isPinOf } from '../security/pinHash';

const PIN_FIELDS = {
  shutdown: { flag: 'pinEnabled', hash: 'shutdownPinHash', otherHash: 'staffPinHash' },
  staff: { flag: 'staffPinEnabled', hash: 'staffPinHash', otherHash: 'shutdownPinHash' },
} as const;

/** The hash stays with the booth's secrets, because any reader could try every PIN against it. */
export async function setBoothPin(
  { firestore }: Dependencies,
  { boothId, kind, pin }: CallableRequest<'setBoothPin'>,
  caller: Caller,
): Promise<CallableResponse<'setBoothPin'>> {
  const { orgId, userId } = await requireOwner(firestore, caller);
  const refs = getBoothRefs(firestore, { orgId, boothId });
  const fields = PIN_FIELDS[kind];
  const pinHash = pin === null ? null : await hashPin(pin);

  await retryOnConflict(async () => {
    const secrets = await refs.secrets.get();
    if (!secrets.exists) {
      throw new CallableError('boothNotFound', `Booth ${boothId} does not exist`);
    }
    const otherHash = secrets.data()?.[fields.otherHash];
    if (pin !== null && otherHash && (await isPinOf(pin, otherHash))) {
      throw new CallableError('pinInUse', "pin must differ from the booth's other PIN");
    }

    const batch = firestore
      .batch()
      .update(refs.secrets, { [fields.hash]: pinHash }, requireUnchanged(secrets))
      .update(refs.booth, { [fields.flag]: pin !== null });
    queueLockRefresh(firestore, batch, { orgId, boothId }, userId);
    await batch.commit();
  });
  return {};
}
